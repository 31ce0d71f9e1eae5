export const SPECIALTIES = [
  'dermatology',
  'plastic_surgery',
  'allergy',
  'general_medicine',
  'aesthetics',
] as const;
export type Specialty = (typeof SPECIALTIES)[number];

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
