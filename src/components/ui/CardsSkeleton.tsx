import { Skeleton, SkeletonBlock } from './Skeleton';

export function CardsSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={176} />
      <SkeletonBlock height={176} />
      <SkeletonBlock height={176} />
    </Skeleton>
  );
}
