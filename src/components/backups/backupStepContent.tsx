import type { SheetTools } from '../../hooks/sharing/useSheetTools';
import { toAppShareItem } from '../../modules/sharing/ShareItem';
import type { TransferStep } from '../../modules/sharing/TransferStep';
import { PackageList } from '../sharing/PackageList';
import { getSummaryContent, type SheetContent, type StepNamed } from '../sharing/sheetContent';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { EqualColumns } from '../ui/Stack';
import { Text } from '../ui/Text';

export function getReplaceQuestionContent(
  { apps, corruptedApps, hasOtherApps, onAnswer }: StepNamed<TransferStep, 'replaceQuestion'>,
  { t, closeSheet }: SheetTools,
): SheetContent {
  const count = apps.length;
  return {
    title: t('backups.replace.title', { count }),
    leading: <IconTile icon="file-replace-outline" tone="caution" />,
    children: (
      <>
        <Text>{t('backups.replace.message', { count })}</Text>
        {corruptedApps.length > 0 && (
          <Notice
            tone="caution"
            message={t('backups.replace.corrupted', {
              count: corruptedApps.length,
              labels: corruptedApps.map(app => app.label).join(', '),
            })}
          />
        )}
        <PackageList items={apps.map(toAppShareItem)} />
      </>
    ),
    footer: (
      <>
        {hasOtherApps && (
          <Button
            variant="secondary"
            label={t('backups.replace.skip')}
            onPress={() => onAnswer(false)}
          />
        )}
        <EqualColumns>
          <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
          <Button label={t('backups.replace.confirm')} onPress={() => onAnswer(true)} />
        </EqualColumns>
      </>
    ),
  };
}

export function getBackupSummaryContent(
  { outcomes }: StepNamed<TransferStep, 'backupSummary'>,
  tools: SheetTools,
): SheetContent {
  const { t } = tools;
  const total = outcomes.length;
  return getSummaryContent(
    {
      outcomes,
      successTitle: t('backups.summary.title', { count: total }),
      getPartialTitle: done => t('backups.summary.partialTitle', { done, total }),
      notice: <Notice message={t('backups.summary.noDataNote')} />,
    },
    tools,
  );
}

export function getImportSummaryContent(
  { outcomes }: StepNamed<TransferStep, 'importSummary'>,
  tools: SheetTools,
): SheetContent {
  const { t } = tools;
  return getSummaryContent(
    {
      outcomes: outcomes.map(({ result, ...outcome }) => ({
        ...outcome,
        note: result && result !== 'added' ? t(`backups.import.${result}`) : undefined,
      })),
      successTitle: t('backups.import.doneTitle'),
      getPartialTitle: done => t('backups.import.partialTitle', { done, total: outcomes.length }),
    },
    tools,
  );
}
