import { getServerDate } from '../../common/dates/server-date.js';

export const MINIMUM_AGE = 13;
export const ADULT_AGE = 18;

/**
 * Completed years between two YYYY-MM-DD dates. Comparing month and day as text makes a
 * 29 February birthday count on 1 March.
 */
export function getAge(birthDate: string, today = getServerDate()): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}

/** Everyone born on or before the result is `age` or older. It is for text comparison only. */
export function getLatestBirthDate(age: number, today = getServerDate()): string {
  return `${Number(today.slice(0, 4)) - age}${today.slice(4)}`;
}
