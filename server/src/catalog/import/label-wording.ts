import {
  CONCERN_KEYS,
  type ConcernKey,
  SKIN_TYPES,
  type SkinType,
} from '../../common/skin-options.js';
import { type Choices, defineChoices } from '../../csv/cell-schemas.js';
import { createWordPattern } from '../ingredients/ingredient-patterns.js';
import { PRODUCT_CATEGORIES, type ProductCategory } from '../product-options.js';

// Labels and shops word one value in many ways, so these match key words and not whole cells.

/** Not part of a facial routine, whatever else the wording has. */
const OTHER_PRODUCT = createWordPattern(
  'labia(?:l|is)|labios?|lips?|cabelos?|capilar(?:es)?|hair|maos|hands?|pes|unhas?|intimo',
  'kits?|mascaras?|masks?|esfoliantes?|scrubs?|\\w*bronzeador(?:es)?|pos (?:sol|barba)|bases?|primer',
);
const BODY = createWordPattern('corpo|corpora(?:l|is)|body');
const FACE = createWordPattern('rosto|facia(?:l|is)|face');

const CATEGORY_PATTERNS: Record<ProductCategory, RegExp> = {
  cleanser: createWordPattern(
    'limpeza|limpador(?:es)?|sabonetes?|micelar(?:es)?|demaquilantes?|higienizador(?:es)?',
    'cleans(?:ers?|ing)|face wash',
  ),
  toner: createWordPattern('tonic[oa]s?|adstringentes?|brumas?|aguas? terma(?:l|is)|toners?'),
  serum: createWordPattern('seru(?:m|ms|ns)|boosters?|ampolas?'),
  treatment: createWordPattern('tratamentos?|cuidados? especificos?|secativos?|treatments?'),
  eye: createWordPattern('olhos?|(?:anti)?olheiras|eyes?'),
  moisturizer: createWordPattern('hidratantes?|hidratacao|moisturi[sz]ers?'),
  sunscreen: createWordPattern(
    'protetor(?:es)?|solar(?:es)?|fotoprote(?:tor|tores|cao)|sunscreens?|sun protect(?:ion)?',
  ),
};

const CONCERN_PATTERNS: Record<ConcernKey, RegExp> = {
  acne: createWordPattern('(?:anti)?acne|acneicas?|cravos?|espinhas?|imperfeicoes'),
  spots: createWordPattern(
    'spots|(?:anti)?manchas?|manchadas?|clarea(?:dor|dores|mento)|melasma|(?:hiper)?pigmentacao|tom irregular|uniformiza\\w+',
  ),
  redness: createWordPattern('redness|vermelhidao|avermelhadas?|rosacea'),
  wrinkles: createWordPattern(
    'wrinkles|(?:anti)?rugas?|linhas(?: de expressao| finas)?|maduras?|(?:anti ?)?idade|antiss?inais|anti sinais',
    '(?:anti)?envelhecimento|rejuvenesce\\w+|firmeza|flacidez|anti ?ag(?:e|ing)',
  ),
  pores: createWordPattern('pores|poros|oleosidade'),
  dehydration: createWordPattern('dehydration|(?:des)?hidratacao|desidrat\\w+|resseca\\w+'),
  dark_circles: createWordPattern('dark circles|(?:anti)?olheiras?'),
};

const SKIN_TYPE_PATTERNS: Record<SkinType, RegExp> = {
  dry: createWordPattern('dry|(?:extrass?)?secas?'),
  oily: createWordPattern('oily|oleosas?|oleosidade'),
  combination: createWordPattern('combination|mistas?'),
  normal: createWordPattern('norma(?:l|is)'),
  sensitive: createWordPattern('sensitive|sensive(?:l|is)|sensibilizadas?|reativas?'),
};
const EVERY_SKIN_TYPE = createWordPattern('all|tod[ao]s?|qualquer|universal');

/** "Todas, exceto sensível" must not read as a product for sensitive skin. */
const NEGATION = createWordPattern('exceto|menos|nao|sem|evitar|contraindicad[oa]|except|not|non');

function findKeys<Key extends string>(patterns: Record<Key, RegExp>, text: string): Key[] {
  return (Object.keys(patterns) as Key[]).filter((key) => patterns[key].test(text));
}

export interface CategoryWording {
  category: ProductCategory;
  concerns: ConcernKey[];
}

function findCategory(text: string): ProductCategory | undefined {
  const categories = findKeys(CATEGORY_PATTERNS, text);
  if (categories.includes('eye') && !categories.includes('cleanser')) return 'eye';
  // "Tratamento" is a shop's section as often as a product, and otherwise the noun comes first.
  const specificCategories = categories.filter((category) => category !== 'treatment');
  const [category = categories[0]] = specificCategories.sort(
    (left, right) => text.search(CATEGORY_PATTERNS[left]) - text.search(CATEGORY_PATTERNS[right]),
  );
  return category;
}

/** "Tratamento antiacne" also names a concern, and "creme anti-idade" names only one. */
export const CATEGORY_CHOICES: Choices<CategoryWording> = {
  noun: 'category in the catalogue',
  options: PRODUCT_CATEGORIES,
  findValue(text) {
    if (OTHER_PRODUCT.test(text) || (BODY.test(text) && !FACE.test(text))) return undefined;
    const concerns = findKeys(CONCERN_PATTERNS, text).filter((key) => key !== 'dehydration');
    const category = findCategory(text) ?? (concerns.length > 0 ? 'treatment' : undefined);
    return category && { category, concerns };
  },
};

export interface SkinWording {
  skinTypes: SkinType[];
  concerns: ConcernKey[];
}

/** Labels list conditions such as "acneica" and "madura" among the skin types. */
export const SKIN_CHOICES: Choices<SkinWording> = {
  noun: 'skin type',
  options: [...SKIN_TYPES, 'all'],
  findValue(text) {
    if (NEGATION.test(text)) return undefined;
    const namedTypes = findKeys(SKIN_TYPE_PATTERNS, text);
    // "Todas as peles oleosas" is one type, unlike "todas as peles inclusive as sensíveis".
    const isEveryType =
      EVERY_SKIN_TYPE.test(text) && (namedTypes.length === 0 || /inclu/.test(text));
    const skinTypes = isEveryType ? [...SKIN_TYPES] : namedTypes;
    const concerns = findKeys(CONCERN_PATTERNS, text);
    return skinTypes.length + concerns.length > 0 ? { skinTypes, concerns } : undefined;
  },
};

export const CONCERN_CHOICES: Choices<ConcernKey[]> = {
  noun: 'concern',
  options: CONCERN_KEYS,
  findValue(text) {
    const concerns = NEGATION.test(text) ? [] : findKeys(CONCERN_PATTERNS, text);
    return concerns.length > 0 ? concerns : undefined;
  },
};

export const TEXTURE_CHOICES = defineChoices('texture', {
  gel: ['gel aquoso', 'aqua gel', 'gel leve'],
  gel_cream: ['gel creme', 'creme gel', 'gel cremoso'],
  cream: ['creme', 'cremosa', 'cremoso'],
  lotion: ['loção', 'leite', 'emulsão'],
  fluid: ['fluido', 'fluida', 'sérum'],
  liquid: ['líquido', 'líquida', 'água', 'aquosa', 'solução', 'spray', 'bruma'],
  foam: ['espuma', 'mousse'],
  oil: ['óleo'],
  balm: ['bálsamo', 'pomada'],
  stick: ['bastão', 'barra'],
});
