import { ADULT_AGE } from '../../accounts/users/age.js';

export const SPECIALTIES = [
  'dermatology',
  'plastic_surgery',
  'allergy',
  'general_medicine',
  'aesthetics',
] as const;
export type Specialty = (typeof SPECIALTIES)[number];

export const MINOR_SPECIALTIES: Specialty[] = ['dermatology', 'general_medicine'];

export function isOfferedAtAge(specialty: Specialty, age: number): boolean {
  return age >= ADULT_AGE || MINOR_SPECIALTIES.includes(specialty);
}

export const PHYSICIAN_TITLES = ['feminine', 'masculine', 'neutral'] as const;

export function isPhysician(specialty: Specialty): boolean {
  return specialty !== 'aesthetics';
}

/** CFM Resolution 2.336/2023: a physician may advertise a specialty only with its RQE. */
export function requiresRqe(specialty: Specialty): boolean {
  return isPhysician(specialty) && specialty !== 'general_medicine';
}

/** The grammatical gender of "Médica" or "Médico", read from the honorific in `name`. */
export function getPhysicianTitle(name: string, specialty: Specialty) {
  if (!isPhysician(specialty)) return null;
  if (/^(dr\.?[aª]|doutora)[.\s]/i.test(name)) return 'feminine';
  return /^(dr|doutor)[.\s]/i.test(name) ? 'masculine' : 'neutral';
}
