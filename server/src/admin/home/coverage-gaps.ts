import { BUDGET_LIMIT_CENTS } from '../../catalog/eligibility.js';
import { type Budget, BUDGETS } from '../../common/profile-options.js';
import { SKIN_TYPES } from '../../common/skin-options.js';
import {
  type CoverageCell,
  type MissingStep,
  TONES,
} from '../../operations/catalog-status/routine-coverage.js';
import { CATEGORY_LABELS, SKIN_TYPE_LABELS } from '../../operations/labels.js';
import { formatList, ROMAN_TONES } from '../ui/format.js';

export const STEP_LABELS: Record<MissingStep, string> = {
  ...CATEGORY_LABELS,
  sunscreen: 'Protetor solar FPS 30 ou mais',
  night_step: 'Tônico ou sérum hidratante suave',
};

export function describeBudget(budget: Budget): string {
  const limitCents = BUDGET_LIMIT_CENTS[budget];
  return limitCents === Infinity ? 'de qualquer preço' : `até R$ ${limitCents / 100}`;
}

export interface CoverageGap {
  product: string;
  users: string;
}

function describeTones(tones: number[]): string {
  if (tones.length === TONES.length) return 'todos os tons';
  const names = tones.map((tone) => ROMAN_TONES[tone - 1] ?? '');
  return `${tones.length === 1 ? 'tom' : 'tons'} ${formatList(names)}`;
}

/** Skin types that lack a step in the same tones share a phrase. */
function describeUsers(cells: CoverageCell[]): string {
  const typesByTones = new Map<string, string[]>();
  for (const skinType of SKIN_TYPES) {
    const tones = cells.filter((cell) => cell.skinType === skinType).map(({ tone }) => tone);
    if (tones.length === 0) continue;
    const key = describeTones(tones);
    typesByTones.set(key, [
      ...(typesByTones.get(key) ?? []),
      SKIN_TYPE_LABELS[skinType].toLowerCase(),
    ]);
  }
  const phrases = [...typesByTones].map(([tones, types]) =>
    types.length === SKIN_TYPES.length
      ? `todos os tipos de pele, ${tones}`
      : `pele ${formatList(types)}, ${tones}`,
  );
  return `Para ${phrases.join('; ')}.`;
}

/** One product to add for each missing step. A product of the lowest budget serves the others too. */
export function listCoverageGaps(coverage: CoverageCell[]): CoverageGap[] {
  const [lowestBudget] = BUDGETS;
  const cells = coverage.filter(({ budget }) => budget === lowestBudget);
  return [...new Set(cells.flatMap(({ missingSteps }) => missingSteps))].map((step) => ({
    product: `${STEP_LABELS[step]}, ${describeBudget(lowestBudget)}`,
    users: describeUsers(cells.filter(({ missingSteps }) => missingSteps.includes(step))),
  }));
}
