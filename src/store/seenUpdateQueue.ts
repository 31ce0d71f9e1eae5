import { createAccountQueue } from './accountQueue';

/** The ids of the routine updates that the user has seen. */
export const {
  getItems: getQueuedSeenUpdates,
  useItems: useQueuedSeenUpdates,
  enqueueItem: enqueueSeenUpdate,
  dequeueItems: dequeueSeenUpdates,
  clearItems: clearSeenUpdateQueue,
} = createAccountQueue<string>('seen-update-queue');
