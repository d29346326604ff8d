import { View } from 'react-native';
import { createStyleHook, radius } from '../../theme';
import { Row } from '../ui/Stack';

/** One segment per step, filled up to `stepIndex`. Decorative: a step counter carries the value. */
export function StepProgress({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const styles = useStyles();
  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.filled]} />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  segment: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.track },
  filled: { backgroundColor: colors.brandFill },
}));
