import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function RoutineSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={48} />
      <SkeletonBlock height={52} />
      <SkeletonBlock height={172} />
      <SkeletonBlock height={172} />
      <SkeletonBlock height={172} />
    </Skeleton>
  );
}
