import { dequal } from 'dequal/lite';
import type { TFunction } from 'i18next';
import * as v from 'valibot';
import type { OwnProfessional } from '@/api/professionalArea';
import type { Schemas } from '@/api/types';
import { TEXT_LIMITS } from '@/domain/textLimits';
import { formatPhone } from '@/formatting/phone';
import { formatFee } from '@/formatting/practice';

const MAX_FEE_CENTS = 1_000_000;
const MAX_PHONE_LENGTH = 40;
const MAX_LABEL_COUNTS = { healthPlans: 30, focusAreas: 8 };

export type LabelsName = keyof typeof MAX_LABEL_COUNTS;

export interface Labels {
  selected: string[];
  /** Text in the "add another" field. Saving includes it. */
  typed: string;
}

export type PracticeValues = Record<
  'streetAddress' | 'practicePhone' | 'fee' | 'biography',
  string
> &
  Record<LabelsName, Labels>;

/** Reads "320", "320,50", "320.50" and "1.200" in reais. Returns NaN for other text. */
function parseFeeCents(text: string): number {
  const [, reais, cents = ''] =
    /^(?:R\$\s*)?(\d+|\d{1,3}(?:\.\d{3})+)(?:[.,](\d{1,2}))?$/.exec(text.trim()) ?? [];
  return Number(reais?.replaceAll('.', '')) * 100 + Number(cents.padEnd(2, '0'));
}

/** The selected labels and the typed ones, which commas separate. */
export function listLabels({ selected, typed }: Labels): string[] {
  const typedLabels = typed.split(/[,;]/).map((label) => label.trim());
  return [...new Set([...selected, ...typedLabels.filter(Boolean)])];
}

export function toPracticeValues(professional: OwnProfessional): PracticeValues {
  const { streetAddress, practicePhone, feeCents, biography, healthPlans, focusAreas } =
    professional;
  return {
    streetAddress: streetAddress ?? '',
    practicePhone: practicePhone === null ? '' : formatPhone(practicePhone),
    fee: feeCents === null ? '' : formatFee(feeCents).replace(/^R\$\s/, ''),
    biography: biography ?? '',
    healthPlans: { selected: healthPlans, typed: '' },
    focusAreas: { selected: focusAreas, typed: '' },
  };
}

function toRequestFields({ fee, healthPlans, focusAreas, ...texts }: PracticeValues) {
  return {
    ...texts,
    feeCents: fee.trim() === '' ? null : parseFeeCents(fee),
    healthPlans: listLabels(healthPlans),
    focusAreas: listLabels(focusAreas),
  };
}

/** Only the changed fields, so that saving does not undo an import that ran in the meantime. */
export function getPracticeChanges(
  initialValues: PracticeValues,
  values: PracticeValues,
): Schemas['PracticeChanges'] {
  const initialFields: Record<string, unknown> = toRequestFields(initialValues);
  return Object.fromEntries(
    Object.entries(toRequestFields(values)).filter(
      ([name, value]) => !dequal(value, initialFields[name]),
    ),
  );
}

export function createPracticeSchema(t: TFunction) {
  const createTextSchema = (limit: number) =>
    v.pipe(v.string(), v.trim(), v.maxLength(limit, t('common.tooLong', { limit })));
  const labelLimit = TEXT_LIMITS.practiceLabel.maxLength;
  const createLabelsSchema = (limit: number) =>
    v.pipe(
      v.object({ selected: v.array(v.string()), typed: v.string() }),
      v.check(
        (labels) => listLabels(labels).length <= limit,
        t('booking.professionalArea.practice.tooMany', { limit }),
      ),
      v.check(
        (labels) => listLabels(labels).every(({ length }) => length <= labelLimit),
        t('common.tooLong', { limit: labelLimit }),
      ),
    );
  const isValidFee = (text: string) =>
    text === '' || (parseFeeCents(text) > 0 && parseFeeCents(text) <= MAX_FEE_CENTS);

  return v.object({
    streetAddress: createTextSchema(TEXT_LIMITS.streetAddress.maxLength),
    practicePhone: createTextSchema(MAX_PHONE_LENGTH),
    fee: v.pipe(
      v.string(),
      v.trim(),
      v.check(isValidFee, t('booking.professionalArea.practice.invalidFee')),
    ),
    biography: createTextSchema(TEXT_LIMITS.biography.maxLength),
    healthPlans: createLabelsSchema(MAX_LABEL_COUNTS.healthPlans),
    focusAreas: createLabelsSchema(MAX_LABEL_COUNTS.focusAreas),
  });
}
