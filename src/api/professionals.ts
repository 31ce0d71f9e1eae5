import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { MAX_PAGE_SIZE, requestApi } from './client';
import { usePagedQuery } from './pagedQuery';
import type { Schemas } from './types';

export type Professional = Schemas['Professional'];
export type NearbyProfessional = Schemas['NearbyProfessional'];
export type ProfessionalDetail = Schemas['ProfessionalDetail'];
export type Specialty = Schemas['Specialty'];
export type Slot = Schemas['Slot'];
export type Review = Schemas['Review'];

export type SearchOrigin = { lat: number; lng: number } | { city: string };

export interface SearchFilters {
  specialty?: Specialty;
  minRating?: number;
}

export const professionalKeys = {
  all: ['professionals'],
  search: (search: SearchOrigin & SearchFilters) => ['professionals', 'search', search],
  detail: (id: string) => ['professionals', id],
  slots: (id: string, date: string) => ['professionals', id, 'slots', date],
  reviews: (id: string) => ['professionals', id, 'reviews'],
} as const;

const REVIEW_PAGE_SIZE = 5;

/** The key can hold the device position, so the query is never persisted and dropped once unused. */
export function useProfessionalSearch(search: SearchOrigin & SearchFilters) {
  return usePagedQuery({
    queryKey: professionalKeys.search(search),
    fetchPage: (cursor, signal) => {
      const query = { ...search, cursor, limit: MAX_PAGE_SIZE };
      return requestApi((api) => api.GET('/professionals', { params: { query } }), { signal });
    },
    gcTime: 0,
  });
}

export function useProfessional(id: string) {
  return useQuery({
    queryKey: professionalKeys.detail(id),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/professionals/{id}', { params: { path: { id } } }), { signal }),
  });
}

/** Returns a function that reloads the professional's detail, slots and reviews. */
export function useRefreshProfessional(id: string) {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: professionalKeys.detail(id) });
}

export function createFreeSlotsQuery(id: string, date: string) {
  const params = { path: { id }, query: { date, limit: MAX_PAGE_SIZE } };
  return queryOptions({
    queryKey: professionalKeys.slots(id, date),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/professionals/{id}/slots', { params }), { signal }),
  });
}

export function usePublishedReviews(id: string) {
  return usePagedQuery({
    queryKey: professionalKeys.reviews(id),
    fetchPage: (cursor, signal) => {
      const params = { path: { id }, query: { cursor, limit: REVIEW_PAGE_SIZE } };
      return requestApi((api) => api.GET('/professionals/{id}/reviews', { params }), { signal });
    },
  });
}
