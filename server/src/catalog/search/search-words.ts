import { normalizeText } from '../../common/text/normalize-text.js';
import type { Active } from '../ingredients/actives.js';
import type { ProductCategory } from '../product-options.js';

const STOP_WORDS = new Set([
  'a',
  'o',
  'e',
  'de',
  'da',
  'do',
  'em',
  'com',
  'para',
  'and',
  'for',
  'with',
]);

export const CATEGORY_SEARCH_TEXT: Record<ProductCategory, string> = {
  cleanser: 'limpeza limpador sabonete cleanser',
  toner: 'tônico toner',
  serum: 'sérum',
  treatment: 'cuidado específico targeted care',
  eye: 'área olhos eye',
  moisturizer: 'hidratante hidratação moisturizer moisturiser',
  sunscreen: 'protetor proteção filtro solar fps spf sunscreen',
};

/** Lets "niacinamida" find a product whose label lists only "Niacinamide", and the reverse. */
export const ACTIVE_SEARCH_TEXT: Record<Active, string> = {
  retinol: 'retinol retinoide',
  salicylic_acid: 'ácido salicílico salicylic acid',
  glycolic_acid: 'ácido glicólico glycolic acid',
  mandelic_acid: 'ácido mandélico mandelic acid',
  azelaic_acid: 'ácido azelaico azelaic acid',
  vitamin_c: 'vitamina c ácido ascórbico',
  niacinamide: 'niacinamida niacinamide',
  tranexamic_acid: 'ácido tranexâmico tranexamic acid',
  kojic_acid: 'ácido kójico kojic acid',
  arbutin: 'arbutina',
  peptides: 'peptídeos peptides',
  bakuchiol: 'bakuchiol',
  caffeine: 'cafeína caffeine',
  centella: 'centella asiática cica',
  ceramides: 'ceramidas ceramides',
  hyaluronic_acid: 'ácido hialurônico hyaluronic acid',
  panthenol: 'pantenol panthenol',
  zinc_pca: 'zinco pca',
  squalane: 'esqualano squalane',
  shea_butter: 'manteiga karité shea butter',
  aloe: 'aloe vera babosa',
  allantoin: 'alantoína allantoin',
  zinc_oxide: 'óxido zinco zinc oxide',
  iron_oxides: 'óxidos ferro iron oxides',
  vitamin_e: 'vitamina e',
  lactic_acid: 'ácido lático lactic acid',
  glycerin: 'glicerina glycerin',
};

/** Punctuation only separates words, so no character of a query is an operator. */
export function splitSearchWords(text: string): string[] {
  const joinedText = normalizeText(text)
    .replace(/['’]/g, '')
    // As a prefix, the "c" of "vitamina C" would match any word that starts with it.
    .replace(/\bvit(?:amina?)?\.? ([a-ek]\d{0,2})\b/g, 'vitamina$1')
    .replace(/\b(fps|spf)(?=\d)/g, '$1 ');
  return joinedText.match(/[\p{L}\d]+/gu) ?? [];
}

/** The distinct words that a product must match. Stop words count only when nothing else is typed. */
export function getQueryWords(query: string): string[] {
  const words = [...new Set(splitSearchWords(query))];
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}
