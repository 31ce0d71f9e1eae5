import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { subscribeToSessionEnd, useSessionStore } from '@/store/session';
import { CACHE_LIFETIME_MS, createQueryClient } from './queryClient';
import { createQueryPersister, removePersistedQueries } from './queryPersister';

function QueryProvider({ userId, children }: PropsWithChildren<{ userId: string | undefined }>) {
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() => createQueryPersister(userId));
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        maxAge: CACHE_LIFETIME_MS,
        // A new app version may expect other response shapes.
        buster: Constants.expoConfig?.version,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ meta, state }) =>
            meta?.persist !== undefined && state.data !== undefined,
        },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

/** Gives each account its own query cache, and removes the cache when the session ends. */
export function AccountQueryProvider({ children }: PropsWithChildren) {
  const userId = useSessionStore((state) => state.session?.userId);
  useEffect(() => subscribeToSessionEnd((endedId) => void removePersistedQueries(endedId)), []);

  return (
    <QueryProvider key={userId} userId={userId}>
      {children}
    </QueryProvider>
  );
}
