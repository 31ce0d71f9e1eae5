import { z } from 'zod';
import { getAge } from './age.js';

const MAXIMUM_AGE = 120;
const MAX_PASSWORD_LENGTH = 128;

export const newPasswordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);

export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const smsCodeSchema = z.string().regex(/^\d{6}$/, 'expected 6 digits');

export const birthDateSchema = z.iso.date({ abort: true }).refine((birthDate) => {
  const age = getAge(birthDate);
  return age >= 0 && age <= MAXIMUM_AGE;
}, `expected a date within the last ${MAXIMUM_AGE} years`);

/** The terms that a user accepts before an account is created. */
export const acceptanceFields = {
  consentAccepted: z.literal(true),
  disclaimerAccepted: z.literal(true),
};
