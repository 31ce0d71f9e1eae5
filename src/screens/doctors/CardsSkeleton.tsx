import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

export function CardsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={176} />
      <SkeletonBlock height={176} />
      <SkeletonBlock height={176} />
    </Skeleton>
  );
}
