import { UnprocessableEntityException } from '@nestjs/common';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { z } from 'zod';
import { createPage, decodeCursor, type Page } from '../http/pagination.js';
import type { City, CityQuery } from './cities.schema.js';
import { getCityIndex, type IndexedCity, toSearchKey } from './city-index.js';
import { getClimate } from './climate.js';

const UF_SUFFIX_LENGTH = ' pe'.length;

function toCity({ name, lat, lng }: IndexedCity): City {
  return { name, lat, lng, climate: getClimate(lat, lng), timeZone: lookUpTimeZone(lat, lng) };
}

/** Finds a city by "Name, UF", ignoring case, accents and punctuation. */
export function findCity(name: string): City | undefined {
  const city = getCityIndex().get(toSearchKey(name));
  return city && toCity(city);
}

/** Like `findCity`, but answers a request that names an unknown city with 422 `unknown_city`. */
export function getCity(name: string): City {
  const city = findCity(name);
  if (city) return city;
  throw new UnprocessableEntityException('city: expected "Name, UF" of a Brazilian city.', {
    errorCode: 'unknown_city',
  });
}

/** Ranks exact names first, then capitals, then names that start with the query, then the rest. */
function findMatches(queryKey: string): IndexedCity[] {
  const isExact = ({ searchKey }: IndexedCity) =>
    searchKey === queryKey || searchKey.slice(0, -UF_SUFFIX_LENGTH) === queryKey;
  const isPrefix = ({ searchKey }: IndexedCity) => searchKey.startsWith(queryKey);
  const isMatch = (city: IndexedCity) =>
    queryKey === '' ? city.isCapital : isPrefix(city) || city.searchKey.includes(` ${queryKey}`);

  return [...getCityIndex().values()]
    .filter(isMatch)
    .sort(
      (left, right) =>
        Number(isExact(right)) - Number(isExact(left)) ||
        Number(right.isCapital) - Number(left.isCapital) ||
        Number(isPrefix(right)) - Number(isPrefix(left)) ||
        (left.searchKey < right.searchKey ? -1 : 1),
    );
}

/** Matches `query` from the start of any word. An empty `query` lists the state capitals. */
export function searchCities({ query, cursor, limit }: CityQuery): Page<City> {
  const [offset] = decodeCursor(cursor, z.tuple([z.int().min(0)])) ?? [0];
  const matches = findMatches(toSearchKey(query)).slice(offset, offset + limit + 1);
  return createPage(matches.map(toCity), limit, () => [offset + limit]);
}
