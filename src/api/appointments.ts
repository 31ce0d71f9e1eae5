import { useQuery, useQueryClient } from '@tanstack/react-query';
import { requestApi } from './client';
import { ConnectionError } from './errors';
import { usePagedQuery } from './pagedQuery';
import { professionalKeys, SHARED_DATA_OPTIONS } from './professionals';
import type { Schemas } from './types';
import { useWrite, type WriteOptions } from './useWrite';

export type Appointment = Schemas['Appointment'];
export type PatientAppointment = Schemas['PatientAppointment'];
export type AppointmentStatus = Schemas['AppointmentStatus'];
export type Sharing = Pick<Appointment, 'shareAnalysis' | 'shareContext'>;
export type AppointmentPeriod = 'upcoming' | 'past';

export function isOpenStatus(status: AppointmentStatus): boolean {
  return status === 'awaiting_guardian' || status === 'pending' || status === 'confirmed';
}

/** What the patient chose to share, even if part of it still awaits a guardian. */
export function getChosenSharing(appointment: Appointment): Sharing {
  const { approvalRequest } = appointment;
  const { shareAnalysis, shareContext } = approvalRequest?.shareAnalysis
    ? approvalRequest
    : appointment;
  return { shareAnalysis, shareContext };
}

export const appointmentKeys = {
  all: ['appointments'],
  list: (period: AppointmentPeriod) => ['appointments', period],
  latest: ['appointments', 'latest'],
} as const;

/**
 * A write of slots, appointments or reviews. An `ApiError` invalidates them too, because it
 * usually means that the other party acted first. It stays pending until appointments are refetched.
 */
export function useBookingWrite<Data, Variables>(options: WriteOptions<Data, Variables>) {
  const queryClient = useQueryClient();
  return useWrite({
    ...options,
    onSettled: async (error) => {
      if (error instanceof ConnectionError) return;
      void queryClient.invalidateQueries({ queryKey: professionalKeys.all });
      await queryClient.invalidateQueries({ queryKey: appointmentKeys.all });
    },
  });
}

export function useAppointments(period: AppointmentPeriod) {
  return usePagedQuery({
    ...SHARED_DATA_OPTIONS,
    queryKey: appointmentKeys.list(period),
    fetchPage: (cursor, signal) => {
      const query = { period, cursor };
      return requestApi((api) => api.GET('/appointments', { params: { query } }), { signal });
    },
    meta: { persist: 'optional' },
  });
}

/** The soonest open appointment. */
export function useNextAppointment(): PatientAppointment | undefined {
  return useAppointments('upcoming').data?.[0];
}

/** The name given in an earlier booking, since accounts have none. */
export function usePreviousPatientName(): string | undefined {
  const params = { query: { limit: 1 } };
  return useQuery({
    queryKey: appointmentKeys.latest,
    queryFn: ({ signal }) => requestApi((api) => api.GET('/appointments', { params }), { signal }),
  }).data?.items[0]?.patientName;
}

export function useBookAppointment() {
  return useBookingWrite({
    request: (api, body: Schemas['NewAppointment']) => api.POST('/appointments', { body }),
  });
}

/** The server rejects the change if the appointment no longer has this `startsAt`. */
export function useChangeAppointmentStatus({ id, startsAt }: Appointment) {
  return useBookingWrite({
    request: (api, status: AppointmentStatus) =>
      api.PATCH('/appointments/{id}', { params: { path: { id } }, body: { status, startsAt } }),
  });
}

export function useRescheduleAppointment() {
  return useBookingWrite({
    request: (api, { id, slotId }: { id: string; slotId: string }) =>
      api.PUT('/appointments/{id}/slot', { params: { path: { id } }, body: { slotId } }),
  });
}

export function useChangeAppointmentDetails() {
  return useBookingWrite({
    request: (api, { id, ...body }: Schemas['AppointmentChanges'] & { id: string }) =>
      api.PATCH('/appointments/{id}/details', { params: { path: { id } }, body }),
    isIdempotent: true,
  });
}

export function fetchCalendarFile(id: string) {
  const params = { path: { id } };
  return requestApi((api) => api.GET('/appointments/{id}/calendar-file', { params }));
}

export function useCreateReview() {
  return useBookingWrite({
    request: (api, body: Schemas['NewReview']) => api.POST('/reviews', { body }),
  });
}
