import { Skeleton, SkeletonBlock, SkeletonRows } from '../ui/Skeleton';
import { SummaryCard } from '../ui/SummaryCard';

export function UpdateSkeleton() {
  return (
    <>
      <SummaryCard>
        <Skeleton>
          <SkeletonBlock width="30%" />
          <SkeletonBlock width="60%" height={40} />
          <SkeletonBlock width="45%" />
          <SkeletonBlock height={48} />
        </Skeleton>
      </SummaryCard>
      <SkeletonRows rowCount={5} />
    </>
  );
}
