import { Skeleton } from './Skeleton';
import { SkeletonRows } from './SkeletonRows';

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <SkeletonRows rowCount={rowCount} />
    </Skeleton>
  );
}
