import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { spacing, useColors } from '../../theme';
import { Card, type CardProps } from './Card';
import { Text } from './Text';

const GLOW_COLOR = '#10B981';

interface SummaryCardProps extends CardProps {
  caption?: string;
}

/** The card that leads a screen: a caption and usually one large figure, over a corner glow. */
export function SummaryCard({ caption, children, style, ...props }: SummaryCardProps) {
  const gradientId = useId();
  const { card } = useColors();
  return (
    <Card {...props} style={[styles.card, style]}>
      <View style={styles.glow} aria-hidden>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={gradientId} cx="100%" cy="0%" fx="100%" fy="0%" r="85%">
              <Stop offset="0" stopColor={GLOW_COLOR} stopOpacity={0.18} />
              <Stop offset="1" stopColor={card} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {caption && <Text variant="caption">{caption}</Text>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, overflow: 'hidden' },
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
