import { findCity, getCity } from '../../cities/cities.js';
import { type Climate, SENSITIVITIES } from '../../common/profile-options.js';
import { getAnsweredSkinType, NO_SKIN_ANSWERS } from './skin-answers.js';
import type { ProfileChanges, ProfileInput } from './users.schema.js';
import type { ProfileRow } from './users.tables.js';

function getDefaultClimate(city: string | null): Climate {
  return (city && findCity(city)?.climate) || 'temperate';
}

function changeCity(profile: ProfileRow, name: string | null): Partial<ProfileRow> {
  if (name === null) {
    const isClimateChosen = profile.climate !== getDefaultClimate(profile.city);
    const climate = isClimateChosen ? profile.climate : getDefaultClimate(null);
    return { city: null, lat: null, lng: null, climate };
  }
  const { name: city, lat, lng, climate } = getCity(name);
  return city === profile.city ? {} : { city, lat, lng, climate };
}

/** An answer replaces the override of its trait. */
function changeSkinAnswers(
  profile: ProfileRow,
  changes: NonNullable<ProfileChanges['skinAnswers']>,
  now: string,
): Partial<ProfileRow> {
  const skinAnswers = { ...NO_SKIN_ANSWERS, ...profile.skinAnswers, ...changes };
  // Answers about oil alone must not lift the exclusions of skin that was declared sensitive.
  if (profile.skinTypeOverride === 'sensitive' && changes.stinging === undefined) {
    skinAnswers.stinging = 'often';
  }
  const answersSkinType =
    Boolean(changes.afterWashing ?? changes.midday ?? changes.stinging) &&
    getAnsweredSkinType(skinAnswers) !== null;
  return {
    skinAnswers,
    ...(changes.tone && { toneOverride: null, toneAnsweredAt: now }),
    ...(answersSkinType && { skinTypeOverride: null, skinTypeAnsweredAt: now }),
  };
}

/** A concern is never both a goal and rejected. A goal in the same request wins. */
function changeConcerns(
  profile: ProfileRow,
  changes: Pick<ProfileChanges, 'goals' | 'concernAnswers'>,
) {
  const concernAnswers = { ...profile.concernAnswers, ...changes.concernAnswers };
  for (const goal of changes.goals ?? []) {
    if (concernAnswers[goal] === false) delete concernAnswers[goal];
  }
  const goals = (changes.goals ?? profile.goals).filter((goal) => concernAnswers[goal] !== false);
  return { goals, concernAnswers };
}

/** Returns `profile` with the fields that `changes` names. */
export function applyProfileChanges(
  profile: ProfileRow,
  changes: ProfileChanges,
  now: string,
): ProfileRow {
  const {
    city,
    sensitivities = profile.sensitivities,
    addedSensitivities = [],
    removedSensitivities = [],
    skinAnswers,
    hasSeenSkinQuestions,
    ...columns
  } = changes;
  return {
    ...profile,
    ...(city !== undefined && changeCity(profile, city)),
    ...(skinAnswers && changeSkinAnswers(profile, skinAnswers, now)),
    ...(hasSeenSkinQuestions && { skinQuestionsSeenAt: now }),
    ...(changes.toneOverride && { toneAnsweredAt: now }),
    ...(changes.skinTypeOverride && { skinTypeAnsweredAt: now }),
    ...columns,
    ...changeConcerns(profile, changes),
    sensitivities: SENSITIVITIES.filter(
      (key) =>
        addedSensitivities.includes(key) ||
        (sensitivities.includes(key) && !removedSensitivities.includes(key)),
    ),
  };
}

export function createEmptyProfile(userId: string): ProfileRow {
  return {
    userId,
    budget: 'high',
    city: null,
    lat: null,
    lng: null,
    climate: getDefaultClimate(null),
    sex: null,
    sensitivities: [],
    isPregnantOrBreastfeeding: false,
    toneOverride: null,
    skinTypeOverride: null,
    skinAnswers: null,
    toneAnsweredAt: null,
    skinTypeAnsweredAt: null,
    skinQuestionsSeenAt: null,
    goals: [],
    concernAnswers: {},
  };
}

/** A replacement repeats the stored overrides, which must not count as new answers. */
export function toProfileChanges(profile: ProfileRow, input: ProfileInput): ProfileChanges {
  const { toneOverride, skinTypeOverride, ...fields } = input;
  return {
    ...fields,
    climate: input.climate ?? getDefaultClimate(input.city),
    ...(toneOverride !== profile.toneOverride && { toneOverride }),
    ...(skinTypeOverride !== profile.skinTypeOverride && { skinTypeOverride }),
  };
}
