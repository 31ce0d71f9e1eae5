import {
  type MutationKey,
  type MutationObserverResult,
  notifyManager,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { type WriteCall, WriteController, type WriteOptions } from './writeController';

export type { WriteOptions };

type WriteActions = 'mutate' | 'mutateAsync' | 'reset' | 'cancel';
type OmitActions<Result> = Result extends unknown ? Omit<Result, WriteActions> : never;

export type Write<Data, Variables> = OmitActions<MutationObserverResult<Data, Error, Variables>> &
  Pick<WriteController<Data, Variables>, WriteActions>;

/**
 * `useMutation` for an API write. A call is applied at most once, and a second tap joins it. While
 * its outcome is unknown, its error is `UnconfirmedWriteError`; it can still succeed later, with the
 * same callbacks. docs/offline.md has the rules.
 */
export function useWrite<Data, Variables = void>(
  options: WriteOptions<Data, Variables>,
): Write<Data, Variables> {
  const queryClient = useQueryClient();
  const [controller] = useState(() => new WriteController(queryClient, options));
  useEffect(() => controller.setOptions(options), [controller, options]);

  const { observer, mutate, mutateAsync, reset, cancel } = controller;
  const subscribe = useCallback(
    (listener: () => void) => observer.subscribe(notifyManager.batchCalls(listener)),
    [observer],
  );
  const result = useSyncExternalStore(subscribe, () => observer.getCurrentResult());
  const variables = result.variables?.variables;
  return { ...result, variables, mutate, mutateAsync, reset, cancel } as Write<Data, Variables>;
}

/** The variables of the pending writes with `mutationKey`, oldest first, for an optimistic view. */
export function usePendingVariables<Variables>(mutationKey: MutationKey): Variables[] {
  return useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => (state.variables as WriteCall<unknown, Variables>).variables,
  });
}
