import type { QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useSessionStore } from '@/store/session';
import { dequeueStepLogs, getQueuedStepLogs } from '@/store/stepLogQueue';
import { showToast } from '@/store/toast';
import { requestWithoutKey } from './client';
import { ApiError } from './errors';
import { routineKeys } from './routine';
import { mergeStepLogs, recentStepLogsQuery, type StepLog, stepLogKeys } from './stepLogs';

const MAX_BATCH_SIZE = 100;

/** Statuses that reject the body itself, so sending it again can never succeed. */
const REJECTION_STATUS_CODES = [400, 413, 422];

const syncingUserIds = new Set<string>();

/** Returns false if the server rejects `items`, and throws if a retry may succeed. */
async function postStepLogs(items: StepLog[]): Promise<boolean> {
  try {
    // The server keeps the latest `loggedAt` of each step, so a repeat changes nothing.
    await requestWithoutKey((api) => api.POST('/steplogs', { body: { items } }));
    return true;
  } catch (error) {
    if (error instanceof ApiError && REJECTION_STATUS_CODES.includes(error.statusCode))
      return false;
    throw error;
  }
}

async function cacheStepLogs(queryClient: QueryClient, items: StepLog[]): Promise<void> {
  // A read that started before the write would overwrite `items`.
  await queryClient.cancelQueries(recentStepLogsQuery);
  queryClient.setQueryData(recentStepLogsQuery.queryKey, (logs = []) => mergeStepLogs(logs, items));
}

async function drainQueue(userId: string, queryClient: QueryClient): Promise<void> {
  let batchSize = MAX_BATCH_SIZE;
  // A request carries the current session's token, so the loop ends when the account changes.
  while (useSessionStore.getState().session?.userId === userId) {
    const items = getQueuedStepLogs(userId).slice(0, batchSize);
    if (items.length === 0) break;

    if (await postStepLogs(items)) {
      await cacheStepLogs(queryClient, items);
      dequeueStepLogs(userId, items.length);
    } else if (items.length > 1) {
      // Sending one item at a time identifies the rejected one.
      batchSize = 1;
    } else {
      dequeueStepLogs(userId, 1);
      showToast(t('routine.stepLogRejected'));
    }
  }
}

/** Sends the account's queued step logs in order. Unsent ones stay in the queue. */
export async function syncStepLogs(userId: string, queryClient: QueryClient): Promise<void> {
  if (syncingUserIds.has(userId)) return;
  syncingUserIds.add(userId);
  try {
    await drainQueue(userId, queryClient);
    void queryClient.invalidateQueries({ queryKey: stepLogKeys.all });
    void queryClient.invalidateQueries({ queryKey: routineKeys.dueSteps });
  } catch {
    // The failure is temporary, and `RoutineSync` calls again.
  } finally {
    syncingUserIds.delete(userId);
  }
}
