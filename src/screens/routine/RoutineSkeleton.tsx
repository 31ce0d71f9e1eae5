import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function RoutineSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={48} />
      <SkeletonBlock height={340} />
      <SkeletonBlock height={96} />
    </Skeleton>
  );
}
