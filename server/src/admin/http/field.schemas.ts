import { z } from 'zod';
import { birthDateSchema } from '../../accounts/users/field.schemas.js';
import { normalizePhone } from '../../accounts/users/phone.js';
import { parseTypedDate } from '../../common/dates/parse-typed-date.js';
import type { AuditReason } from '../../operations/audit/audit.js';

const MAX_NOTE_LENGTH = 500;

function createParsedField(
  parse: (text: string) => string | undefined,
  missingText: string,
  invalidText: string,
) {
  return z
    .string()
    .trim()
    .min(1, missingText)
    .max(40, invalidText)
    .transform(parse)
    .pipe(z.string(invalidText));
}

export const phoneField = createParsedField(
  normalizePhone,
  'Informe o celular, com DDD.',
  'Confira o celular. Ele tem DDD e nove dígitos, como (11) 91234-5678.',
);

export const birthDateField = createParsedField(
  parseTypedDate,
  'Informe a data de nascimento.',
  'Confira a data. Use dia, mês e ano, como 17/05/1990.',
).refine((date) => birthDateSchema.safeParse(date).success, 'Confira o ano de nascimento.');

/** The fields of `ReasonFields`. */
export function createJustificationSchema(reasons: readonly AuditReason[]) {
  return z
    .object({
      reason: z.enum(reasons, 'Escolha o motivo.'),
      note: z
        .string()
        .trim()
        .max(MAX_NOTE_LENGTH, `Use no máximo ${MAX_NOTE_LENGTH} caracteres.`)
        .transform((note) => note || null),
    })
    .refine(({ reason, note }) => reason !== 'other' || note !== null, {
      path: ['note'],
      message: 'Escreva qual é o motivo.',
    });
}
