import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { useSessionStore } from '@/store/session';

/** Android cannot read an AsyncStorage value of more than 2 MB. */
const MAX_CACHE_LENGTH = 1_500_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const getStorageKey = (userId: string) => `query-cache:${userId}`;

function compareByPriority(left: PersistedQuery, right: PersistedQuery): number {
  const isEssential = (query: PersistedQuery) => Number(query.meta?.persist === 'essential');
  return (
    isEssential(right) - isEssential(left) || right.state.dataUpdatedAt - left.state.dataUpdatedAt
  );
}

/** A failed refresh keeps its data, so the query is stored as if it had succeeded. */
function withoutError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps the essential queries, then the most recently fetched, up to `maxLength` characters. */
export function serializeCache(client: PersistedClient, maxLength = MAX_CACHE_LENGTH): string {
  let remainingLength = maxLength;
  const queries = client.clientState.queries
    .map(withoutError)
    .sort(compareByPriority)
    .filter((query) => {
      const queryLength = JSON.stringify(query).length;
      if (queryLength > remainingLength) return false;
      remainingLength -= queryLength;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createQueryPersister(userId: string | undefined): Persister {
  if (userId === undefined) return createAsyncStoragePersister({ storage: null });
  return createAsyncStoragePersister({
    key: getStorageKey(userId),
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can fire after sign-out has removed the cache.
      async setItem(key, value) {
        if (useSessionStore.getState().session?.userId !== userId) return;
        await AsyncStorage.setItem(key, value);
      },
    },
  });
}

export function removePersistedQueries(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
