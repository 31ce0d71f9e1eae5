import { useQuery } from '@tanstack/react-query';
import { useBookingMutation } from './bookingMutation';
import { requestApi, type Schemas } from './client';
import { usePagedQuery } from './pagedQuery';

export type Appointment = Schemas['Appointment'];
export type PatientAppointment = Schemas['PatientAppointment'];
export type AppointmentStatus = Schemas['AppointmentStatus'];
export type AppointmentPeriod = 'upcoming' | 'past';

export function useAppointments(period: AppointmentPeriod) {
  return usePagedQuery({
    queryKey: ['appointments', period],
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
    queryKey: ['appointments', 'latest'],
    queryFn: ({ signal }) => requestApi((api) => api.GET('/appointments', { params }), { signal }),
  }).data?.items[0]?.patientName;
}

export function useBookAppointment() {
  return useBookingMutation((body: Schemas['NewAppointment']) =>
    requestApi((api) => api.POST('/appointments', { body })),
  );
}

export function useChangeAppointmentStatus(id: string) {
  return useBookingMutation((status: AppointmentStatus) =>
    requestApi((api) =>
      api.PATCH('/appointments/{id}', { params: { path: { id } }, body: { status } }),
    ),
  );
}

export function useCreateReview() {
  return useBookingMutation((body: Schemas['NewReview']) =>
    requestApi((api) => api.POST('/reviews', { body })),
  );
}
