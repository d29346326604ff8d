import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelectionStore, useSelectApps } from '../../hooks/apps/useAppSelection';
import { useSetting } from '../../hooks/settings/useSetting';
import { useAvailableVersion } from '../../hooks/updates/useAvailableVersion';
import { useLocale } from '../../i18n/LocaleContext';
import { type AppSummary, getVersionLabel, isPlaceholderTime } from '../../modules/apps/AppSummary';
import { joinFacts } from '../../utils/joinFacts';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { AppIcon } from './AppIcon';

/** Subscribes to its own selection and update state, so a change to either renders one row. */
export const AppRow = memo(AppRowContent);

function AppRowContent({ app }: { app: AppSummary }) {
  const { packageName } = app;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSelected = useAppSelectionStore(state =>
    state.isSelecting ? state.packageNames.has(packageName) : undefined,
  );
  const deselectApps = useAppSelectionStore(state => state.deselectApps);
  const selectApps = useSelectApps();
  const facts = useAppFacts(app);

  const toggleSelection = () => (isSelected ? deselectApps : selectApps)([packageName]);
  const openDetail = () => navigation.navigate('AppDetail', { packageName });
  return (
    <ListRow
      testID="app-row"
      leading={<AppIcon packageName={packageName} />}
      title={app.label}
      accessory={<AppStatusBadge app={app} />}
      isSelected={isSelected}
      onPress={isSelected === undefined ? openDetail : toggleSelection}
      longPress={{ label: t('common.selection.select'), onLongPress: toggleSelection }}
    >
      <Text variant="detail" numberOfLines={1}>
        {packageName}
      </Text>
      <Text variant="detail" tone="body" numberOfLines={3}>
        {joinFacts(facts)}
      </Text>
    </ListRow>
  );
}

/** Version, size and permission count, and the date by which the list is sorted. */
function useAppFacts(app: AppSummary): string[] {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useLocale();
  const [sortOrder] = useSetting('appSortOrder');

  const facts = [getVersionLabel(app)];
  if (!app.isArchived) {
    facts.push(formatBytes(app.sizeBytes));
  }
  facts.push(t('apps.permissionCount', { count: app.permissionCount }));
  if (sortOrder === 'installed' || sortOrder === 'updated') {
    const time = app[`${sortOrder}At`];
    facts.push(
      isPlaceholderTime(time)
        ? t('apps.detail.withPhone')
        : t(`apps.${sortOrder}On`, { date: formatDate(time) }),
    );
  }
  return facts;
}

function AppStatusBadge({ app }: { app: AppSummary }) {
  const { t } = useTranslation();
  const availableVersion = useAvailableVersion(app);
  if (app.isArchived) {
    return <Badge label={t('apps.badge.archived')} />;
  }
  if (availableVersion !== null) {
    return <Badge label={t('apps.badge.update')} tone="positive" />;
  }
  return app.isEnabled ? null : <Badge label={t('apps.badge.disabled')} />;
}
