// The en-CA locale formats dates as YYYY-MM-DD.
const serverDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'America/Sao_Paulo' });

/** The date of `instant` in São Paulo, as YYYY-MM-DD. */
export function getServerDate(instant = new Date()): string {
  return serverDateFormat.format(instant);
}
