import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { useColors } from '../../theme';

const CELL_OFFSETS = [41.5, 52.5];

/** The launcher icon, in its 108-unit coordinates: a lens over a grid of four apps. */
export function Logo({ size }: { size: number }) {
  const { brandFill, onBrandFill } = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="18 18 72 72">
        <Rect x={18} y={18} width={72} height={72} rx={21} fill={brandFill} />
        <Circle cx={51.5} cy={51.5} r={18} fill="none" stroke={onBrandFill} strokeWidth={4.5} />
        <Line
          x1={65.5}
          y1={65.5}
          x2={73}
          y2={73}
          stroke={onBrandFill}
          strokeWidth={6}
          strokeLinecap="round"
        />
        {CELL_OFFSETS.flatMap(x =>
          CELL_OFFSETS.map(y => (
            <Rect key={`${x},${y}`} x={x} y={y} width={9} height={9} rx={2} fill={onBrandFill} />
          )),
        )}
      </Svg>
    </View>
  );
}
