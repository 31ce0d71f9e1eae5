import { useQuery, useQueryClient } from '@tanstack/react-query';
import { accountKeys } from './account';
import type { AppointmentPeriod } from './appointments';
import { requestApi } from './client';
import { ConnectionError } from './errors';
import { usePagedQuery } from './pagedQuery';
import { SHARED_DATA_OPTIONS } from './professionals';
import type { Schemas } from './types';
import { usePendingVariables, useWrite, type WriteOptions } from './useWrite';

export type Family = Schemas['Family'];
export type Minor = Schemas['Minor'];
export type MinorAppointment = Schemas['MinorAppointment'];

export const familyKeys = {
  all: ['family'],
  overview: ['family', 'overview'],
  appointments: (minorId: string, period: AppointmentPeriod) => ['family', minorId, period],
  changes: (minorId: string) => ['family', minorId, 'changes'],
} as const;

export function useFamily() {
  return useQuery({
    ...SHARED_DATA_OPTIONS,
    queryKey: familyKeys.overview,
    queryFn: ({ signal }) => requestApi((api) => api.GET('/family'), { signal }),
    meta: { persist: 'optional' },
  });
}

export function useMinorAppointments(minorId: string, period: AppointmentPeriod) {
  return usePagedQuery({
    ...SHARED_DATA_OPTIONS,
    queryKey: familyKeys.appointments(minorId, period),
    fetchPage: (cursor, signal) => {
      const params = { path: { minorId }, query: { period, cursor } };
      return requestApi((api) => api.GET('/family/minors/{minorId}/appointments', { params }), {
        signal,
      });
    },
  });
}

/** These writes return no body. Each stays pending until the family is refetched, also on a rejection. */
function useFamilyWrite<Variables = void>(options: WriteOptions<unknown, Variables>) {
  const queryClient = useQueryClient();
  return useWrite({
    ...options,
    onSettled: async (error) => {
      if (error instanceof ConnectionError) return;
      await queryClient.invalidateQueries({ queryKey: familyKeys.all });
      void queryClient.invalidateQueries({ queryKey: accountKeys.all });
    },
  });
}

const toParams = (minorId: string) => ({ path: { minorId } });

export function useAnswerInvitation(minorId: string) {
  return useFamilyWrite({
    request: (api, isAccepted: boolean) =>
      api.POST('/family/invitations/{minorId}/answer', {
        params: toParams(minorId),
        body: { isAccepted },
      }),
  });
}

export function useDecideRequest(minorId: string, { id, startsAt }: MinorAppointment) {
  return useFamilyWrite({
    request: (api, decision: Omit<Schemas['Decision'], 'startsAt'>) =>
      api.POST('/family/minors/{minorId}/appointments/{id}/decision', {
        params: { path: { minorId, id } },
        body: { ...decision, startsAt },
      }),
  });
}

export function useUpdateMinor(minorId: string) {
  return useFamilyWrite({
    mutationKey: familyKeys.changes(minorId),
    request: (api, body: Schemas['MinorChanges']) =>
      api.PATCH('/family/minors/{minorId}', { params: toParams(minorId), body }),
    isIdempotent: true,
  });
}

/** The minor's controls, with the changes that are still being saved. */
export function useOptimisticControls({ id, controls }: Minor): Minor['controls'] {
  const changes = usePendingVariables<Schemas['MinorChanges']>(familyKeys.changes(id));
  return Object.assign({}, controls, ...changes);
}

export function useMarkMinorEventsSeen(minorId: string) {
  return useFamilyWrite({
    request: (api, ids: string[]) =>
      api.POST('/family/minors/{minorId}/seen-events', {
        params: toParams(minorId),
        body: { ids },
      }),
    isIdempotent: true,
    isTransient: true,
  });
}

/** Returns a function that notifies the minor and then downloads the records. */
export function useFetchMinorExport(minorId: string) {
  const params = toParams(minorId);
  const announceExport = useFamilyWrite({
    request: (api) => api.POST('/family/minors/{minorId}/export', { params }),
    isIdempotent: true,
  });
  return async () => {
    await announceExport.mutateAsync();
    return requestApi((api) => api.GET('/family/minors/{minorId}/export', { params }));
  };
}

export function useRemoveLink(minorId: string) {
  return useFamilyWrite({
    request: (api) => api.DELETE('/family/minors/{minorId}/link', { params: toParams(minorId) }),
  });
}

export function useDeleteMinorAccount(minorId: string) {
  return useFamilyWrite({
    request: (api) => api.DELETE('/family/minors/{minorId}/account', { params: toParams(minorId) }),
  });
}
