import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useBookingMutation } from './bookingMutation';
import { requestApi, type Schemas } from './client';
import { usePagedQuery } from './pagedQuery';

export type OwnListing = Schemas['OwnListing'];
export type Visit = Schemas['Visit'];
export type PendingReview = Schemas['PendingReview'];

// These queries hold patients' data, so none of them is persisted on the device.
const LISTING_KEY = ['appointments', 'listing'];

export function useOwnListing() {
  return useQuery({
    queryKey: LISTING_KEY,
    queryFn: ({ signal }) => requestApi((api) => api.GET('/me/listing'), { signal }),
  });
}

export function useRefreshListing() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: LISTING_KEY });
}

export function useAgenda(date: string) {
  const params = { query: { date } };
  return useQuery({
    queryKey: [...LISTING_KEY, 'agenda', date],
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/me/listing/agenda', { params }), { signal }),
  });
}

export function usePendingVisits() {
  return usePagedQuery({
    queryKey: [...LISTING_KEY, 'pending-visits'],
    fetchPage: (cursor, signal) => {
      const params = { query: { cursor } };
      return requestApi((api) => api.GET('/me/listing/pending-visits', { params }), { signal });
    },
  });
}

export function usePendingReviews() {
  return usePagedQuery({
    queryKey: [...LISTING_KEY, 'pending-reviews'],
    fetchPage: (cursor, signal) => {
      const params = { query: { cursor } };
      return requestApi((api) => api.GET('/me/listing/pending-reviews', { params }), { signal });
    },
  });
}

/** Dropped from memory once unused, because the patient can end the access at any time. */
export function useSharedAnalysis(id: string) {
  const params = { path: { id } };
  return useQuery({
    queryKey: [...LISTING_KEY, 'analysis', id],
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/me/listing/visits/{id}/analysis', { params }), { signal }),
    gcTime: 0,
  });
}

async function addSlots(body: Schemas['NewSlot'] | Schemas['SlotPattern']) {
  if ('weekdays' in body)
    return requestApi((api) => api.POST('/me/listing/slot-patterns', { body }));
  await requestApi((api) => api.POST('/me/listing/slots', { body }));
  return { createdCount: 1, skippedCount: 0 };
}

/** Adds one slot or a weekly pattern. */
export function useAddSlots() {
  return useBookingMutation(addSlots);
}

export function useRemoveSlot() {
  return useBookingMutation((id: string) =>
    requestApi((api) => api.DELETE('/me/listing/slots/{id}', { params: { path: { id } } })),
  );
}

export function useDecideReview(id: string) {
  return useBookingMutation((doctorVerified: boolean) =>
    requestApi((api) =>
      api.PATCH('/reviews/{id}', { params: { path: { id } }, body: { doctorVerified } }),
    ),
  );
}
