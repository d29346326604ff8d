import { useTranslation } from 'react-i18next';
import { type AccessState, useAccessStates } from '../../hooks/settings/useAccessStates';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { LinkRow, MenuRow } from '../ui/MenuRow';
import { RowGroup } from '../ui/RowGroup';

const ICONS: Record<AccessState['name'], IconName> = {
  usage: 'chart-bar',
  install: 'download-box-outline',
  packageList: 'apps',
};

export function AccessRows() {
  return (
    <RowGroup>
      {useAccessStates().map(access => (
        <AccessRow key={access.name} {...access} />
      ))}
    </RowGroup>
  );
}

function AccessRow({ name, isGranted, requestAccess }: AccessState) {
  const { t } = useTranslation();
  const RowComponent = requestAccess ? LinkRow : MenuRow;
  const badge = (
    <Badge
      label={t(isGranted ? 'settings.access.granted' : 'settings.access.denied')}
      tone={isGranted ? 'positive' : 'caution'}
    />
  );
  return (
    <RowComponent
      testID={`access-${name}`}
      icon={ICONS[name]}
      title={t(`settings.access.${name}.title`)}
      description={t(`settings.access.${name}.description`)}
      accessory={isGranted !== undefined && badge}
      onPress={requestAccess}
    />
  );
}
