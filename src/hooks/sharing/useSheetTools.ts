import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleContext';
import { MAX_ENTRY_COUNT } from '../../modules/install/readPackageLayout';
import type { Problem } from '../../modules/sharing/Problem';

/** Returns a function that gives the title and the explanation of a problem. */
export function useDescribeProblem() {
  const { t } = useTranslation();
  const { formatBytes } = useLocale();
  return ({ code, missingBytes = 0 }: Problem) => ({
    title: t(`sharing.problems.${code}.title`),
    message: t(`sharing.problems.${code}.message`, {
      size: formatBytes(missingBytes),
      limit: MAX_ENTRY_COUNT,
    }),
  });
}

export type SheetTools = ReturnType<typeof useSheetTools>;

/** What the content of a flow's step is built from. */
export function useSheetTools(closeSheet: () => void) {
  const { t } = useTranslation();
  const locale = useLocale();
  const describeProblem = useDescribeProblem();
  return { t, locale, describeProblem, closeSheet };
}
