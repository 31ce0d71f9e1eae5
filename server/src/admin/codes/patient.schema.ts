import { z } from 'zod';
import { getAge, MINIMUM_AGE } from '../../accounts/users/age.js';
import type { ClinicPatient } from '../../clinic-codes/issue-clinic-code.js';
import { mapKeys } from '../../common/map-keys.js';
import { CONCERN_KEYS, SKIN_TYPES } from '../../common/skin-options.js';
import { birthDateField, phoneField } from '../http/field.schemas.js';

const SCORE_PATTERN = /^(100|\d{1,2})(?:[.,]0+)? ?%?$/;
const SCORE_TEXT = 'Use um número inteiro de 0 a 100.';

const optionalScoreField = z
  .string()
  .trim()
  .refine((text) => text === '' || SCORE_PATTERN.test(text), SCORE_TEXT)
  .transform((text) => (text === '' ? null : Number.parseInt(text)));

const scoreField = optionalScoreField.pipe(z.number(SCORE_TEXT));

export const patientSchema = z.object({
  phone: phoneField,
  birthDate: birthDateField.refine(
    (birthDate) => getAge(birthDate) >= MINIMUM_AGE,
    `O Viço é para quem tem ${MINIMUM_AGE} anos ou mais. Confira o ano.`,
  ),
  skinType: z.enum(SKIN_TYPES, 'Escolha o tipo de pele.'),
  tone: z
    .string()
    .regex(/^[1-6]$/, 'Escolha o fototipo.')
    .transform(Number),
  texture: scoreField,
  oiliness: scoreField,
  ...mapKeys(CONCERN_KEYS, () => optionalScoreField),
});

/** An empty concern was not measured, which differs from a severity of 0. */
export function toClinicPatient(fields: z.infer<typeof patientSchema>): ClinicPatient {
  const { phone, birthDate, skinType, tone, texture, oiliness } = fields;
  const concerns = CONCERN_KEYS.flatMap((key) =>
    fields[key] === null ? [] : { key, severity: fields[key] },
  );
  return { phone, birthDate, analysis: { skinType, tone, texture, oiliness, concerns } };
}
