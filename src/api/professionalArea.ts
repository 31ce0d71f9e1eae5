import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getWeekStart } from '@/domain/agenda';
import { addDaysToDate } from '@/domain/dates';
import { appointmentKeys, useBookingWrite } from './appointments';
import { requestApi, requestWithoutKey } from './client';
import { hasErrorCode } from './errors';
import { usePagedQuery } from './pagedQuery';
import { SHARED_DATA_OPTIONS } from './professionals';
import type { Schemas } from './types';

export type OwnProfessional = Schemas['OwnListing'];
export type ProfessionalAppointment = Schemas['Visit'];
export type PendingReview = Schemas['PendingReview'];
export type SharedAnalysis = Schemas['SharedAnalysis'];
export type SlotPattern = Schemas['SlotPattern'];

/** Local dates, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

// These queries hold patients' data, so none of them is persisted on the device.
const ROOT_KEY = [...appointmentKeys.all, 'professionalArea'];

/** @public */
export const professionalAreaKeys = {
  all: ROOT_KEY,
  week: (weekStart: string) => [...ROOT_KEY, 'week', weekStart],
  summary: (range: DateRange) => [...ROOT_KEY, 'summary', range],
  openAppointments: [...ROOT_KEY, 'openAppointments'],
  pendingReviews: [...ROOT_KEY, 'pendingReviews'],
  appointment: (id: string) => [...ROOT_KEY, 'appointment', id],
  sharedAnalysis: (appointmentId: string) => [...ROOT_KEY, 'analysis', appointmentId],
  patternPreview: (pattern: SlotPattern) => ['slotPatternPreview', pattern],
} as const;

/** An agenda stays open during a working day. */
const LIVE_OPTIONS = { ...SHARED_DATA_OPTIONS, refetchInterval: 60_000 };

/** Has no `data` once the operator has retired the professional. */
export function useOwnProfessional() {
  const { data, error, refetch } = useQuery({
    ...LIVE_OPTIONS,
    queryKey: professionalAreaKeys.all,
    queryFn: ({ signal }) => requestApi((api) => api.GET('/me/listing'), { signal }),
  });
  return { data: hasErrorCode(error, 'listing_required') ? undefined : data, error, refetch };
}

export function useRefreshProfessionalArea() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: professionalAreaKeys.all });
}

function createWeekQuery(weekStart: string) {
  const params = { query: { date: weekStart, dayCount: 7 } };
  return queryOptions({
    queryKey: professionalAreaKeys.week(weekStart),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/me/listing/agenda', { params }), { signal }),
  });
}

/** The agenda from Monday to Sunday around `date`. Also loads the following week. */
export function useAgendaWeek(date: string) {
  const queryClient = useQueryClient();
  const weekStart = getWeekStart(date);
  useEffect(() => {
    void queryClient.prefetchQuery(createWeekQuery(addDaysToDate(weekStart, 7)));
  }, [queryClient, weekStart]);
  return useQuery({ ...createWeekQuery(weekStart), ...LIVE_OPTIONS });
}

export function useAgendaSummary(range: DateRange) {
  const params = { query: range };
  return useQuery({
    queryKey: professionalAreaKeys.summary(range),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/me/listing/agenda/summary', { params }), { signal }),
    gcTime: 0,
  });
}

/** The appointments to confirm, decline or complete. */
export function useOpenAppointments() {
  return usePagedQuery({
    ...SHARED_DATA_OPTIONS,
    queryKey: professionalAreaKeys.openAppointments,
    fetchPage: (cursor, signal) => {
      const params = { query: { cursor } };
      return requestApi((api) => api.GET('/me/listing/pending-visits', { params }), { signal });
    },
  });
}

export function usePendingReviews() {
  return usePagedQuery({
    ...SHARED_DATA_OPTIONS,
    queryKey: professionalAreaKeys.pendingReviews,
    fetchPage: (cursor, signal) => {
      const params = { query: { cursor } };
      return requestApi((api) => api.GET('/me/listing/pending-reviews', { params }), { signal });
    },
  });
}

/** Fails with `not_found` once the appointment is declined or cancelled. */
export function useProfessionalAppointment(id: string) {
  const params = { path: { id } };
  return useQuery({
    ...LIVE_OPTIONS,
    queryKey: professionalAreaKeys.appointment(id),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/me/listing/visits/{id}', { params }), { signal }),
    gcTime: 0,
  });
}

/** Removed from the cache once unused, because the patient can revoke the access at any time. */
export function useSharedAnalysis(id: string) {
  const params = { path: { id } };
  return useQuery({
    ...LIVE_OPTIONS,
    queryKey: professionalAreaKeys.sharedAnalysis(id),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/me/listing/visits/{id}/analysis', { params }), { signal }),
    gcTime: 0,
  });
}

export function useSlotPatternPreview(body: SlotPattern) {
  return useQuery({
    queryKey: professionalAreaKeys.patternPreview(body),
    queryFn: ({ signal }) =>
      requestWithoutKey((api) => api.POST('/me/listing/slot-patterns/preview', { body }), {
        signal,
      }),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useAddSlot() {
  return useBookingWrite({
    request: (api, body: Schemas['NewSlot']) => api.POST('/me/listing/slots', { body }),
  });
}

export function useAddSlotPattern() {
  return useBookingWrite({
    request: (api, body: SlotPattern) => api.POST('/me/listing/slot-patterns', { body }),
  });
}

export function useRemoveFreeSlots() {
  return useBookingWrite({
    request: (api, body: Schemas['SlotRemoval']) => api.POST('/me/listing/slot-removals', { body }),
  });
}

export function useBlockDays() {
  return useBookingWrite({
    request: (api, body: Schemas['NewBlock']) => api.POST('/me/listing/blocked-days', { body }),
  });
}

export function useUnblockDays() {
  return useBookingWrite({
    request: (api, query: DateRange) =>
      api.DELETE('/me/listing/blocked-days', { params: { query } }),
    isIdempotent: true,
  });
}

export function useChangePracticeDetails() {
  return useBookingWrite({
    request: (api, body: Schemas['PracticeChanges']) => api.PATCH('/me/listing', { body }),
    isIdempotent: true,
  });
}

export function useDecideReview(id: string) {
  return useBookingWrite({
    request: (api, doctorVerified: boolean) =>
      api.PATCH('/reviews/{id}', { params: { path: { id } }, body: { doctorVerified } }),
  });
}
