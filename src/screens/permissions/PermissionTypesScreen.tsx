import { useTranslation } from 'react-i18next';
import { HoldersPlaceholder } from '../../components/permissions/HoldersPlaceholder';
import { PermissionTypeRow } from '../../components/permissions/PermissionTypeRow';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/ScreenHeader';
import { ScreenScrollView } from '../../components/ui/ScreenScroll';
import { Column } from '../../components/ui/Stack';
import { usePermissionHolders } from '../../hooks/permissions/usePermissionHolders';
import { PERMISSION_TYPES } from '../../modules/permissions/permissionTypes';

export function PermissionTypesScreen() {
  const { t } = useTranslation();
  const query = usePermissionHolders();
  const { getHolders } = query;
  const header = (
    <StackHeader title={t('permissions.title')} subtitle={t('permissions.byType.subtitle')} />
  );
  return (
    <Screen header={header}>
      <ScreenScrollView onRefresh={query.refetch}>
        {getHolders ? (
          <Column gap="sm">
            {PERMISSION_TYPES.map(type => (
              <PermissionTypeRow key={type} type={type} holders={getHolders(type)} />
            ))}
          </Column>
        ) : (
          <HoldersPlaceholder {...query} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
