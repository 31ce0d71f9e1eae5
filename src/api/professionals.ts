import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { MAX_PAGE_SIZE, requestApi } from './client';
import { hasErrorCode } from './errors';
import { usePagedQuery } from './pagedQuery';
import type { Schemas } from './types';

export type Professional = Schemas['Professional'];
export type NearbyProfessional = Schemas['NearbyProfessional'];
export type ProfessionalDetail = Schemas['ProfessionalDetail'];
export type Specialty = Schemas['Specialty'];
export type Slot = Schemas['Slot'];
export type Review = Schemas['Review'];

export type SearchOrigin = { lat: number; lng: number } | { city: string };
export type SearchArea = Record<'south' | 'north' | 'west' | 'east', number>;

export interface SearchFilters {
  specialty?: Specialty;
  minRating?: number;
  healthPlan?: string;
}

type Search = SearchOrigin & SearchFilters;

export const professionalKeys = {
  all: ['professionals'],
  search: (search: Search, area?: SearchArea) => ['professionals', 'search', search, area],
  healthPlans: (origin: SearchOrigin) => ['healthPlans', origin],
  detail: (id: string) => ['professionals', id],
  slots: (id: string, date: string) => ['professionals', id, 'slots', date],
  reviews: (id: string) => ['professionals', id, 'reviews'],
} as const;

/** Another person changes slots and appointments, so each screen that shows them refetches them. */
export const SHARED_DATA_OPTIONS = { staleTime: 1000 };

const REVIEW_PAGE_SIZE = 5;

/** The key can hold the device position, so the query is never persisted and dropped once unused. */
export function useProfessionalSearch(search: Search, area: SearchArea | undefined) {
  return usePagedQuery({
    ...SHARED_DATA_OPTIONS,
    queryKey: professionalKeys.search(search, area),
    fetchPage: (cursor, signal) => {
      const query = { ...search, ...area, cursor, limit: MAX_PAGE_SIZE };
      return requestApi((api) => api.GET('/professionals', { params: { query } }), { signal });
    },
    // The map stays mounted while a new area loads.
    isContinuationOf: ([, , previousSearch]) =>
      area !== undefined && dequal(previousSearch, search),
    gcTime: 0,
  });
}

/** The well-known plans and those accepted near `origin`, the most accepted first. */
export function useHealthPlans(origin: SearchOrigin) {
  const params = { query: origin };
  return useQuery({
    queryKey: professionalKeys.healthPlans(origin),
    queryFn: ({ signal }) => requestApi((api) => api.GET('/health-plans', { params }), { signal }),
    gcTime: 0,
  });
}

/** `isRetired` comes without `data`, because the cached detail offers slots that no longer exist. */
export function useProfessional(id: string) {
  const { data, error, refetch } = useQuery({
    ...SHARED_DATA_OPTIONS,
    queryKey: professionalKeys.detail(id),
    queryFn: ({ signal }) =>
      requestApi((api) => api.GET('/professionals/{id}', { params: { path: { id } } }), { signal }),
  });
  const isRetired = hasErrorCode(error, 'not_found');
  return { data: isRetired ? undefined : data, error, refetch, isRetired };
}

/** Returns a function that reloads the professional's detail, slots and reviews. */
export function useRefreshProfessional(id: string) {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: professionalKeys.detail(id) });
}

export function createFreeSlotsQuery(id: string, date: string) {
  const params = { path: { id }, query: { date, limit: MAX_PAGE_SIZE } };
  return queryOptions({
    ...SHARED_DATA_OPTIONS,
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
