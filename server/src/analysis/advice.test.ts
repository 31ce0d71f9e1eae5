import { describe, expect, it } from 'vitest';
import { matchIngredient } from '../catalog/ingredients/match-ingredient.js';
import { LANGUAGES } from '../common/language.js';
import { CONCERN_KEYS } from '../common/skin-options.js';
import {
  allowsStrongIngredients,
  findStrongAdviceKey,
  getAdvice,
  getAdvisedActives,
} from './advice.js';
import { SEVERITY_LEVELS } from './concerns.js';

const DIAGNOSIS_TERMS =
  /diagn[oó]s|\btrat|\btreat|\bcura|\bcure|prescri|doença|disease|les[ãõ]|lesion|sintoma|symptom|gravidade|severity|melasma|ros[aá]cea|dermatit|eczema|psor[ií]as|c[aâ]ncer/i;
const STRONG_INGREDIENTS = /retin|salic[iíy]l|gl[iy]c[oó]l|mand[eé]l|l[aá][ct]+ic|\b[AB]HA\b/i;

function createRecipient({ age = 30, skinType = 'oily', ...profile } = {}) {
  const defaults = { isPregnantOrBreastfeeding: false, sensitivities: [] };
  return { age, skinType, profile: { ...defaults, ...profile } };
}

describe.each(LANGUAGES)('getAdvice in %s', (language) => {
  const listAdvice = (isStrongAllowed: boolean) =>
    CONCERN_KEYS.flatMap((key) =>
      SEVERITY_LEVELS.map((level) => getAdvice(key, level, { language, isStrongAllowed })),
    );

  it('differs for every concern and level', () => {
    expect(new Set(listAdvice(true)).size).toBe(21);
  });

  it('uses no diagnosis term', () => {
    expect([...listAdvice(true), ...listAdvice(false)].join('\n')).not.toMatch(DIAGNOSIS_TERMS);
  });

  it('names no retinoid or exfoliating acid unless they are allowed', () => {
    expect(listAdvice(false).join('\n')).not.toMatch(STRONG_INGREDIENTS);
  });

  it('suggests retinol for wrinkles when it is allowed', () => {
    expect(getAdvice('wrinkles', 'mild', { language, isStrongAllowed: true })).toMatch(/Retinol/);
  });

  it.each(CONCERN_KEYS)('names exactly the advised actives of %s', (key) => {
    for (const isStrongAllowed of [false, true]) {
      const { actives } = matchIngredient(getAdvice(key, 'mild', { language, isStrongAllowed }));

      expect(new Set(actives)).toEqual(
        new Set(getAdvisedActives(key, isStrongAllowed ? key : undefined)),
      );
    }
  });

  it.each(CONCERN_KEYS)('recommends a dermatologist for a high level of %s', (key) => {
    expect(getAdvice(key, 'high', { language, isStrongAllowed: false })).toMatch(/dermatologist/);
  });
});

describe('allowsStrongIngredients', () => {
  it('is true for an adult without restrictions', () => {
    expect(allowsStrongIngredients(createRecipient({ age: 18 }))).toBe(true);
  });

  it.each([
    ['a minor', createRecipient({ age: 17 })],
    ['a pregnant user', createRecipient({ isPregnantOrBreastfeeding: true })],
    ['a retinoid sensitivity', createRecipient({ sensitivities: ['retinoids'] })],
    ['an acid sensitivity', createRecipient({ sensitivities: ['exfoliating_acids'] })],
    ['sensitive skin', createRecipient({ skinType: 'sensitive' })],
    ['a user without a profile', { age: 30, profile: null }],
  ])('is false for %s', (_name, recipient) => {
    expect(allowsStrongIngredients(recipient)).toBe(false);
  });
});

describe('findStrongAdviceKey', () => {
  it.each([
    [
      'the first concern that has a strong active',
      { spots: 70, wrinkles: 60, acne: 50 },
      'wrinkles',
    ],
    ['no mild concern', { acne: 39 }, undefined],
    ['no concern beside redness', { acne: 60, redness: 20 }, undefined],
  ])('returns %s', (_name, severities, expected) => {
    const concerns = Object.entries(severities).map(([key, severity]) => ({ key, severity }));

    expect(findStrongAdviceKey(concerns, createRecipient())).toBe(expected);
  });
});
