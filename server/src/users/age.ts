export const MINIMUM_AGE = 13;
export const ADULT_AGE = 18;

// The en-CA locale formats dates as YYYY-MM-DD.
const serverDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'America/Sao_Paulo' });

/** The date of `instant` in São Paulo, as YYYY-MM-DD. */
export function getServerDate(instant = new Date()): string {
  return serverDateFormat.format(instant);
}

/**
 * Completed years between two YYYY-MM-DD dates. Comparing month and day as text makes a
 * 29 February birthday count on 1 March.
 */
export function getAge(birthDate: string, today = getServerDate()): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}
