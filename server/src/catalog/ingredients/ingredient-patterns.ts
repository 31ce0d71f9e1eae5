import { normalizeText } from '../../common/text/normalize-text.js';

/** "Sem álcool e corantes" up to the end of its clause, or "fragrance-free". */
const ABSENCE_CLAIM =
  /\b(?:sem|livre de|isent[oa] de|nao contem|sans|non|without|free (?:of|from)|(?<![\d.,])0 ?%) .*?(?=[.,)]| com | with |$)|\b\w+[ -]free\b/g;

/** The form that patterns are written against: normalised, without claims such as "sem álcool". */
export function normalizeIngredient(name: string): string {
  return normalizeText(name).replace(ABSENCE_CLAIM, '').trim();
}

/** Matches any of `alternatives` (regular expression sources) as whole words. */
export function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`);
}
