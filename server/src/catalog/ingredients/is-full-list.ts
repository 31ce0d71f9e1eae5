import { memoize } from '../../common/text/memoize.js';
import { normalizeText } from '../../common/text/normalize-text.js';
import { isBase, isIngredientName, isLatinLipid, isTechnicalAdditive } from './ingredient-names.js';
import { normalizeIngredient } from './ingredient-patterns.js';

const MIN_NAME_COUNT = 3;
const MIN_RECOGNIZED_SHARE = 0.6;

/** A label lists by quantity, so a short list starts with its base. UV filters may come first. */
const SHORT_LIST_NAME_COUNT = 8;
const SHORT_LIST_BASE_POSITION_COUNT = 2;

/** An admission that names were left out. */
const OMISSION = /\.\.\.$|\betc\b|\b(?:e|entre) outros\b|\b(?:and|among) others\b|\bprincipais\b/;

/** What follows this, as in "Livre de parabenos, EDTA e BHT", is what the product lacks. */
const ABSENCE_LIST_START =
  /\b(?:sem|livre de|isent[oa] de|nao contem|free (?:of|from)|not contain)\b/;

export const getNameEvidence = memoize((name) => {
  const normalizedName = normalizeIngredient(name);
  const isRecognized = isIngredientName(normalizedName);
  return {
    isRecognized,
    isBase: isRecognized && isBase(normalizedName),
    isTechnicalAdditive: isRecognized && isTechnicalAdditive(normalizedName),
    isLatinLipid: isLatinLipid(normalizedName),
    startsAbsenceList: ABSENCE_LIST_START.test(normalizeText(name)),
    isOmission: OMISSION.test(normalizedName),
  };
});

/**
 * Whether `names` is everything in a product, as its label prints it. The default is no: most names
 * must be ingredients, with a base and an additive that highlights would not mention.
 * `isMarkedComplete` is the operator's word, which replaces the base and the additive but cannot
 * turn a slogan into a list.
 */
export function isFullList(names: string[], isMarkedComplete: boolean | null): boolean {
  if (names.length === 0 || isMarkedComplete === false) return false;
  const allEvidence = names.map(getNameEvidence);
  if (allEvidence.some((name) => name.isOmission)) return false;
  const absenceIndex = allEvidence.findIndex((name) => name.startsAbsenceList);
  const evidence = absenceIndex === -1 ? allEvidence : allEvidence.slice(0, absenceIndex + 1);
  const recognizedCount = evidence.filter((name) => name.isRecognized).length;
  if (recognizedCount < names.length * MIN_RECOGNIZED_SHARE) return false;
  if (isMarkedComplete) return true;

  const baseCandidates =
    names.length < SHORT_LIST_NAME_COUNT
      ? evidence.slice(0, SHORT_LIST_BASE_POSITION_COUNT)
      : evidence;
  // A blend of oils needs no additive.
  const isOilBlend = evidence[0]?.isLatinLipid === true;
  return (
    recognizedCount >= MIN_NAME_COUNT &&
    baseCandidates.some((name) => name.isBase) &&
    (isOilBlend || evidence.some((name) => name.isTechnicalAdditive))
  );
}
