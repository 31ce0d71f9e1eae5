import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Schemas } from '@/api/types';
import { useSessionStore } from './session';

type StepLog = Schemas['StepLog'];

const EMPTY_QUEUE: StepLog[] = [];

/**
 * The step logs that the server has not acknowledged, oldest first. They are stored outside the
 * query cache, which is discarded when a session ends and when the app is updated.
 */
const useQueueStore = create(
  persist(() => ({ queuesByUserId: {} as Record<string, StepLog[]> }), {
    name: 'step-log-queue',
    // A change to the stored shape needs a higher version and a `migrate` function.
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function getQueuedStepLogs(userId: string): StepLog[] {
  return useQueueStore.getState().queuesByUserId[userId] ?? EMPTY_QUEUE;
}

/** The queue of the signed-in account. */
export function useQueuedStepLogs(): StepLog[] {
  const userId = useSessionStore((state) => state.session?.userId);
  return useQueueStore((state) => userId && state.queuesByUserId[userId]) || EMPTY_QUEUE;
}

function setQueue(userId: string, queue: StepLog[]): void {
  useQueueStore.setState(({ queuesByUserId: { [userId]: _replaced, ...otherQueues } }) => ({
    queuesByUserId: queue.length > 0 ? { ...otherQueues, [userId]: queue } : otherQueues,
  }));
}

export function enqueueStepLog(stepLog: StepLog): void {
  const userId = useSessionStore.getState().session?.userId;
  if (userId) setQueue(userId, [...getQueuedStepLogs(userId), stepLog]);
}

export function dequeueStepLogs(userId: string, count: number): void {
  setQueue(userId, getQueuedStepLogs(userId).slice(count));
}

export function clearStepLogQueue(userId: string): void {
  setQueue(userId, []);
}
