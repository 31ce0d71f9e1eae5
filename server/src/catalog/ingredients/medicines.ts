import { createWordPattern, normalizeIngredient } from './ingredient-patterns.js';

const MEDICINE = createWordPattern(
  // Prescription retinoids and skin lighteners.
  '(?:iso)?tretinoina?',
  'retinoic acid',
  'acido retinoico',
  'adapalen[eo]',
  '(?:taz|trif)aroten[eo]',
  '(?<!butyl )(?<!butil )h[iy]droquinon[ae]',
  // Antibiotics.
  '(?:clinda|er[iy]th?ro|neo|azith?ro)m[iy]cina?',
  '(?:tetra|dox[iy]|mino)c[iy]clin[ae]',
  '(?:gentamicin|mupirocin|bacitracin|sulfacetamid|dapson|metronidazol)[ae]?',
  'fusidico?',
  // Corticosteroids.
  '(?:h[iy]dro)?cortison[ae]',
  '(?:beta|dexa|beclo)meth?ason[ae]',
  '(?:prednis(?:ol)?on|triamcinolon|fluocinolon|mometason|fluticason|desonid|clobetasol)[ae]?',
);

/** A medicine needs a physician's advice, so the catalogue holds none. */
export function isMedicine(name: string): boolean {
  return MEDICINE.test(normalizeIngredient(name));
}
