import { z } from 'zod';
import { CLIMATES } from '../common/profile-options.js';
import cityRecords from './cities.json' with { type: 'json' };
import type { City } from './cities.schema.js';
import { toSearchKey } from './search-key.js';

/** A row of cities.json, which `tools/cities/generate-cities.ts` writes. */
const cityRecordSchema = z.tuple([
  z.string().describe('"Name, UF"'),
  z.number().describe('lat'),
  z.number().describe('lng'),
  z.enum(CLIMATES),
  z.string().describe('timeZone'),
  z.int().describe('population; 0 for a district or village'),
  z.boolean().describe('isCapital'),
  z.array(z.string()).describe('aliases: former names and central neighbourhoods'),
]);

export type CityRecord = z.infer<typeof cityRecordSchema>;

export interface IndexedCity {
  city: City;
  population: number;
  isCapital: boolean;
  searchKey: string;
  aliasKeys: string[];
}

function toIndexedCity(record: CityRecord): IndexedCity {
  const [name, lat, lng, climate, timeZone, population, isCapital, aliases] = record;
  return {
    city: { name, lat, lng, climate, timeZone },
    population,
    isCapital,
    searchKey: toSearchKey(name),
    aliasKeys: aliases.map(toSearchKey),
  };
}

/** By descending population. */
export const INDEXED_CITIES: readonly IndexedCity[] = z
  .array(cityRecordSchema)
  .parse(cityRecords)
  .map(toIndexedCity)
  .sort((left, right) => right.population - left.population);

export const CITIES_BY_SEARCH_KEY: ReadonlyMap<string, City> = new Map(
  INDEXED_CITIES.flatMap(({ city, searchKey, aliasKeys }) =>
    [searchKey, ...aliasKeys].map((key) => [key, city]),
  ),
);
