import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radii } from '@/theme/layout';

export function RowSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={96} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}
