import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import Constants from 'expo-constants';
import { useSessionStore } from '@/store/session';

const STORAGE_KEY = 'query-cache';
const MAX_AGE_MS = hoursToMilliseconds(30 * 24);

/** Android cannot read an AsyncStorage value of more than 2 MB. */
const MAX_BYTE_COUNT = 1_500_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** A failed refresh keeps its data, so the query is stored as if it had succeeded. */
function removeError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/**
 * Serializes at most `maxByteCount` bytes of UTF-8. Essential queries come first, from the smallest
 * so that a long history cannot evict the routine; then optional ones, from the most recent.
 */
export function serializeCache(client: PersistedClient, maxByteCount = MAX_BYTE_COUNT): string {
  const entries = client.clientState.queries
    .map(removeError)
    .map((query) => ({ query, byteCount: countJsonBytes(query) + ','.length }));
  const essentialEntries = entries
    .filter(({ query }) => query.meta?.persist === 'essential')
    .sort((left, right) => left.byteCount - right.byteCount);
  const optionalEntries = entries
    .filter(({ query }) => query.meta?.persist === 'optional')
    .sort((left, right) => right.query.state.dataUpdatedAt - left.query.state.dataUpdatedAt);

  const boundedClient: PersistedClient = { ...client, clientState: { queries: [], mutations: [] } };
  let remainingByteCount = maxByteCount - countJsonBytes(boundedClient);
  for (const { query, byteCount } of [...essentialEntries, ...optionalEntries]) {
    if (byteCount > remainingByteCount) continue;
    boundedClient.clientState.queries.push(query);
    remainingByteCount -= byteCount;
  }
  return JSON.stringify(boundedClient);
}

/** The offline cache of `userId`, which is undefined while signed out. */
export function createPersistOptions(
  userId: string | undefined,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    // Restoring deletes a cache with another buster: that of another account, of a session that
    // has ended, or of an app version that expected other response shapes.
    buster: `${userId ?? 'signed-out'} ${Constants.expoConfig?.version}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.persist !== undefined && state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key: STORAGE_KEY,
      serialize: serializeCache,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        async setItem(key, value) {
          // Writes are throttled, so one can fire after its session has ended.
          const { session } = useSessionStore.getState();
          if (session && session.userId === userId) await AsyncStorage.setItem(key, value);
        },
      },
    }),
  };
}
