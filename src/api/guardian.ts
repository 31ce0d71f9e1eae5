import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { accountKeys } from './account';
import { requestApi } from './client';
import type { Schemas } from './types';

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
function useGuardianMutation<Input>(mutationFn: (input: Input) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: accountKeys.all }),
  });
}

/** Under supervision it also sends the guardian a new code. */
export function useSetGuardian() {
  return useGuardianMutation((body: Schemas['GuardianRequest']) =>
    requestApi((api) => api.PUT('/guardian', { body })),
  );
}

export function useConfirmGuardian() {
  return useGuardianMutation((code: string) =>
    requestApi((api) => api.POST('/guardian/confirm', { body: { code } })),
  );
}
