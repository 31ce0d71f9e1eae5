import { ADULT_AGE } from '../accounts/users/age.js';
import type { Language } from '../common/language.js';
import type { Sensitivity } from '../common/profile-options.js';
import type { ConcernKey, SkinType } from '../common/skin-options.js';
import { ADVICE_ACTIVES, ADVICE_TEXTS } from './advice-texts.js';
import { getSeverityLevel, type SeverityLevel } from './concerns.js';
import type { ConcernChoices, RankedConcern } from './rank-concerns.js';

/** The user whom the advice addresses. */
export interface AdviceRecipient {
  age: number;
  profile:
    | (ConcernChoices & {
        isPregnantOrBreastfeeding: boolean;
        sensitivities: readonly Sensitivity[];
      })
    | null;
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

/**
 * The one concern of `rankedConcerns` whose advice names a strong ingredient, because two of them
 * together irritate. A mild concern does not warrant one, and redness rules them out.
 */
export function findStrongAdviceKey(
  rankedConcerns: readonly RankedConcern[],
  recipient: AdviceRecipient,
): ConcernKey | undefined {
  const hasRedness = rankedConcerns.some(({ key }) => key === 'redness');
  if (hasRedness || !allowsStrongIngredients(recipient)) return undefined;
  return rankedConcerns.find(
    ({ key, severity }) => 'strong' in ADVICE_ACTIVES[key] && getSeverityLevel(severity) !== 'mild',
  )?.key;
}

/** The actives that `getAdvice` names as alternatives. The routine prefers them. */
export function getAdvisedActives(key: ConcernKey, strongAdviceKey: ConcernKey | undefined) {
  const actives = ADVICE_ACTIVES[key];
  return key === strongAdviceKey && 'strong' in actives ? actives.strong : actives.gentle;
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
