import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUpdateOverview } from '../../hooks/updates/useUpdateOverview';
import type { AppSummary } from '../../modules/apps/AppSummary';
import { UPDATE_GROUPS, type UpdateGroup } from '../../modules/updates/describeUpdate';
import { spacing } from '../../theme';
import { AppListProblem } from '../apps/AppListProblem';
import { EmptyState } from '../ui/EmptyState';
import { ScreenList } from '../ui/ScreenScroll';
import { Column } from '../ui/Stack';
import { UpdateGroupHeader } from './UpdateGroupHeader';
import { UpdateRow } from './UpdateRow';
import { UpdateRunNotice } from './UpdateRunNotice';
import { UpdateSummary } from './UpdateSummary';

interface GroupItem {
  group: UpdateGroup;
  appCount: number;
  isExpanded: boolean;
}

type ListItem = GroupItem | AppSummary;

const INITIAL_EXPANSION: Record<UpdateGroup, boolean> = {
  available: true,
  upToDate: false,
  unknown: true,
  pending: false,
  ignored: false,
};

const getItemKey = (item: ListItem) => ('group' in item ? `group:${item.group}` : item.packageName);
const getItemType = (item: ListItem) => ('group' in item ? 'group' : 'app');

interface UpdateListProps {
  apps: AppSummary[];
  onRefresh(): Promise<unknown>;
  onOpenMenu(packageName: string): void;
}

/** The summary card, then each group that has apps, below a header that collapses it. */
export function UpdateList({ apps, onRefresh, onOpenMenu }: UpdateListProps) {
  const { t } = useTranslation();
  const overview = useUpdateOverview(apps);
  const [expansion, setExpansion] = useState(INITIAL_EXPANSION);
  const { groups } = overview;

  const items = useMemo(
    () =>
      UPDATE_GROUPS.filter(group => groups[group].length > 0).flatMap((group): ListItem[] => {
        const header = { group, appCount: groups[group].length, isExpanded: expansion[group] };
        return header.isExpanded ? [header, ...groups[group]] : [header];
      }),
    [groups, expansion],
  );
  const toggleGroup = useCallback(
    (group: UpdateGroup) => setExpansion(current => ({ ...current, [group]: !current[group] })),
    [],
  );
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      'group' in item ? (
        <UpdateGroupHeader {...item} onToggle={toggleGroup} />
      ) : (
        <UpdateRow app={item} onOpenMenu={onOpenMenu} />
      ),
    [toggleGroup, onOpenMenu],
  );

  const header = (
    <Column gap="md" style={styles.header}>
      <AppListProblem />
      <UpdateSummary overview={overview} />
      <UpdateRunNotice pendingApps={overview.pendingApps} />
    </Column>
  );
  const hasResults = groups.available.length + groups.upToDate.length + groups.unknown.length > 0;
  const emptyCause = overview.checkableApps.length > 0 ? 'unchecked' : 'noApps';
  const footer = hasResults ? null : (
    <EmptyState
      icon="update"
      title={t(`updates.empty.${emptyCause}.title`)}
      message={t(`updates.empty.${emptyCause}.message`)}
    />
  );

  return (
    <ScreenList
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      onRefresh={onRefresh}
      // Rows carry their own spacing, because a group header needs none.
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.xs } });
