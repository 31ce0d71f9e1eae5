import type { ConcernKey } from '../../common/skin-options.js';
import { createWordPattern } from './ingredient-patterns.js';

export const ACTIVE_PATTERNS = {
  retinol: createWordPattern(
    'retinol',
    'retinal(?:dehyde|deido)?',
    'retin[iy]l[ao]?',
    'retinoat[eo]',
    'vitamina? a',
  ),
  salicylic_acid: createWordPattern(
    'salic[iy]li?c acid',
    'acid[oe] (?:capriloil )?salic[iy]li(?:co|que)',
    'betaine salicylate',
  ),
  glycolic_acid: createWordPattern('glycolic acid', 'acid[oe] gl[iy]coli(?:co|que)'),
  mandelic_acid: createWordPattern('mandelic acid', 'acid[oe] mandeli(?:co|que)'),
  azelaic_acid: createWordPattern('azelaic acid', 'acido azelaico', 'azeloyl', 'azeloglicina'),
  // Ascorbyl palmitate protects a formula's oils and is too dilute to act on the skin.
  vitamin_c: createWordPattern(
    'ascorbic[oa]?',
    '(?<!palmitato de |palmitate )ascorb[iy]la?(?! palmitate)',
    'ascorbat[eo]',
    'vitamina? c',
  ),
  niacinamide: createWordPattern('niacinamid[ae]', 'nicotinamid[ae]', 'vitamina? b3'),
  tranexamic_acid: createWordPattern('tranexamico?'),
  kojic_acid: createWordPattern('kojico?'),
  arbutin: createWordPattern('(?:deoxy|alpha|alfa)?arbutina?'),
  peptides: createWordPattern('\\w*peptid(?:es?|eos?|os?)'),
  bakuchiol: createWordPattern('bakuchiol'),
  caffeine: createWordPattern('caff?ein[ae]'),
  centella: createWordPattern('centel[lh]?a', 'cica', 'madecassosid[eo]+', 'asiaticosid[eo]+'),
  ceramides: createWordPattern('ceramid[ae]s?'),
  hyaluronic_acid: createWordPattern('h[iy]aluron(?:ico?|ique|at[eo])'),
  panthenol: createWordPattern('(?:dex)?panth?enol', '(?:pro)?vitamina? b5'),
  zinc_pca: createWordPattern('zinco? pca', 'pca de zinco'),
  squalane: createWordPattern('squalane', 'esqualano'),
  shea_butter: createWordPattern('butyrospermum', 'shea butter', 'karite'),
  aloe: createWordPattern('aloe', 'babosa'),
  allantoin: createWordPattern('all?antoina?'),
  zinc_oxide: createWordPattern('zinc oxide', 'oxido de zinco'),
  iron_oxides: createWordPattern('iron oxides?', 'oxidos? de ferro'),
  vitamin_e: createWordPattern('toco(?:ph|f)er(?:ol|yl|ila?)', 'vitamina? e'),
  lactic_acid: createWordPattern('lactic acid', 'acid[oe] lac?ti(?:co|que)'),
  glycerin: createWordPattern('(?<!yl[ -]|acid/)gl[iy]cer(?:in[ae]?|ol)(?! stearate)'),
};

export type Active = keyof typeof ACTIVE_PATTERNS;

export const ACTIVES = Object.keys(ACTIVE_PATTERNS) as Active[];

export const ACTIVES_BY_CONCERN: Record<ConcernKey, readonly Active[]> = {
  acne: ['salicylic_acid', 'azelaic_acid'],
  spots: ['vitamin_c', 'niacinamide', 'tranexamic_acid', 'kojic_acid', 'glycolic_acid'],
  redness: ['panthenol', 'centella', 'niacinamide', 'azelaic_acid'],
  wrinkles: ['retinol', 'peptides', 'vitamin_c'],
  pores: ['niacinamide', 'salicylic_acid'],
  dehydration: ['hyaluronic_acid', 'glycerin', 'ceramides'],
  dark_circles: ['caffeine', 'vitamin_c'],
};
