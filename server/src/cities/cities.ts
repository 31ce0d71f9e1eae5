import { UnprocessableEntityException } from '@nestjs/common';
import { z } from 'zod';
import { createPage, decodeCursor, type Page } from '../http/pagination.js';
import type { City, CityQuery } from './cities.schema.js';
import { CITIES_BY_SEARCH_KEY, INDEXED_CITIES, type IndexedCity } from './city-index.js';
import { toSearchKey } from './search-key.js';

const UF_SUFFIX_LENGTH = ' pe'.length;

/** Finds a city by "Name, UF" or by an alias, ignoring case, accents and punctuation. */
export function findCity(name: string): City | undefined {
  return CITIES_BY_SEARCH_KEY.get(toSearchKey(name));
}

/** Like `findCity`, but rejects an unknown `name` with 422 `unknown_city`. */
export function getCity(name: string): City {
  const city = findCity(name);
  if (city) return city;
  throw new UnprocessableEntityException('city: expected "Name, UF" of a Brazilian city.', {
    errorCode: 'unknown_city',
  });
}

/**
 * Ranks exact names first, then capitals, then names that start with the query, then the rest.
 * The sort is stable, so cities of one rank stay in descending order of population.
 */
function findMatches(queryKey: string): IndexedCity[] {
  if (queryKey === '') return INDEXED_CITIES.filter(({ isCapital }) => isCapital);

  const isExact = ({ searchKey }: IndexedCity) =>
    searchKey === queryKey || searchKey.slice(0, -UF_SUFFIX_LENGTH) === queryKey;
  const isPrefix = ({ searchKey }: IndexedCity) => searchKey.startsWith(queryKey);
  const laterWord = ` ${queryKey}`;

  const nameMatches = INDEXED_CITIES.filter(
    (entry) => isPrefix(entry) || entry.searchKey.includes(laterWord),
  ).sort(
    (left, right) =>
      Number(isExact(right)) - Number(isExact(left)) ||
      Number(right.isCapital) - Number(left.isCapital) ||
      Number(isPrefix(right)) - Number(isPrefix(left)),
  );
  const aliasMatches = INDEXED_CITIES.filter(({ aliasKeys }) =>
    aliasKeys.some((aliasKey) => aliasKey.startsWith(queryKey)),
  );
  return [...new Set([...nameMatches, ...aliasMatches])];
}

/** Matches `query` from the start of any word. An empty `query` lists the state capitals. */
export function searchCities({ query, cursor, limit }: CityQuery): Page<City> {
  const [offset] = decodeCursor(cursor, z.tuple([z.int().min(0)])) ?? [0];
  const matches = findMatches(toSearchKey(query)).slice(offset, offset + limit + 1);
  return createPage(
    matches.map(({ city }) => city),
    limit,
    () => [offset + limit],
  );
}
