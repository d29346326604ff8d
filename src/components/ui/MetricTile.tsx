import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import { spacing, type Tone } from '../../theme';
import { Card, type CardProps } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface MetricTileProps extends Omit<CardProps, 'style'> {
  icon: IconName;
  tone: Tone;
  caption: string;
}

/** A half-width card for `EqualColumns`: an icon and caption above its children. */
export function MetricTile({ icon, tone, caption, children, ...props }: MetricTileProps) {
  const { isNarrow } = useLayout();
  return (
    <Card {...props} style={[styles.tile, isNarrow && styles.narrowTile]}>
      <Row gap={isNarrow ? 'xs' : 'sm'}>
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="caption" style={styles.caption}>
          {caption}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 6 },
  narrowTile: { paddingHorizontal: spacing.md },
  caption: { flexShrink: 1 },
});
