import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UsageState } from '../../hooks/usage/UsageState';
import { Button } from '../ui/Button';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

interface CardFallbackProps {
  state: UsageState<unknown>;
  errorMessage: string;
  /** The `SkeletonBlock`s of the loading state. */
  children: ReactNode;
}

/** The content of a card or tile that has no figures: its error and Retry, or its skeleton. */
export function CardFallback({ state, errorMessage, children }: CardFallbackProps) {
  const { t } = useTranslation();
  if (state.status !== 'error') {
    return <Skeleton>{children}</Skeleton>;
  }
  return (
    <>
      <Text>{errorMessage}</Text>
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={state.refetch}
      />
    </>
  );
}
