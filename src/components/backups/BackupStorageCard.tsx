import { useTranslation } from 'react-i18next';
import { useBackupStorage } from '../../hooks/backups/useBackups';
import { useLocale } from '../../i18n/LocaleContext';
import { type Backup, sumStoredBytes } from '../../modules/backups/Backup';
import { joinFacts } from '../../utils/joinFacts';
import { Meter } from '../ui/Meter';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

export function BackupStorageCard({ backups }: { backups: Backup[] }) {
  const { t } = useTranslation();
  const { formatBytes } = useLocale();
  const backupBytes = sumStoredBytes(backups);
  const { totalBytes = null, freeBytes = null } = useBackupStorage(backupBytes) ?? {};

  const facts = [t('backups.count', { count: backups.length })];
  if (freeBytes !== null) {
    facts.push(t('backups.freeSpace', { size: formatBytes(freeBytes) }));
  }
  const segments =
    totalBytes && freeBytes !== null
      ? ([
          { fraction: (totalBytes - freeBytes - backupBytes) / totalBytes, tone: 'subtle' },
          { fraction: backupBytes / totalBytes, tone: 'brand' },
        ] as const)
      : [];
  return (
    <SummaryCard caption={t('backups.storageUsed')}>
      <Text variant="figure">{formatBytes(backupBytes)}</Text>
      <Meter segments={[...segments]} />
      <Text variant="detail">{joinFacts(facts)}</Text>
    </SummaryCard>
  );
}
