import type { QueryClient } from '@tanstack/react-query';
import { dequeueSeenUpdates, getQueuedSeenUpdates } from '@/store/seenUpdateQueue';
import { requestWithoutKey } from './client';
import { applySeenUpdates, routineQuery } from './routine';

/** Tells the server which updates the account has seen. After a failure they stay queued. */
export async function syncSeenUpdates(userId: string, queryClient: QueryClient): Promise<void> {
  const ids = getQueuedSeenUpdates(userId);
  try {
    // Marking an update twice changes nothing.
    await requestWithoutKey((api) => api.POST('/routine/updates/seen', { body: { ids } }));
  } catch {
    // `RoutineSync` calls again.
    return;
  }
  // A read that started before the write would bring the banner back.
  await queryClient.cancelQueries(routineQuery);
  queryClient.setQueryData(
    routineQuery.queryKey,
    (routine) => routine && applySeenUpdates(routine, ids),
  );
  dequeueSeenUpdates(userId, getQueuedSeenUpdates(userId).filter((id) => ids.includes(id)).length);
  void queryClient.invalidateQueries(routineQuery);
}
