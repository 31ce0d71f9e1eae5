import { UnprocessableEntityException } from '@nestjs/common';
import { getAccountRows } from '../../accounts/users/users.queries.js';
import { getCity } from '../../cities/cities.js';
import type { Database } from '../../database/database.js';
import type { Coordinates } from '../professionals/bounding-box.js';
import type { OriginQuery } from './search.schema.js';

/** The coordinates in the query, else the centre of its city, else that of the profile's city. */
export function getSearchOrigin(
  database: Database,
  userId: string,
  { lat, lng, city }: OriginQuery,
): Coordinates {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (city !== undefined) return getCity(city);

  const { profile } = getAccountRows(database, userId);
  if (profile?.city) return getCity(profile.city);
  throw new UnprocessableEntityException('Expected lat and lng, city, or a profile city.', {
    errorCode: 'location_required',
  });
}
