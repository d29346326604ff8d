import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useEntranceStyle } from '../../hooks/ui/useAnimatedProgress';
import { layout, spacing } from '../../theme';
import { Column } from '../ui/Stack';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

interface StepCardProps {
  picture: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
}

export function StepCard({ picture, title, message, children }: StepCardProps) {
  return (
    <Animated.View style={[styles.frame, useEntranceStyle(16)]}>
      <SummaryCard>
        <Column gap="md" style={styles.heading}>
          {picture}
          <Text variant="title" role="heading" isCentered>
            {title}
          </Text>
          <Text isCentered>{message}</Text>
        </Column>
        <Column>{children}</Column>
      </SummaryCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: layout.maxPanelWidth,
    alignSelf: 'center',
    marginVertical: 'auto',
  },
  heading: { alignItems: 'center', paddingVertical: spacing.md },
});
