import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Takes the position of content that is absent: empty, no results, denied or failed. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <Column gap="lg" style={styles.state} aria-live="polite">
      <IconTile icon={icon} tone={tone} size={80} isRound />
      <Column gap="sm">
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text tone="subtle" isCentered>
          {message}
        </Text>
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

interface ErrorStateProps {
  title: string;
  /** The cause. */
  message: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle-outline" tone="critical" title={title} message={message}>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
});
