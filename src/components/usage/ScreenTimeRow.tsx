import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppsByName } from '../../hooks/apps/useAppList';
import { useLocale } from '../../i18n/LocaleContext';
import type { AppScreenTime, DayScreenTime } from '../../modules/usage/screenTime';
import { AppIcon } from '../apps/AppIcon';
import { RankedRow } from './RankedRow';

export function ScreenTimeRow({ app, day }: { app: AppScreenTime; day: DayScreenTime }) {
  const { packageName, durationMs } = app;
  const { t } = useTranslation();
  const { formatDuration } = useLocale();
  const navigation = useNavigation();
  const appsByName = useAppsByName();
  const isUninstalled = appsByName?.has(packageName) === false;
  const [mostUsedApp = app] = day.apps;
  return (
    <RankedRow
      testID="screen-time-row"
      leading={<AppIcon packageName={packageName} />}
      title={appsByName?.get(packageName)?.label ?? packageName}
      value={formatDuration(durationMs)}
      fraction={durationMs / mostUsedApp.durationMs}
      details={isUninstalled ? [t('usage.screenTime.notInstalled')] : []}
      onPress={() => navigation.navigate('Sessions', { packageName, dayStart: day.dayStart })}
    />
  );
}
