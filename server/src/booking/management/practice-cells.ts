import { z } from 'zod';
import { parsePriceCents } from '../../catalog/import/parse-price.js';
import {
  applyParser,
  type CellResult,
  createMultilineTextCell,
  createTextCell,
  rejectCell,
  splitListCell,
} from '../../csv/cell-schemas.js';
import { normalizeHealthPlans } from '../professionals/health-plans.js';
import {
  normalizePracticePhone,
  PRACTICE_LIMITS,
  type PracticeDetails,
  type PracticeField,
} from '../professionals/practice-details.js';

/** What people write in the health plans column for "none". */
const NO_HEALTH_PLAN =
  /^(?:-|n[aã]o(?: aceita.*)?|nenhum|none|(?:s[oó] |somente |apenas )?particular)$/i;

function parsePracticePhone(text: string): CellResult<string> {
  const value = normalizePracticePhone(text);
  const message = 'Expected one number with its area code, such as (81) 3222-1234.';
  return value ? { value } : rejectCell('invalid_practice_phone', message);
}

function parseFee(text: string): CellResult<number> {
  const result = parsePriceCents(text);
  if ('error' in result || result.value <= PRACTICE_LIMITS.feeCents) return result;
  const maxPriceCents = PRACTICE_LIMITS.feeCents;
  const message = `Expected a fee of at most ${maxPriceCents / 100} reais.`;
  return rejectCell('price_out_of_range', message, { maxPriceCents });
}

/** The cell for a list. One that ends in "|" is split only there, so that "Saúde e Vida" stays whole. */
export function joinLabels(labels: string[]): string {
  const hasSeparator = labels.some((label) => splitListCell(label).length > 1);
  return hasSeparator ? `${labels.join(' | ')} |` : labels.join(', ');
}

function createLabelsCell(maxCount: number, splitLabels: (text: string) => string[]) {
  const maxLength = PRACTICE_LIMITS.labelLength;
  return createMultilineTextCell(2000).transform(
    applyParser((text: string): CellResult<string[]> => {
      const items = text.endsWith('|') ? text.split('|') : splitLabels(text);
      const labels = items.map((label) => label.replace(/\s+/g, ' ').trim());
      const value = [...new Set(labels.filter(Boolean))];
      if (value.length <= maxCount && value.every(({ length }) => length <= maxLength)) {
        return { value };
      }
      const message = `Expected at most ${maxCount} items of up to ${maxLength} characters, separated by commas.`;
      return rejectCell('invalid_list', message, { maxCount, maxLength });
    }),
  );
}

export const practiceCellsSchema = z.object({
  street_address: createTextCell(PRACTICE_LIMITS.streetAddressLength).nullish(),
  practice_phone: z.string().max(40).transform(applyParser(parsePracticePhone)).nullish(),
  fee: z.string().max(40).transform(applyParser(parseFee)).nullish(),
  health_plans: createLabelsCell(PRACTICE_LIMITS.healthPlanCount, (text) =>
    splitListCell(text).filter((name) => !NO_HEALTH_PLAN.test(name)),
  )
    .transform(normalizeHealthPlans)
    .nullish(),
  biography: createMultilineTextCell(PRACTICE_LIMITS.biographyLength).nullish(),
  // "Cabelos e unhas" is one area, so only punctuation separates these.
  focus_areas: createLabelsCell(PRACTICE_LIMITS.focusAreaCount, (text) =>
    text.split(/[|,;\n]/),
  ).nullish(),
});
type PracticeCells = z.infer<typeof practiceCellsSchema>;

export const PRACTICE_COLUMNS: Record<PracticeField, keyof PracticeCells> = {
  streetAddress: 'street_address',
  practicePhone: 'practice_phone',
  feeCents: 'fee',
  healthPlans: 'health_plans',
  biography: 'biography',
  focusAreas: 'focus_areas',
};

/** A column that the file lacks stays `undefined`. */
export function toPracticeDetails(cells: PracticeCells): Partial<PracticeDetails> {
  return {
    streetAddress: cells.street_address,
    practicePhone: cells.practice_phone,
    feeCents: cells.fee,
    healthPlans: cells.health_plans === null ? [] : cells.health_plans,
    biography: cells.biography,
    focusAreas: cells.focus_areas === null ? [] : cells.focus_areas,
  };
}
