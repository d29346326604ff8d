import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetPermissionName } from '../../hooks/permissions/useGetPermissionName';
import type { HoldingApp } from '../../modules/permissions/permissionTypes';
import { AppIcon } from '../apps/AppIcon';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { LastUsedText } from '../unusedApps/LastUsedText';

interface HolderRowProps extends HoldingApp {
  /** Absent without usage access. */
  lastUsedTimes: ReadonlyMap<string, number> | null | undefined;
}

export function HolderRow({ app, permissionNames, lastUsedTimes }: HolderRowProps) {
  const { packageName } = app;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPermissionName = useGetPermissionName();
  return (
    <ListRow
      testID="holder-row"
      leading={<AppIcon packageName={packageName} />}
      title={app.label}
      accessory={app.isSystem && <Badge label={t('apps.badge.system')} />}
      onPress={() => navigation.navigate('AppDetail', { packageName })}
    >
      <Text variant="detail" tone="body">
        {permissionNames.map(name => getPermissionName(name)).join(' · ')}
      </Text>
      {lastUsedTimes && <LastUsedText lastUsedAt={lastUsedTimes.get(packageName) ?? null} />}
    </ListRow>
  );
}
