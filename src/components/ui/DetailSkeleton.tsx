import { Skeleton, SkeletonBlock } from './Skeleton';
import { SkeletonRows } from './SkeletonRows';

export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-44 rounded-sheet" />
      <SkeletonBlock className="h-touch-target rounded-control" />
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}
