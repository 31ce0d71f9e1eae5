import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useState } from 'react';
import { useSessionStore } from '@/store/session';
import { createQueryClient } from './queryClient';
import { createPersistOptions } from './queryPersister';

function QueryProvider({ userId, children }: PropsWithChildren<{ userId: string | undefined }>) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId));
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // Writes are throttled, so even a recent cache may lack the last change before the app closed.
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

/** Gives each account its own query cache, in memory and on the device, until its session ends. */
export function AccountQueryProvider({ children }: PropsWithChildren) {
  const userId = useSessionStore((state) => state.session?.userId);
  return (
    <QueryProvider key={userId} userId={userId}>
      {children}
    </QueryProvider>
  );
}
