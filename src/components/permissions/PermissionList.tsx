import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetPermissionName } from '../../hooks/permissions/useGetPermissionName';
import { getPermissionState, groupPermissions } from '../../modules/permissions/groupPermissions';
import type { PermissionEntry } from '../../services/bridge/packages';
import { spacing } from '../../theme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { GroupCaption } from '../ui/GroupCaption';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function PermissionList({ permissions }: { permissions: PermissionEntry[] }) {
  const { t } = useTranslation();
  if (permissions.length === 0) {
    return (
      <>
        <SectionHeader title={t('permissions.title')} />
        <Card>
          <Text tone="subtle">{t('permissions.none')}</Text>
        </Card>
      </>
    );
  }

  const grantedCount = t('permissions.grantedCount', {
    granted: permissions.filter(permission => permission.granted).length,
    total: permissions.length,
  });
  return (
    <>
      <SectionHeader
        title={t('permissions.title')}
        trailing={<Text tone="subtle">{grantedCount}</Text>}
      />
      {groupPermissions(permissions).map(section => (
        <Fragment key={section.group}>
          <GroupCaption title={t(`permissions.group.${section.group}`)} />
          <RowGroup>
            {section.permissions.map(permission => (
              <PermissionRow key={permission.name} permission={permission} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}

function PermissionRow({ permission }: { permission: PermissionEntry }) {
  const { t } = useTranslation();
  const getPermissionName = useGetPermissionName();
  const state = getPermissionState(permission);
  const grantedTone = permission.dangerous ? 'caution' : 'positive';
  return (
    <Column accessible testID="permission-row" style={styles.row}>
      <Row isWrapping>
        <Text variant="value" style={styles.name}>
          {getPermissionName(permission.name, permission.label)}
        </Text>
        <Badge
          label={t(`permissions.state.${state}`)}
          tone={state === 'granted' ? grantedTone : 'body'}
        />
      </Row>
      <Text variant="detail">{permission.name}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm + 2 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
