import { useTranslation } from 'react-i18next';
import type { UsageState } from '../../hooks/usage/UsageState';
import { ErrorState } from '../ui/EmptyState';
import { ScreenScrollView } from '../ui/ScreenScroll';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../ui/Skeleton';
import { SummaryCard } from '../ui/SummaryCard';
import { UsageAccessCard } from './UsageAccessCard';

interface UsageFallbackProps {
  state: UsageState<unknown>;
  errorTitle: string;
  /** The height of the summary card's chart, which the skeleton keeps free. */
  chartHeight?: number;
}

/** The content of a usage screen while it is loading, denied or failed. */
export function UsageFallback({ state, errorTitle, chartHeight = 116 }: UsageFallbackProps) {
  const { t } = useTranslation();
  return (
    <ScreenScrollView onRefresh={state.refetch}>
      {state.status === 'denied' && <UsageAccessCard />}
      {state.status === 'error' && (
        <ErrorState title={errorTitle} message={t('usage.failedMessage')} onRetry={state.refetch} />
      )}
      {state.status === 'loading' && (
        <>
          <SummaryCard>
            <Skeleton>
              <SkeletonBlock width="25%" height={16} />
              <SkeletonBlock width="50%" height={44} />
              <SkeletonBlock height={chartHeight} />
            </Skeleton>
          </SummaryCard>
          <SkeletonRows rowCount={5} />
        </>
      )}
    </ScreenScrollView>
  );
}
