import { randomInt } from 'node:crypto';
import { z } from 'zod';

const CODE_LENGTH = 8;

/** Omits the look-alike characters 0, O, 1, I and L. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export function generateClinicCode(): string {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

/** Ignores case, spaces and hyphens. */
export const clinicCodeSchema = z
  .string()
  .max(40)
  .transform((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .refine(
    (code) => code.length === CODE_LENGTH && /^[A-Z\d]+$/.test(code),
    `expected ${CODE_LENGTH} letters and digits`,
  );
