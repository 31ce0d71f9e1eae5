import type { Municipality } from './sources.js';

/** The states whose IANA zone is not the one that the source gives their whole UTC offset. */
const TIME_ZONES_BY_UF: Record<string, string> = {
  AL: 'America/Maceio',
  AM: 'America/Manaus',
  AP: 'America/Belem',
  BA: 'America/Bahia',
  CE: 'America/Fortaleza',
  MA: 'America/Fortaleza',
  MS: 'America/Campo_Grande',
  MT: 'America/Cuiaba',
  PA: 'America/Belem',
  PB: 'America/Fortaleza',
  PE: 'America/Recife',
  PI: 'America/Fortaleza',
  RN: 'America/Fortaleza',
  RR: 'America/Boa_Vista',
  SE: 'America/Maceio',
  TO: 'America/Araguaina',
};

/** Brazil's zones follow state borders, except in western Amazonas and on Fernando de Noronha. */
export function getTimeZone({ uf, offsetZone }: Municipality): string {
  if (offsetZone === 'America/Noronha') return offsetZone;
  if (uf === 'AM' && offsetZone === 'America/Rio_Branco') return 'America/Eirunepe';
  return TIME_ZONES_BY_UF[uf] ?? offsetZone;
}
