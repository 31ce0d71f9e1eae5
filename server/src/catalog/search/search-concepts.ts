import type { ConcernKey, SkinType } from '../../common/skin-options.js';
import { PREGNANCY_EXCLUSIONS } from '../eligibility.js';
import type { Active } from '../ingredients/actives.js';
import type { ProductCategory, ProductTexture } from '../product-options.js';
import * as phrases from './search-phrases.js';
import { matchAll, matchAny, matchName, matchTags, type SearchTerm } from './search-term.js';
import { splitStems, splitWords, toStem } from './search-words.js';

export interface SearchConcept extends SearchTerm {
  isCategory?: boolean;
  /** The meaning after another category, as that of "hidratante" in "sérum hidratante". */
  modifier?: SearchTerm;
}

type ConceptEntry = [phrases: string, SearchConcept];

const splitPhrases = (text: string) => text.split(',').map((phrase) => phrase.trim());

const matchPhrasesInName = (text: string) =>
  matchAny(...splitPhrases(text).map((phrase) => matchName(splitStems(phrase))));

function defineConcepts<Key extends string>(
  phrasesByKey: Record<Key, string>,
  createConcept: (key: Key, inName: string) => SearchConcept,
): ConceptEntry[] {
  return (Object.entries(phrasesByKey) as [Key, string][]).map(([key, text]) => [
    text,
    createConcept(key, matchPhrasesInName(text)),
  ]);
}

function createCategoryConcept(category: ProductCategory, inName: string): SearchConcept {
  const inCategory = matchTags(`category_${category}`);
  const modifierTag = ({ moisturizer: 'concern_dehydration', sunscreen: 'spf' } as const)[
    category as string
  ];
  return {
    isCategory: true,
    good: inCategory,
    any: matchAny(inCategory, inName),
    modifier: modifierTag && { best: inName, any: matchAny(inName, matchTags(modifierTag)) },
  };
}

function createConcernConcept(concern: ConcernKey, inName: string): SearchConcept {
  const isCare = matchTags(`care_${concern}`);
  return {
    best: matchAll(inName, isCare),
    good: matchAny(inName, isCare),
    any: matchAny(inName, matchTags(`concern_${concern}`)),
  };
}

function createSkinTypeConcept(skinType: SkinType, inName: string): SearchConcept {
  const isSpecific = skinType === 'oily' || skinType === 'dry';
  return {
    good: isSpecific ? matchAny(inName, matchTags(`made_for_${skinType}`)) : undefined,
    filter: { skinTypes: [skinType] },
  };
}

function createTextureConcept(texture: ProductTexture, inName: string): SearchConcept {
  const good = matchAny(inName, matchTags(`texture_${texture}`));
  // In everyday speech, any product that stays on the face is a cream.
  const isLeaveOn = matchTags('category_moisturizer', 'category_treatment', 'category_eye');
  return { good, any: texture === 'cream' ? matchAny(good, isLeaveOn) : good };
}

const createActiveConcept = (active: Active): SearchConcept => ({
  best: matchTags(`named_${active}`),
  good: matchTags(`key_${active}`),
  any: matchTags(`active_${active}`),
});

const AVOIDANCE_ENTRIES = defineConcepts(phrases.AVOIDED_GROUP_PHRASES, (group) => ({
  filter: { exclusions: [{ group }] },
})).map(([text, concept]): ConceptEntry => [
  splitPhrases(text)
    .flatMap((name) => [`sem ${name}`, `livre de ${name}`, `without ${name}`, `${name} free`])
    .join(),
  concept,
]);

const ENTRIES: ConceptEntry[] = [
  ...defineConcepts(phrases.CATEGORY_PHRASES, createCategoryConcept),
  ...defineConcepts(phrases.CONCERN_PHRASES, createConcernConcept),
  ...defineConcepts(phrases.SKIN_TYPE_PHRASES, createSkinTypeConcept),
  ...defineConcepts(phrases.TEXTURE_PHRASES, createTextureConcept),
  ...defineConcepts(phrases.ACTIVE_PHRASES, createActiveConcept),
  ...AVOIDANCE_ENTRIES,
  ...phrases.KIND_PHRASES.map(([category, text]): ConceptEntry => {
    const good = matchPhrasesInName(text);
    return [
      text,
      { isCategory: true, good, any: matchAny(good, matchTags(`category_${category}`)) },
    ];
  }),
  [
    phrases.EXFOLIANT_PHRASES,
    {
      good: matchPhrasesInName(phrases.EXFOLIANT_PHRASES),
      any: matchAny(
        matchPhrasesInName(phrases.EXFOLIANT_PHRASES),
        matchTags('key_glycolic_acid', 'key_mandelic_acid', 'key_salicylic_acid'),
      ),
    },
  ],
  [phrases.DARK_SKIN_PHRASES, { good: matchTags('made_for_dark'), filter: { toneRange: [5, 6] } }],
  [
    phrases.LIGHT_SKIN_PHRASES,
    { good: matchTags('made_for_light'), filter: { toneRange: [1, 2] } },
  ],
  [phrases.PREGNANCY_PHRASES, { filter: { exclusions: PREGNANCY_EXCLUSIONS } }],
  [phrases.TINTED_PHRASES, { any: matchTags('tinted') }],
  [phrases.UNTINTED_PHRASES, { any: matchTags('untinted') }],
  [phrases.SPF_PHRASES, { any: matchTags('spf') }],
];

/** Keyed by the stems of a phrase, joined with spaces. */
export const CONCEPTS_BY_PHRASE = new Map(
  ENTRIES.flatMap(([text, concept]) =>
    splitPhrases(text).map((phrase) => [splitStems(phrase).join(' '), concept] as const),
  ),
);

export const FILLER_STEMS = new Set(splitStems(phrases.FILLER_WORDS));
export const NEGATION_STEMS = new Set(splitStems(phrases.NEGATION_WORDS));

/** The accented spelling of every word of a phrase and of every filler word, by its stem. */
export const SPELLINGS_BY_STEM = new Map(
  [...ENTRIES.map(([text]) => text), phrases.FILLER_WORDS]
    .flatMap(splitWords)
    .map((word) => [toStem(word), word]),
);
