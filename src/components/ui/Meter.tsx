import { View } from 'react-native';
import { createStyleHook, getGraphicColor, radius, type Tone, useColors } from '../../theme';

export interface MeterSegment {
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

/** A slim track that shows proportions. Decorative: the text beside it carries the values. */
export function Meter({ segments }: { segments: MeterSegment[] }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.track} aria-hidden>
      {segments
        .filter(segment => segment.fraction > 0)
        .map(({ fraction, tone = 'brand' }, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { width: `${fraction * 100}%`, backgroundColor: getGraphicColor(colors, tone) },
            ]}
          />
        ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  segment: { minWidth: 8, flexShrink: 1, borderRadius: radius.round },
}));
