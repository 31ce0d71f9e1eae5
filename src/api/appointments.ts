import { useQuery, useQueryClient } from '@tanstack/react-query';
import { requestApi } from './client';
import { ConnectionError } from './errors';
import { usePagedQuery } from './pagedQuery';
import { professionalKeys } from './professionals';
import type { Schemas } from './types';
import { useWrite, type WriteOptions } from './useWrite';

export type Appointment = Schemas['Appointment'];
export type PatientAppointment = Schemas['PatientAppointment'];
export type AppointmentStatus = Schemas['AppointmentStatus'];
export type AppointmentPeriod = 'upcoming' | 'past';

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
    queryKey: appointmentKeys.list(period),
    fetchPage: (cursor, signal) => {
      const query = { period, cursor };
      return requestApi((api) => api.GET('/appointments', { params: { query } }), { signal });
    },
    meta: { persist: 'optional' },
  });
}

/** The soonest pending or confirmed appointment. */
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

export function useChangeAppointmentStatus(id: string) {
  return useBookingWrite({
    request: (api, status: AppointmentStatus) =>
      api.PATCH('/appointments/{id}', { params: { path: { id } }, body: { status } }),
  });
}

export function useCreateReview() {
  return useBookingWrite({
    request: (api, body: Schemas['NewReview']) => api.POST('/reviews', { body }),
  });
}
