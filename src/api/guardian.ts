import { useQuery, useQueryClient } from '@tanstack/react-query';
import { accountKeys, useAccountWrite } from './account';
import { requestApi } from './client';
import { supervisionKeys } from './supervision';
import type { Schemas } from './types';
import { useWrite, type WriteOptions } from './useWrite';

/** @public */
export const guardianKeys = {
  code: [...accountKeys.all, 'guardianCode'],
} as const;

export function useGuardianCodeStatus() {
  return useQuery({
    queryKey: guardianKeys.code,
    queryFn: ({ signal }) => requestApi((api) => api.GET('/guardian/code'), { signal }),
  });
}

/** Also refreshes after a failure, which can close the open code or still save the guardian. */
function useGuardianWrite<Variables>(options: WriteOptions<Schemas['Account'], Variables>) {
  const queryClient = useQueryClient();
  return useWrite({
    ...options,
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: supervisionKeys.all });
      return queryClient.invalidateQueries({ queryKey: accountKeys.all });
    },
  });
}

/** Under supervision it also sends the guardian a new code. */
export function useSetGuardian() {
  return useGuardianWrite({
    request: (api, body: Schemas['GuardianRequest']) => api.PUT('/guardian', { body }),
    isIdempotent: true,
  });
}

export function useConfirmGuardian() {
  return useGuardianWrite({
    request: (api, code: string) => api.POST('/guardian/confirm', { body: { code } }),
  });
}

/** Also resends the codes. */
export function useRequestGuardianChange() {
  return useWrite({
    request: (api, phone: string) => api.POST('/guardian/change', { body: { phone } }),
  });
}

export function useConfirmGuardianChange() {
  return useAccountWrite(
    {
      request: (api, body: Schemas['GuardianChangeConfirmation']) =>
        api.POST('/guardian/change/confirm', { body }),
      isIdempotent: false,
    },
    [supervisionKeys.all],
  );
}
