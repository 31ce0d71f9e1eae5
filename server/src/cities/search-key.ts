import { normalizeText } from '../common/text/normalize-text.js';

/** Drops case, accents and punctuation: "Santa Bárbara d'Oeste, SP" is "santa barbara doeste sp". */
export function toSearchKey(text: string): string {
  return normalizeText(text.replace(/['’]/g, ''))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
