import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddFromFileButton } from '../../components/backups/AddFromFileButton';
import { BackupList } from '../../components/backups/BackupList';
import { BackupSelectionBar } from '../../components/backups/BackupSelectionBar';
import { NoBackups } from '../../components/backups/NoBackups';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScreenScrollView } from '../../components/ui/ScreenScroll';
import { SearchField } from '../../components/ui/SearchField';
import { SelectionHeader } from '../../components/ui/SelectionBar';
import { useBackups, useBackupSync } from '../../hooks/backups/useBackups';
import { useBackupSelection } from '../../hooks/backups/useBackupSelection';
import { createAppSearch } from '../../modules/apps/createAppSearch';
import { groupBackups } from '../../modules/backups/groupBackups';

export function BackupsScreen() {
  const { t } = useTranslation();
  const index = useBackups();
  const { refetch } = useBackupSync();
  const [query, setQuery] = useState('');
  const backups = useMemo(() => groupBackups(index), [index]);
  const searchBackups = useMemo(() => createAppSearch(backups), [backups]);
  const visibleBackups = useMemo(() => searchBackups(query), [searchBackups, query]);
  const selection = useBackupSelection(backups);
  const { isSelecting, selectedBackups, selectBackups, endSelection } = selection;

  const header = (
    <>
      {isSelecting ? (
        <SelectionHeader
          selectedCount={selectedBackups.length}
          subtitle={t('backups.directory')}
          onSelectAll={() => selectBackups(visibleBackups)}
          onExit={endSelection}
        />
      ) : (
        <TabHeader
          title={t('backups.title')}
          subtitle={t('backups.directory')}
          trailing={<AddFromFileButton />}
        />
      )}
      {backups.length > 0 && (
        <SearchField label={t('backups.search')} value={query} onChange={setQuery} />
      )}
    </>
  );

  return (
    <Screen header={header}>
      {backups.length > 0 ? (
        <BackupList
          visibleBackups={visibleBackups}
          query={query}
          onClearQuery={() => setQuery('')}
          selection={selection}
        />
      ) : (
        <ScreenScrollView onRefresh={refetch}>
          <NoBackups />
        </ScreenScrollView>
      )}
      {isSelecting && <BackupSelectionBar backups={selectedBackups} onDone={endSelection} />}
    </Screen>
  );
}
