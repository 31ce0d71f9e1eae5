import type { Schemas } from '@/api/types';
import { createAccountQueue } from './accountQueue';

export const {
  getItems: getQueuedStepLogs,
  useItems: useQueuedStepLogs,
  enqueueItem: enqueueStepLog,
  dequeueItems: dequeueStepLogs,
  clearItems: clearStepLogQueue,
} = createAccountQueue<Schemas['StepLog']>('step-log-queue');
