import type { Schemas } from '@/api/types';
import type { QuestionKey } from './questions/Question';
import type { ProfileAnswers } from './questions/types';

/** What the user edited under one question. Another phone may have saved any other answer. */
export function getProfileChanges(
  questionKey: QuestionKey,
  shown: ProfileAnswers,
  edited: ProfileAnswers,
): Schemas['ProfileChanges'] {
  switch (questionKey) {
    case 'city':
      // Without a city the form shows no climate, and the server resets it.
      return edited.city === null ? { city: null } : { city: edited.city, climate: edited.climate };
    case 'sensitivities':
      return {
        addedSensitivities: edited.sensitivities.filter(
          (key) => !shown.sensitivities.includes(key),
        ),
        removedSensitivities: shown.sensitivities.filter(
          (key) => !edited.sensitivities.includes(key),
        ),
      };
    case 'pregnancy':
      return { isPregnantOrBreastfeeding: edited.isPregnantOrBreastfeeding };
    default:
      return { [questionKey]: edited[questionKey] };
  }
}
