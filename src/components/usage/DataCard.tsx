import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { combineUsageStates, type UsageState } from '../../hooks/usage/UsageState';
import { useLocale } from '../../i18n/LocaleContext';
import { getNetworkTotal, getTotalBytes, NETWORK_TYPES } from '../../modules/usage/dataUsage';
import type { NetworkStats, NetworkType } from '../../services/bridge/usage';
import { sumBy } from '../../utils/sumBy';
import { Card } from '../ui/Card';
import { SkeletonBlock } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CardFallback } from './CardFallback';
import { NETWORK_TONES } from './usageAppearance';
import { SplitMeter } from './SplitMeter';

/** Today's mobile and Wi-Fi data. A network that cannot be read leaves the other one visible. */
export function DataCard(states: Record<NetworkType, UsageState<NetworkStats>>) {
  const { t } = useTranslation();
  const { formatBytes } = useLocale();
  const navigation = useNavigation();
  const caption = <Text variant="caption">{t('usage.data.today')}</Text>;

  const allStates = [states.mobile, states.wifi];
  const unfailedStates = allStates.filter(state => state.status !== 'error');
  const cardState = combineUsageStates(unfailedStates.length > 0 ? unfailedStates : allStates);
  const openDetail = () => navigation.navigate('DataUsage');
  if (cardState.status !== 'granted') {
    return (
      <Card testID="data-card" onPress={cardState.status === 'error' ? undefined : openDetail}>
        {caption}
        <CardFallback state={cardState} errorMessage={t('usage.data.failed')}>
          <SkeletonBlock height={14} />
          <SkeletonBlock width="60%" height={16} />
        </CardFallback>
      </Card>
    );
  }

  const parts = NETWORK_TYPES.map(network => {
    const state = states[network];
    const bytes = state.status === 'granted' ? getTotalBytes(getNetworkTotal(state.value)) : null;
    const name = t(`usage.data.${network}`);
    return {
      label:
        bytes === null ? `${name}: ${t('common.notAvailable')}` : `${name} ${formatBytes(bytes)}`,
      value: bytes ?? 0,
      tone: NETWORK_TONES[network],
    };
  });
  return (
    <Card testID="data-card" onPress={openDetail}>
      <Row isWrapping style={styles.header}>
        {caption}
        <Text variant="label">{formatBytes(sumBy(parts, part => part.value))}</Text>
      </Row>
      <SplitMeter parts={parts} />
    </Card>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });
