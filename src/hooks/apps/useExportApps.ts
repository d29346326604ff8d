import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/LocaleContext';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { createAppListCsv, CSV_COLUMNS } from '../../modules/apps/createAppListCsv';
import { useShareTextFile } from '../sharing/useShareTextFile';
import { useShowToast } from '../ui/useOverlays';

/** Returns a function that hands `apps` to the share sheet as a CSV file, one export at a time. */
export function useExportApps() {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const shareTextFile = useShareTextFile();
  const showToast = useShowToast();

  const { mutate, isPending } = useMutation({
    mutationFn(apps: AppSummary[]) {
      const csv = createAppListCsv(apps, {
        headings: CSV_COLUMNS.map(column => t(`apps.export.columns.${column}`)),
        yesText: t('apps.export.yes'),
        noText: t('apps.export.no'),
        usesDecimalComma: formatNumber(0.5).includes(','),
      });
      return shareTextFile(`kitscope-apps-${dayjs().format('YYYY-MM-DD')}.csv`, 'text/csv', csv);
    },
    onError: () => showToast({ kind: 'error', message: t('apps.export.failed') }),
  });

  return (apps: AppSummary[]) => {
    if (!isPending) {
      mutate(apps);
    }
  };
}
