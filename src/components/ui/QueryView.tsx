import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows the data whenever there is any, even after a failed refresh; else the error or skeleton. */
export function QueryView<Data>({ query, skeleton, isCompact, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return <ErrorState error={query.error} isCompact={isCompact} onRetry={() => query.refetch()} />;
  }
  return skeleton;
}
