import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '../../hooks/ui/useReducedMotion';
import { layout, spacing, useColors } from '../../theme';
import { Card } from './Card';
import { RowGroup } from './RowGroup';
import { Column, Row } from './Stack';

const PULSE_DURATION_MS = 700;

/** Pulses its `SkeletonBlock` children and announces them as loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return pulse.stop;
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = 12 }: SkeletonBlockProps) {
  const borderRadius = Math.min(height / 2, 13);
  return <View style={{ width, height, borderRadius, backgroundColor: useColors().track }} />;
}

/** The loading state of a list of `ListRow`s. */
export function SkeletonRows({ rowCount = 7 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={44} height={44} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="80%" height={10} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

/** The loading state of a `RowGroup`. */
export function SkeletonValueRows({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={styles.valueRow}>
            <SkeletonBlock width="30%" />
            <SkeletonBlock width="25%" />
          </Row>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  valueRow: { height: layout.minTouchTarget, justifyContent: 'space-between' },
  skeleton: { gap: spacing.sm },
});
