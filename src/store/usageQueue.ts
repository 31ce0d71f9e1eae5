import { createAccountQueue } from './accountQueue';

/** The minutes since the Unix epoch in which a linked minor had the app open. */
export const {
  getItems: getQueuedMinutes,
  useItems: useQueuedMinutes,
  enqueueItem: enqueueMinute,
  dequeueItems: dequeueMinutes,
  clearItems: clearUsageQueue,
} = createAccountQueue<number>('usage-queue');
