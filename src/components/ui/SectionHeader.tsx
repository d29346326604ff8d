import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Row } from './Stack';
import { Text } from './Text';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row isWrapping style={styles.header}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
});
