import type { Database } from '../../database/database.js';
import type { ProductFilter, TextMatch } from '../product-index/product-filter.js';
import { hasSearchMatch } from '../product-index/product-index.queries.js';
import { type QueryWord, resolveWord } from './correct-word.js';
import {
  CONCEPTS_BY_PHRASE,
  FILLER_STEMS,
  NEGATION_STEMS,
  type SearchConcept,
} from './search-concepts.js';
import { createWordTerm, matchAll } from './search-term.js';
import { splitWords } from './search-words.js';

/** The words after these are not read. */
const MAX_WORD_COUNT = 16;
const MIN_LONE_WORD_LENGTH = 3;
const PHRASE_LENGTHS = [4, 3, 2, 1];

/** Matches no product, because no tag has this name. */
const NO_MATCH = 'tags:none';

export interface QueryInterpretation {
  match: TextMatch;
  filters: ProductFilter[];
  /** The words that were searched for, when one was corrected or ignored. */
  searchedText: string | null;
  /** The phrases that no product matches together with the others. */
  ignoredWords: string[];
}

interface Phrase {
  words: QueryWord[];
  /** Absent for a filler word. */
  term?: SearchConcept;
}

const joinWords = (words: QueryWord[]) => words.map((word) => word.text).join(' ');

/** The longest phrase that `words` start with. */
function readPhrase(words: QueryWord[]): Phrase {
  for (const length of PHRASE_LENGTHS) {
    const phraseWords = words.slice(0, length);
    const term = CONCEPTS_BY_PHRASE.get(phraseWords.map((word) => word.stem).join(' '));
    if (term) return { words: phraseWords, term };
  }
  const stem = words[0]?.stem ?? '';
  // "Sem silicone" names no group that can be excluded, and must not find silicone.
  if (NEGATION_STEMS.has(stem) && words.length > 1) {
    const negatedWords = readPhrase(words.slice(1)).words;
    return { words: words.slice(0, 1 + negatedWords.length), term: { any: NO_MATCH } };
  }
  const isFiller = FILLER_STEMS.has(stem) || NEGATION_STEMS.has(stem);
  return { words: words.slice(0, 1), term: isFiller ? undefined : createWordTerm(stem) };
}

function readPhrases(words: QueryWord[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length;) {
    const phrase = readPhrase(words.slice(start));
    const followsCategory = phrases.some(({ term }) => term?.isCategory);
    phrases.push({ ...phrase, term: (followsCategory && phrase.term?.modifier) || phrase.term });
    start += phrase.words.length;
  }
  // Filler words count when nothing else is typed.
  if (phrases.some(({ term }) => term)) return phrases;
  return words.map((word) => ({ words: [word], term: createWordTerm(word.stem) }));
}

/** Requires the category and then each other phrase, unless that would leave no product. */
function findUnmatchedPhrases(database: Database, phrases: Phrase[]): Phrase[] {
  const isCategory = (phrase: Phrase) => Number(phrase.term?.isCategory === true);
  const requiredExpressions: string[] = [];
  return phrases
    .toSorted((left, right) => isCategory(right) - isCategory(left))
    .filter(({ term }) => {
      if (!term?.any) return false;
      const isMatched = hasSearchMatch(database, matchAll(...requiredExpressions, term.any));
      if (isMatched) requiredExpressions.push(term.any);
      return !isMatched;
    });
}

function combineExpressions(expressions: (string | undefined)[]): string | undefined {
  const definedExpressions = expressions.filter((expression) => expression !== undefined);
  return definedExpressions.length > 0 ? matchAll(...definedExpressions) : undefined;
}

function createTextMatch(database: Database, terms: SearchConcept[]): TextMatch {
  // An expression that no product meets would keep every product out of the first rank.
  const keepMatched = (expression: string | undefined) =>
    expression && hasSearchMatch(database, expression) ? expression : undefined;
  const best = keepMatched(
    combineExpressions(terms.map((term) => term.best ?? term.good ?? term.any)),
  );
  const good = keepMatched(combineExpressions(terms.map((term) => term.good ?? term.any)));
  const mayBeName =
    terms.filter(({ any }) => any).length > 1 ||
    terms.some(({ stem = '' }) => stem.length >= MIN_LONE_WORD_LENGTH);
  const any = combineExpressions(terms.map((term) => term.any));
  return { best, good, any, isName: mayBeName && good !== undefined };
}

/** Turns what a user typed into FTS5 expressions and filters. */
export function interpretQuery(database: Database, query: string): QueryInterpretation {
  const typedWords = splitWords(query).slice(0, MAX_WORD_COUNT);
  const words = typedWords.map((word) => resolveWord(database, word));
  const phrases = readPhrases(words);
  const ignoredPhrases = findUnmatchedPhrases(database, phrases);
  const searchedPhrases = phrases.filter((phrase) => !ignoredPhrases.includes(phrase));
  const terms = searchedPhrases.flatMap(({ term }) => term ?? []);
  // What is left of "la roche" is not worth searching for.
  const isFragment = ({ stem }: SearchConcept) =>
    ignoredPhrases.length > 0 && stem !== undefined && stem.length < MIN_LONE_WORD_LENGTH;
  if (terms.every(isFragment)) {
    return { match: { any: NO_MATCH }, filters: [], searchedText: null, ignoredWords: [] };
  }

  const isChanged = ignoredPhrases.length > 0 || words.some((word) => word.isCorrected);
  const lastTermIndex = searchedPhrases.findLastIndex(({ term }) => term);
  const searchedWords = searchedPhrases.slice(0, lastTermIndex + 1).flatMap(({ words }) => words);
  return {
    match: createTextMatch(database, terms),
    filters: terms.flatMap(({ filter }) => filter ?? []),
    searchedText: isChanged ? joinWords(searchedWords) : null,
    ignoredWords: ignoredPhrases.map((phrase) => joinWords(phrase.words)),
  };
}
