import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBackups, useBackupSync } from '../../hooks/backups/useBackups';
import type { BackupSelection } from '../../hooks/backups/useBackupSelection';
import type { Backup } from '../../modules/backups/Backup';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { ScreenList } from '../ui/ScreenScroll';
import { Column } from '../ui/Stack';
import { BackupRow } from './BackupRow';
import { BackupSheet } from './BackupSheet';
import { BackupStorageCard } from './BackupStorageCard';

interface BackupListProps {
  /** Grouped by app. */
  visibleBackups: Backup[];
  query: string;
  onClearQuery(): void;
  selection: BackupSelection;
}

const getBackupKey = (backup: Backup) => String(backup.id);

export function BackupList({ visibleBackups, query, onClearQuery, selection }: BackupListProps) {
  const { t } = useTranslation();
  const backups = useBackups();
  const { isError, refetch } = useBackupSync();
  const [openId, setOpenId] = useState<number | null>(null);
  const openBackup = backups.find(backup => backup.id === openId);

  const header = (
    <Column gap="md" style={styles.header}>
      {isError && (
        <Notice
          tone="critical"
          title={t('backups.failed.title')}
          message={t('backups.failed.cachedMessage')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {query === '' && <BackupStorageCard backups={backups} />}
    </Column>
  );
  const noResults = (
    <EmptyState
      icon="magnify-close"
      title={t('backups.noResults')}
      message={t('apps.empty.searchMessage', { query })}
    >
      <Button variant="secondary" label={t('common.clearSearch')} onPress={onClearQuery} />
    </EmptyState>
  );

  return (
    <>
      <ScreenList
        data={visibleBackups}
        keyExtractor={getBackupKey}
        renderItem={({ item, index }) => (
          <BackupRow
            backup={item}
            isNested={visibleBackups[index - 1]?.packageName === item.packageName}
            isSelected={selection.isSelected(item)}
            onOpen={() => setOpenId(item.id)}
            onToggle={() => selection.toggleBackup(item)}
          />
        )}
        onRefresh={refetch}
        ListHeaderComponent={header}
        ListEmptyComponent={noResults}
      />
      {openBackup && <BackupSheet backup={openBackup} onClose={() => setOpenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs, paddingBottom: spacing.md } });
