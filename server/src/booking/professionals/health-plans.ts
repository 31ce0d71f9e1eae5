import { normalizeText } from '../../common/text/normalize-text.js';

/** The spelling of the large operators' names. Any other name is accepted as written. */
export const WELL_KNOWN_HEALTH_PLANS = [
  'Amil',
  'Assim Saúde',
  'Bradesco Saúde',
  'Care Plus',
  'Cassi',
  'GEAP',
  'Hapvida',
  'NotreDame Intermédica',
  'Omint',
  'Porto Saúde',
  'Postal Saúde',
  'Prevent Senior',
  'Saúde Caixa',
  'Saúde Petrobras',
  'SulAmérica',
  'Unimed',
];

/** The same for every spelling of one plan, such as "SulAmérica" and "SUL AMERICA SAÚDE". */
export function getHealthPlanKey(name: string): string {
  const letters = normalizeText(name).replace(/[^\p{L}\p{N}]/gu, '');
  return letters.replace('saude', '') || letters;
}

const wellKnownNamesByKey = new Map(
  WELL_KNOWN_HEALTH_PLANS.map((name) => [getHealthPlanKey(name), name]),
);

/** Gives each well-known plan its usual spelling, and drops repeated plans. */
export function normalizeHealthPlans(names: string[]): string[] {
  const namesByKey = new Map(names.map((name) => [getHealthPlanKey(name), name]));
  return [...namesByKey].map(([key, name]) => wellKnownNamesByKey.get(key) ?? name);
}

/** As in "<amil><unimed>". The result for a list contains the result for each of its names. */
export function joinHealthPlanKeys(names: string[]): string {
  return names.map((name) => `<${getHealthPlanKey(name)}>`).join('');
}
