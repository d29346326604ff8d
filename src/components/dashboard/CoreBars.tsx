import { View } from 'react-native';
import type { Cpu } from '../../modules/device/parseCpu';
import { createStyleHook, getGraphicColor } from '../../theme';

const MAX_BAR_HEIGHT = 12;
const MIN_BAR_HEIGHT = 3;

/** One bar per core, as high as its share of its maximum frequency. Decorative. */
export function CoreBars({ cores }: { cores: Cpu['cores'] }) {
  const styles = useStyles();
  return (
    <View style={styles.bars} aria-hidden>
      {cores.map(({ speedFraction }, index) => {
        const height = Math.max((speedFraction ?? 0) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
        return (
          <View
            key={index}
            style={[styles.bar, speedFraction === null && styles.unreadable, { height }]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  // The negative margin gives the bars the height of a `Meter` in the layout.
  bars: {
    height: MAX_BAR_HEIGHT,
    marginTop: -4,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: { flex: 1, borderRadius: 3, backgroundColor: getGraphicColor(colors, 'caution') },
  unreadable: { backgroundColor: colors.track },
}));
