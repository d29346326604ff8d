import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MetricTile } from '../ui/MetricTile';
import { EqualColumns } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DATA_TILE, SCREEN_TIME_TILE } from './usageAppearance';

/** Names what usage access unlocks, and keeps both screens reachable while it is denied. */
export function LockedUsageTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = <Text variant="detail">{t('usage.access.needed')}</Text>;
  return (
    <EqualColumns>
      <MetricTile
        {...SCREEN_TIME_TILE}
        caption={t('usage.screenTime.title')}
        onPress={() => navigation.navigate('ScreenTime')}
      >
        {detail}
      </MetricTile>
      <MetricTile
        {...DATA_TILE}
        caption={t('usage.data.title')}
        onPress={() => navigation.navigate('DataUsage')}
      >
        {detail}
      </MetricTile>
    </EqualColumns>
  );
}
