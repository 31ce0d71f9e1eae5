import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { accountQuery } from './account';
import { requestApi, type Schemas } from './client';

export function useGuardianCodeStatus() {
  return useQuery({
    queryKey: [...accountQuery.queryKey, 'guardianCode'],
    queryFn: ({ signal }) => requestApi((api) => api.GET('/guardian/code'), { signal }),
  });
}

/** Also refreshes after a failure, which can close the open code or still save the guardian. */
function useGuardianMutation<Input>(mutationFn: (input: Input) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: accountQuery.queryKey }),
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
