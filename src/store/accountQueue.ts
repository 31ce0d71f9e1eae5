import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSessionStore } from './session';

/**
 * A stored queue for each account, of what the server has not acknowledged, oldest first. It is
 * apart from the query cache, which is discarded when a session ends and when the app is updated.
 */
export function createAccountQueue<Item>(storageKey: string) {
  const emptyQueue: Item[] = [];
  const useQueueStore = create(
    persist(() => ({ queuesByUserId: {} as Record<string, Item[]> }), {
      name: storageKey,
      // A change to the stored shape needs a higher version and a `migrate` function.
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );

  const getItems = (userId: string) =>
    useQueueStore.getState().queuesByUserId[userId] ?? emptyQueue;

  function setItems(userId: string, items: Item[]): void {
    useQueueStore.setState(({ queuesByUserId: { [userId]: _replaced, ...otherQueues } }) => ({
      queuesByUserId: items.length > 0 ? { ...otherQueues, [userId]: items } : otherQueues,
    }));
  }

  /** The queue of the signed-in account. */
  function useItems(): Item[] {
    const userId = useSessionStore((state) => state.session?.userId);
    return useQueueStore((state) => userId && state.queuesByUserId[userId]) || emptyQueue;
  }

  /** Appends to the queue of the signed-in account. */
  function enqueueItem(item: Item): void {
    const userId = useSessionStore.getState().session?.userId;
    if (userId) setItems(userId, [...getItems(userId), item]);
  }

  const dequeueItems = (userId: string, count: number) =>
    setItems(userId, getItems(userId).slice(count));
  const clearItems = (userId: string) => setItems(userId, []);
  return { getItems, useItems, enqueueItem, dequeueItems, clearItems };
}
