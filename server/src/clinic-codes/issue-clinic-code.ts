import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { getAge, MINIMUM_AGE } from '../accounts/users/age.js';
import { birthDateSchema } from '../accounts/users/field.schemas.js';
import { phoneSchema } from '../accounts/users/phone.js';
import { hashText } from '../common/text/hash-text.js';
import type { Database } from '../database/database.js';
import { clinicAnalysisSchema } from './clinic-analysis.js';
import { generateClinicCode } from './clinic-code.js';
import { insertClinicCode, updateClinicCode } from './clinic-codes.queries.js';

export const CODE_LIFETIME_DAYS = 30;

const patientSchema = z.object({
  phone: phoneSchema,
  birthDate: birthDateSchema.refine(
    (birthDate) => getAge(birthDate) >= MINIMUM_AGE,
    `the minimum age is ${MINIMUM_AGE}`,
  ),
  analysis: clinicAnalysisSchema,
});

export interface ClinicPatient {
  phone: string;
  birthDate: string;
  analysis: unknown;
}

const getExpiryTime = () => addDays(new Date(), CODE_LIFETIME_DAYS).toISOString();

/** Stores the hash of a new code. Throws an error that names every invalid field of `patient`. */
export function issueClinicCode(database: Database, patient: ClinicPatient, clinicId?: string) {
  const result = patientSchema.safeParse(patient);
  if (!result.success) throw new Error(`No code was issued:\n${z.prettifyError(result.error)}`);

  const { phone, birthDate, analysis } = result.data;
  const [id, code, expiresAt] = [randomUUID(), generateClinicCode(), getExpiryTime()];
  insertClinicCode(database, {
    id,
    clinicId,
    codeHash: hashText(code),
    phone,
    birthDate,
    analysisPayload: analysis,
    expiresAt,
  });
  return { id, code, expiresAt };
}

/** Gives an unused code's analysis a new code, for `phone`. The old code stops working. */
export function replaceClinicCode(database: Database, codeHash: string, phone: string): string {
  const code = generateClinicCode();
  const columns = { codeHash: hashText(code), phone, expiresAt: getExpiryTime(), smsSentAt: null };
  updateClinicCode(database, codeHash, columns);
  return code;
}
