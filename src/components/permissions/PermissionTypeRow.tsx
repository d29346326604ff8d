import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/ui/useLayout';
import type { HoldingApps, PermissionType } from '../../modules/permissions/permissionTypes';
import { joinFacts } from '../../utils/joinFacts';
import { AppIcon } from '../apps/AppIcon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PERMISSION_TYPE_ICONS } from './permissionTypeIcons';

const PREVIEW_ICON_COUNT = 4;

export function PermissionTypeRow({
  type,
  holders,
}: {
  type: PermissionType;
  holders: HoldingApps;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userApps, systemApps } = holders;
  const counts = [
    userApps.length > 0 && t('permissions.byType.userCount', { count: userApps.length }),
    systemApps.length > 0 && t('permissions.byType.systemCount', { count: systemApps.length }),
  ].filter(text => text !== false);
  const previewIcons = (
    <Row gap="xs">
      {userApps.slice(0, PREVIEW_ICON_COUNT).map(({ app }) => (
        <AppIcon key={app.packageName} packageName={app.packageName} size={20} />
      ))}
    </Row>
  );

  return (
    <ListRow
      testID={`permission-type-${type}`}
      leading={<IconTile icon={PERMISSION_TYPE_ICONS[type]} />}
      title={t(`permissions.types.${type}`)}
      accessory={!useLayout().isStacked && previewIcons}
      onPress={() => navigation.navigate('PermissionHolders', { type })}
    >
      <Text variant="detail">{joinFacts(counts) || t('permissions.byType.nobody')}</Text>
    </ListRow>
  );
}
