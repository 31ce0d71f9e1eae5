import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { getAge, MINIMUM_AGE } from '../accounts/users/age.js';
import { birthDateSchema } from '../accounts/users/field.schemas.js';
import { phoneSchema } from '../accounts/users/phone.js';
import { hashText } from '../common/text/hash-text.js';
import type { Database } from '../database/database.js';
import { clinicAnalysisSchema } from './clinic-analysis.js';
import { generateClinicCode } from './clinic-code.js';
import { insertClinicCode } from './clinic-codes.queries.js';

const CODE_LIFETIME_DAYS = 30;

const patientSchema = z.object({
  phone: phoneSchema,
  birthDate: birthDateSchema.refine(
    (birthDate) => getAge(birthDate) >= MINIMUM_AGE,
    `the minimum age is ${MINIMUM_AGE}`,
  ),
  analysis: clinicAnalysisSchema,
});

/** Stores the hash of a new code. Throws an error that names every invalid field of `patient`. */
export function issueClinicCode(
  database: Database,
  patient: { phone: string; birthDate: string; analysis: unknown },
): { code: string; expiresAt: string } {
  const result = patientSchema.safeParse(patient);
  if (!result.success) throw new Error(`No code was issued:\n${z.prettifyError(result.error)}`);

  const { phone, birthDate, analysis } = result.data;
  const code = generateClinicCode();
  const expiresAt = addDays(new Date(), CODE_LIFETIME_DAYS).toISOString();
  insertClinicCode(database, {
    codeHash: hashText(code),
    phone,
    birthDate,
    analysisPayload: analysis,
    expiresAt,
  });
  return { code, expiresAt };
}
