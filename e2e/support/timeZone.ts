/**
 * The zone in which the current hour is 12. A test that checks steps runs in it, so that the period
 * (at 04:00 and 17:00) and the date cannot change during the test.
 */
export function getMiddayTimeZone(): string {
  // The sign in an Etc/GMT name is the opposite of the UTC offset's.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
