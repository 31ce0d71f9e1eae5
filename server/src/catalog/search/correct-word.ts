import type { Database } from '../../database/database.js';
import { hasSearchMatch, listIndexedWords } from '../product-index/product-index.queries.js';
import { SPELLINGS_BY_STEM } from './search-concepts.js';
import { createWordTerm, matchNamePrefix } from './search-term.js';
import { listSingleEdits, toStem } from './search-words.js';

const MIN_COMPLETED_LENGTH = 3;

/** A shorter word is one letter away from too many others, and no word is longer. */
const CORRECTABLE_WORD = /^\p{L}{4,30}$/u;

export interface QueryWord {
  /** As typed, or as corrected. */
  text: string;
  stem: string;
  isCorrected: boolean;
}

function findCompletion(stem: string): string | undefined {
  return [...SPELLINGS_BY_STEM.keys()].find((knownStem) => knownStem.startsWith(stem));
}

/** Everyday words come before the catalogue's, and a typo is seldom in the first letter. */
function findCorrection(database: Database, word: string): string | undefined {
  if (!CORRECTABLE_WORD.test(word)) return undefined;
  const edits = listSingleEdits(word);
  const candidates = [
    ...edits.filter((edit) => SPELLINGS_BY_STEM.has(edit)),
    ...listIndexedWords(database, edits).filter((edit) =>
      hasSearchMatch(database, createWordTerm(edit).any),
    ),
  ];
  const firstLetter = toStem(word).charAt(0);
  return candidates.find((edit) => edit.startsWith(firstLetter)) ?? candidates[0];
}

/** Completes a word that is still being typed, or corrects one wrong letter. */
export function resolveWord(database: Database, text: string): QueryWord {
  const stem = toStem(text);
  const typedWord = { text, stem, isCorrected: false };
  if (stem.length < MIN_COMPLETED_LENGTH || SPELLINGS_BY_STEM.has(stem)) return typedWord;
  if (hasSearchMatch(database, matchNamePrefix(stem))) return typedWord;
  const completion = findCompletion(stem);
  if (completion) return { ...typedWord, stem: completion };
  if (hasSearchMatch(database, createWordTerm(stem).any)) return typedWord;

  const correction = findCorrection(database, text);
  if (!correction) return typedWord;
  const spelling = SPELLINGS_BY_STEM.get(correction) ?? correction;
  return { text: spelling, stem: correction, isCorrected: true };
}
