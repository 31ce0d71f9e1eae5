import { ADULT_AGE } from '../accounts/users/age.js';
import type { ProfileRow } from '../accounts/users/users.tables.js';
import type { Language } from '../common/language.js';
import type { ConcernKey, SkinType } from '../common/skin-options.js';
import { ADVICE_TEXTS } from './advice-texts.js';
import type { SeverityLevel } from './concerns.js';

/** The user whom the advice addresses. */
export interface AdviceRecipient {
  age: number;
  profile: Pick<ProfileRow, 'isPregnantOrBreastfeeding' | 'sensitivities'> | null;
  /** The current skin type, which may differ from that of an earlier analysis. */
  skinType: SkinType | null;
}

/** Whether advice may name a retinoid or an exfoliating acid. */
export function allowsStrongIngredients({ age, profile, skinType }: AdviceRecipient): boolean {
  return (
    profile !== null &&
    age >= ADULT_AGE &&
    !profile.isPregnantOrBreastfeeding &&
    skinType !== 'sensitive' &&
    !profile.sensitivities.includes('retinoids') &&
    !profile.sensitivities.includes('exfoliating_acids')
  );
}

/** Only one concern may name a strong ingredient, because two of them together irritate. */
export function findStrongAdviceKey(rankedKeys: ConcernKey[]): ConcernKey | undefined {
  return rankedKeys.find((key) => ADVICE_TEXTS.en[key].strongIngredients !== undefined);
}

export function getAdvice(
  key: ConcernKey,
  level: SeverityLevel,
  options: { language: Language; isStrongAllowed: boolean },
): string {
  const texts = ADVICE_TEXTS[options.language][key];
  const strongIngredients = options.isStrongAllowed ? texts.strongIngredients : undefined;
  return `${texts[level]} ${strongIngredients ?? texts.gentleIngredients}`;
}
