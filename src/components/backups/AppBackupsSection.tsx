import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppsByName } from '../../hooks/apps/useAppList';
import { useBackups } from '../../hooks/backups/useBackups';
import { useLocale } from '../../i18n/LocaleContext';
import { getVersionLabel } from '../../modules/apps/AppSummary';
import { groupBackups } from '../../modules/backups/groupBackups';
import { joinFacts } from '../../utils/joinFacts';
import { Badge } from '../ui/Badge';
import { LinkRow } from '../ui/MenuRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BackupBadge } from './BackupRow';
import { BackupSheet } from './BackupSheet';

/** The backups of one app, for App Detail. Renders nothing when it has none. */
export function AppBackupsSection({ packageName }: { packageName: string }) {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useLocale();
  const installedApp = useAppsByName()?.get(packageName);
  const backups = groupBackups(useBackups().filter(backup => backup.packageName === packageName));
  const [openId, setOpenId] = useState<number | null>(null);
  const openBackup = backups.find(backup => backup.id === openId);
  if (backups.length === 0) {
    return null;
  }

  return (
    <Column gap="md">
      <SectionHeader title={t('backups.title')} />
      <RowGroup>
        {backups.map(backup => (
          <LinkRow
            key={backup.id}
            title={t('backups.detail.version', { version: getVersionLabel(backup) })}
            description={joinFacts([formatDate(backup.createdAt), formatBytes(backup.sizeBytes)])}
            accessory={
              backup.status === 'ok' && backup.versionCode === installedApp?.versionCode ? (
                <Badge label={t('backups.badge.installed')} tone="positive" />
              ) : (
                <BackupBadge backup={backup} />
              )
            }
            onPress={() => setOpenId(backup.id)}
          />
        ))}
      </RowGroup>
      {installedApp && <Text variant="detail">{t('backups.detail.downgradeNote')}</Text>}
      {openBackup && <BackupSheet backup={openBackup} onClose={() => setOpenId(null)} />}
    </Column>
  );
}
