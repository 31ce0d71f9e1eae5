import { endSession, useSessionStore } from '@/store/session';
import { getQueuedStepLogs } from '@/store/stepLogQueue';
import { requestApi } from './client';
import { mergeStepLogs, type StepLog } from './stepLogs';
import { useWrite } from './useWrite';

/** The server's export, with the step logs that it has not received yet. */
export async function fetchDataExport() {
  const userId = useSessionStore.getState().session?.userId;
  // Read first: a step log that syncs during the request leaves the queue, and may miss the export.
  const queuedLogs = userId ? getQueuedStepLogs(userId) : [];
  const records = await requestApi((api) => api.GET('/me/export'));
  const { stepLogs = [] } = records as { stepLogs?: StepLog[] };
  return queuedLogs.length > 0
    ? { ...records, stepLogs: mergeStepLogs(stepLogs, queuedLogs) }
    : records;
}

export function useDeleteAccount() {
  return useWrite({
    request: (api) => api.DELETE('/me'),
    onSuccess: () => endSession('account_deleted'),
  });
}
