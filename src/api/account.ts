import { queryOptions, useQuery } from '@tanstack/react-query';
import { requestApi, type Schemas } from './client';

export type Account = Schemas['Account'];

export const accountQuery = queryOptions({
  queryKey: ['account'],
  queryFn: ({ signal }) => requestApi((api) => api.GET('/me'), { signal }),
  meta: { persist: 'essential' },
});

export function useAccount() {
  return useQuery(accountQuery);
}
