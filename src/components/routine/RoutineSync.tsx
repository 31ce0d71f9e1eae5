import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { syncSeenUpdates } from '@/api/seenUpdateSync';
import { syncStepLogs } from '@/api/stepLogSync';
import { useIsOnline } from '@/hooks/useIsOnline';
import { removeReminderSettings } from '@/store/reminderSettings';
import { clearSeenUpdateQueue, useQueuedSeenUpdates } from '@/store/seenUpdateQueue';
import { subscribeToSessionEnd, useSessionStore } from '@/store/session';
import { clearStepLogQueue, useQueuedStepLogs } from '@/store/stepLogQueue';
import { ReminderSync } from './ReminderSync';

const SYNC_RETRY_INTERVAL_MS = 30_000;

/** Calls `syncQueue` while the account's `queue` has items and the API is reachable. */
function useQueueSync(
  queue: readonly unknown[],
  syncQueue: (userId: string, queryClient: QueryClient) => Promise<void>,
): void {
  const queryClient = useQueryClient();
  const userId = useSessionStore((state) => state.session?.userId);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!userId || !isOnline || queue.length === 0) return;
    const startSync = () => void syncQueue(userId, queryClient);
    startSync();
    const timer = setInterval(startSync, SYNC_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [userId, isOnline, queue, syncQueue, queryClient]);
}

function removeAccountData(userId: string): void {
  clearStepLogQueue(userId);
  clearSeenUpdateQueue(userId);
  removeReminderSettings(userId);
}

/** Runs the routine's background work. Mounted once, inside the account's query provider. */
export function RoutineSync() {
  useQueueSync(useQueuedStepLogs(), syncStepLogs);
  useQueueSync(useQueuedSeenUpdates(), syncSeenUpdates);
  useEffect(
    () =>
      subscribeToSessionEnd((userId, reason) => {
        if (reason === 'account_deleted') removeAccountData(userId);
      }),
    [],
  );
  return <ReminderSync />;
}
