import { useAppList } from '../../hooks/apps/useAppList';
import { ErrorState } from '../ui/EmptyState';
import { SkeletonRows } from '../ui/Skeleton';
import { AppListFailure } from './AppListProblem';

interface AppQueryFallbackProps {
  query: { isError: boolean; refetch(): void };
  errorTitle: string;
  errorMessage: string;
}

/** The loading and error states of a list that needs both the app list and `query`. */
export function AppQueryFallback({ query, errorTitle, errorMessage }: AppQueryFallbackProps) {
  if (useAppList().isError) {
    return <AppListFailure />;
  }
  return query.isError ? (
    <ErrorState title={errorTitle} message={errorMessage} onRetry={query.refetch} />
  ) : (
    <SkeletonRows />
  );
}
