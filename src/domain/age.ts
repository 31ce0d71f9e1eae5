import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '@/api/types';

export type GuardianMode = Schemas['Guardian']['mode'];

// The server enforces these ages. The app needs them to choose a step before it sends a request.
export const MINIMUM_AGE = 13;
const ACKNOWLEDGEMENT_AGE = 16;
export const ADULT_AGE = 18;

/** São Paulo has had no daylight saving time since 2019. */
const SERVER_UTC_OFFSET_MS = -3 * 60 * 60 * 1000;

/** Today in São Paulo, as YYYY-MM-DD. */
export function getServerDate(): string {
  return new Date(Date.now() + SERVER_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Completed years on the server's date. `birthDate` is YYYY-MM-DD. */
export function getAge(birthDate: string): number {
  // Noon exists on every date; midnight does not where daylight saving time starts.
  return differenceInYears(parseISO(`${getServerDate()}T12`), parseISO(`${birthDate}T12`));
}

export function getGuardianMode(minorAge: number): GuardianMode {
  return minorAge >= ACKNOWLEDGEMENT_AGE ? 'acknowledgement' : 'supervision';
}
