import { useQuery, useQueryClient } from '@tanstack/react-query';
import { appointmentKeys, useBookingWrite } from './appointments';
import { type ApiClient, type ApiResult, requestApi } from './client';
import { usePagedQuery } from './pagedQuery';
import type { Schemas } from './types';

export type OwnProfessional = Schemas['OwnListing'];
export type ProfessionalAppointment = Schemas['Visit'];
export type PendingReview = Schemas['PendingReview'];

// These queries hold patients' data, so none of them is persisted on the device.
const ROOT_KEY = [...appointmentKeys.all, 'professionalArea'];

/** @public */
export const professionalAreaKeys = {
  all: ROOT_KEY,
  agenda: (date: string) => [...ROOT_KEY, 'agenda', date],
  openAppointments: [...ROOT_KEY, 'openAppointments'],
  pendingReviews: [...ROOT_KEY, 'pendingReviews'],
  sharedAnalysis: (appointmentId: string) => [...ROOT_KEY, 'analysis', appointmentId],
} as const;

export function useOwnProfessional() {
  return useQuery({
    queryKey: professionalAreaKeys.all,
    queryFn: ({ signal }) => requestApi((api) => api.GET('/me/listing'), { signal }),
  });
}

export function useRefreshProfessionalArea() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: professionalAreaKeys.all });
}

export function useAgenda(date: string) {
  const params = { query: { date } };
  return useQuery({
    queryKey: professionalAreaKeys.agenda(date),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/me/listing/agenda', { params }), { signal }),
  });
}

/** The appointments to confirm, decline or complete. */
export function useOpenAppointments() {
  return usePagedQuery({
    queryKey: professionalAreaKeys.openAppointments,
    fetchPage: (cursor, signal) => {
      const params = { query: { cursor } };
      return requestApi((api) => api.GET('/me/listing/pending-visits', { params }), { signal });
    },
  });
}

export function usePendingReviews() {
  return usePagedQuery({
    queryKey: professionalAreaKeys.pendingReviews,
    fetchPage: (cursor, signal) => {
      const params = { query: { cursor } };
      return requestApi((api) => api.GET('/me/listing/pending-reviews', { params }), { signal });
    },
  });
}

/** Removed from the cache once unused, because the patient can revoke the access at any time. */
export function useSharedAnalysis(id: string) {
  const params = { path: { id } };
  return useQuery({
    queryKey: professionalAreaKeys.sharedAnalysis(id),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/me/listing/visits/{id}/analysis', { params }), { signal }),
    gcTime: 0,
  });
}

function addSlots(
  api: ApiClient,
  body: Schemas['NewSlot'] | Schemas['SlotPattern'],
): Promise<ApiResult<Schemas['Slot'] | Schemas['SlotPatternResult']>> {
  return 'weekdays' in body
    ? api.POST('/me/listing/slot-patterns', { body })
    : api.POST('/me/listing/slots', { body });
}

/** Adds one slot or a weekly pattern. */
export function useAddSlots() {
  return useBookingWrite({ request: addSlots });
}

export function useRemoveSlot() {
  return useBookingWrite({
    request: (api, id: string) =>
      api.DELETE('/me/listing/slots/{id}', { params: { path: { id } } }),
    isIdempotent: true,
  });
}

export function useDecideReview(id: string) {
  return useBookingWrite({
    request: (api, isVerified: boolean) =>
      api.PATCH('/reviews/{id}', {
        params: { path: { id } },
        body: { doctorVerified: isVerified },
      }),
  });
}
