import type { ReactNode } from 'react';
import type { UsageState } from '../../hooks/usage/UsageState';
import { CardError } from '../ui/CardError';
import { Skeleton } from '../ui/Skeleton';

interface CardFallbackProps {
  state: UsageState<unknown>;
  errorMessage: string;
  /** The `SkeletonBlock`s of the loading state. */
  children: ReactNode;
}

/** The content of a card or tile that has no figures: its error and Retry, or its skeleton. */
export function CardFallback({ state, errorMessage, children }: CardFallbackProps) {
  return state.status === 'error' ? (
    <CardError message={errorMessage} onRetry={state.refetch} />
  ) : (
    <Skeleton>{children}</Skeleton>
  );
}
