import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors } from '../../theme';

const EMPTY_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 6;
const BAR_RADIUS = 5;
/** The part of its column that a bar fills. */
const BAR_WIDTH_FRACTION = 0.72;
const UNSELECTED_OPACITY = 0.35;

interface BarChartProps {
  /** Null is an unknown value, which is drawn as a dashed outline. */
  values: (number | null)[];
  /** The other bars are dimmed while one is selected. */
  selectedIndex: number | null;
  height: number;
  /** One touch target per value, laid out in a row over the bars. */
  children: ReactNode;
}

/** Bars in equal columns, scaled to the largest value. */
export function BarChart({ values, selectedIndex, height, children }: BarChartProps) {
  const colors = useColors();
  const maxValue = Math.max(...values.map(value => value ?? 0));
  const columnPercent = 100 / values.length;

  function getBarProps(value: number | null, isSelected: boolean) {
    const emptyColor = isSelected ? colors.brand : colors.track;
    if (value === null) {
      const outline = { stroke: isSelected ? colors.brand : colors.subtle, strokeDasharray: '3 4' };
      return { y: height / 2, height: height / 2 - 1, fill: 'none', ...outline };
    }
    if (value === 0) {
      return { y: height - EMPTY_BAR_HEIGHT, height: EMPTY_BAR_HEIGHT, fill: emptyColor };
    }
    const barHeight = Math.max((value / maxValue) * height, MIN_BAR_HEIGHT);
    const fillOpacity = isSelected || selectedIndex === null ? 1 : UNSELECTED_OPACITY;
    return { y: height - barHeight, height: barHeight, fill: colors.brand, fillOpacity };
  }

  return (
    <View>
      <View style={[styles.bars, { height }]} aria-hidden>
        <Svg width="100%" height={height}>
          {values.map((value, index) => (
            <Rect
              key={index}
              x={`${(index + (1 - BAR_WIDTH_FRACTION) / 2) * columnPercent}%`}
              width={`${BAR_WIDTH_FRACTION * columnPercent}%`}
              rx={value === 0 ? EMPTY_BAR_HEIGHT / 2 : BAR_RADIUS}
              {...getBarProps(value, index === selectedIndex)}
            />
          ))}
        </Svg>
      </View>
      <View style={[styles.targets, { minHeight: height }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  targets: { flexDirection: 'row' },
});
