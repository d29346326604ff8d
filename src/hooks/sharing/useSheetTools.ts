import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleContext';
import { MAX_ENTRY_COUNT } from '../../modules/install/readPackageLayout';
import type { Problem } from '../../modules/sharing/Problem';

/** Android's double-tap timeout is 300 ms. */
const DOUBLE_TAP_WINDOW_MS = 350;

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
export function useSheetTools(stepName: string, closeSheet: () => void) {
  const { t } = useTranslation();
  const locale = useLocale();
  const describeProblem = useDescribeProblem();
  const isStepNew = useRef(true);

  useEffect(() => {
    isStepNew.current = true;
    const timer = setTimeout(() => (isStepNew.current = false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [stepName]);

  /** Ignores the second tap of a double tap, which lands on the new step's scrim or Cancel button. */
  function dismissSheet(): void {
    if (!isStepNew.current) {
      closeSheet();
    }
  }

  return { t, locale, describeProblem, closeSheet, dismissSheet };
}
