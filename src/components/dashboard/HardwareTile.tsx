import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DeviceSection } from '../../modules/device/deviceSections';
import type { Tone } from '../../theme';
import { CardError } from '../ui/CardError';
import type { IconName } from '../ui/Icon';
import { MetricTile } from '../ui/MetricTile';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

interface HardwareTileProps<Data> {
  section: DeviceSection;
  icon: IconName;
  tone: Tone;
  caption: string;
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** A tile that shows the state of `query` and opens Device Info at `section`. */
export function HardwareTile<Data>(props: HardwareTileProps<Data>) {
  const { section, query, children, ...heading } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tileProps = { ...heading, testID: `card-${section}` };

  if (query.isError) {
    return (
      <MetricTile {...tileProps}>
        <CardError message={t('dashboard.failed')} onRetry={query.refetch} />
      </MetricTile>
    );
  }
  return (
    <MetricTile {...tileProps} onPress={() => navigation.navigate('DeviceInfo', { section })}>
      {query.isPending ? (
        <Skeleton>
          <SkeletonBlock width="60%" height={30} />
          <SkeletonBlock height={8} />
          <SkeletonBlock width="45%" />
        </Skeleton>
      ) : (
        children(query.data)
      )}
    </MetricTile>
  );
}

interface TileContentProps {
  /** Null shows "Not available". */
  figure: string | null;
  /** The graphic between the figure and the detail. */
  children: ReactNode;
  detail: string | null;
}

export function TileContent({ figure, children, detail }: TileContentProps) {
  const { t } = useTranslation();
  return (
    <>
      {figure === null ? (
        <Text tone="subtle" style={styles.missingFigure}>
          {t('common.notAvailable')}
        </Text>
      ) : (
        <Text variant="title" style={styles.figure}>
          {figure}
        </Text>
      )}
      {children}
      {detail && <Text variant="detail">{detail}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
  missingFigure: { lineHeight: 30 },
});
