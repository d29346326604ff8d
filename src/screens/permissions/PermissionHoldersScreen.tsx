import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HolderRow } from '../../components/permissions/HolderRow';
import { HoldersPlaceholder } from '../../components/permissions/HoldersPlaceholder';
import { PERMISSION_TYPE_ICONS } from '../../components/permissions/permissionTypeIcons';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { ListHeader, ScreenList } from '../../components/ui/ScreenScroll';
import { usePermissionHolders } from '../../hooks/permissions/usePermissionHolders';
import { useRefetchActiveQueries } from '../../hooks/ui/useRefetchActiveQueries';
import { useLastUsedTimes } from '../../hooks/unusedApps/useLastUsedTimes';
import { useUsageAccess } from '../../hooks/usage/useUsageAccess';
import type { PermissionType } from '../../modules/permissions/permissionTypes';

export function PermissionHoldersScreen({ route }: StaticScreenProps<{ type: PermissionType }>) {
  const { type } = route.params;
  const { t } = useTranslation();
  const query = usePermissionHolders();
  const { data: lastUsedTimes } = useLastUsedTimes();
  const { isGranted, requestAccess } = useUsageAccess();
  const refetchQueries = useRefetchActiveQueries();

  const holders = query.getHolders?.(type);
  const rows = holders ? [...holders.userApps, ...holders.systemApps] : [];
  const header = (
    <StackHeader
      title={t(`permissions.types.${type}`)}
      subtitle={holders && t('common.appCount', { count: rows.length })}
    />
  );
  const hints = (
    <ListHeader>
      {isGranted === false && rows.length > 0 && (
        <Notice
          message={t('permissions.byType.usageHint')}
          action={{ label: t('permissions.byType.usageAction'), onPress: requestAccess }}
        />
      )}
      {type === 'files' && holders && <Notice message={t('permissions.byType.allFilesHint')} />}
    </ListHeader>
  );
  const emptyState = (
    <EmptyState
      icon={PERMISSION_TYPE_ICONS[type]}
      tone="positive"
      title={t('permissions.byType.emptyTitle')}
      message={t('permissions.byType.emptyMessage')}
    />
  );

  return (
    <Screen header={header}>
      <ScreenList
        data={rows}
        keyExtractor={row => row.app.packageName}
        renderItem={({ item }) => <HolderRow {...item} lastUsedTimes={lastUsedTimes} />}
        onRefresh={refetchQueries}
        ListHeaderComponent={hints}
        ListEmptyComponent={holders ? emptyState : <HoldersPlaceholder {...query} />}
      />
    </Screen>
  );
}
