import { normalizeText } from '../../common/text/normalize-text.js';

/** Portuguese and English plurals. Products and queries pass through the same rules. */
const PLURAL_RULES: [RegExp, string][] = [
  [/(?<=..)oes$/, 'ao'],
  [/(?<=..)ais$/, 'al'],
  [/eis$/, 'el'],
  [/(?<=..[ao]r|..z)es$/, ''],
  [/(?<=..)uns$/, 'um'],
  [/(?<=..[^siu\d])s$/, ''],
];

/** "FPS 50" and "50 g" are one word each, so that neither finds the other. */
const WORD = /\b(?:fps|spf|fator) ?\d+|\d+ ?(?:ml|g)\b|\p{L}+|\d+/giu;

/** Punctuation only separates words, so no character of a query is an operator. */
export function splitWords(text: string): string[] {
  return text.normalize('NFKC').replace(/['’]/g, '').match(WORD) ?? [];
}

/** The form in which a word is indexed and searched: lower case, unaccented and singular. */
export function toStem(word: string): string {
  const normalizedWord = normalizeText(word)
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/^(?:spf|fator)(?=\d)/, 'fps');
  const rule = PLURAL_RULES.find(([pattern]) => pattern.test(normalizedWord));
  return rule ? normalizedWord.replace(...rule) : normalizedWord;
}

export const splitStems = (text: string) => splitWords(text).map(toStem);

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** The stems of `word` with two letters swapped, or with one letter added, removed or replaced. */
export function listSingleEdits(word: string): string[] {
  const text = normalizeText(word);
  const edits = Array.from({ length: text.length + 1 }, (_, index) => {
    const [head, tail] = [text.slice(0, index), text.slice(index)];
    return [
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      head + tail.slice(1),
      ...ALPHABET.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  });
  return [...new Set(edits.flat().map(toStem))];
}
