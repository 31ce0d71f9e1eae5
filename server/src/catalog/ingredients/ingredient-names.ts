import { createWordPattern } from './ingredient-patterns.js';
import { matchIngredient } from './match-ingredient.js';

const MAX_BOTANICAL_WORD_COUNT = 9;

const splitPatterns = (text: string) => text.trim().split(/\s+/);

/** The stems and endings of chemical nomenclature, and common raw materials, in INCI and Portuguese. */
const CHEMICAL_WORD = createWordPattern(
  ...splitPatterns(String.raw`
    \w{2,}(?:yl|ila?|eth|ium|ate|ato|ide|ideo|ol|ene|eno|ane|ano|one|ona|ose|mer|mero|ic|ico|ite|ine?|ina|um)s?
    poly\w+ poli\w+ \w*glucan \w*paraben\w* \w*sorbitan\w*
    aqua water agua eau acid[eo]? alcool salt sal peg ppg pvp edta bh[at] pca ci urea ureia talco? mica
    silica clay argila zinco? iron ferro tin copper cobre sodio potassio magnesio calcio titanio
    aluminio sulfur enxofre esters? ether eter goma xanthan xantana starch amido cera cire \w*wax
    alba mineral honey mel collagen colageno caramel carvao charcoal hydrogenated hydrolyzed
    hidrogenad[oa] hidrolisad[oa] vitamina? parfum fragrance fragrancia perfume aroma denat coco`),
);

const PLANT_DERIVATIVE = createWordPattern(
  ...splitPatterns(`
    extract extrato extrait oil oleo huile butter manteiga beurre wax cera cire juice suco water
    powder gum ferment filtrate lysate flour starch protein sterols unsaponifiables`),
);

/** Words that join a sentence, and that no ingredient name holds. */
const SENTENCE_WORD = createWordPattern(
  ...splitPatterns(`
    the to for with your you is are that this it helps? skin para com que sua seu pele uma? ajuda
    contra pour avec peau`),
);

/** What a formula is dissolved or dispersed in. */
const BASE = createWordPattern(
  ...splitPatterns(String.raw`
    aqua water agua eau juice filtrate oil oleo huile butter manteiga beurre \w*wax cera cire
    gl[iy]cerin[ae]? gl[iy]col propanediol alcohol alcool \w*methicone \w*meticona \w*siloxan[eo]
    squalane esqualano paraffin\w* petrolat\w+ vaselin[ae] iso(?:do|hexa)decan[eo] \w*triglycerides?
    triglicer\w+ poly(?:iso)?butene polydecene octyldodecanol palmit?ate myristate cocoate isethionate
    acetate acetone talco? kaolin caulim mica starch amido`),
);

/** Preservatives, chelators, pH adjusters, thickeners and emulsifiers: on labels, never in adverts. */
const TECHNICAL_ADDITIVE = createWordPattern(
  ...splitPatterns(String.raw`
    (?:ph|f)enox[iy]eth?anol \w+parabeno? benzoat[eo] benzoico? sorbat[eo] sorbico? dehydroacet\w+
    \w*isoth?iazolinon[ae] ch?lor(?:ph|f)enesina? ethylhexylglycerin eth?ilh?exilglicerina
    \w*anediol \w*anodiol gl[iy]col levulin\w+ anisate hydroxyacetophenone biguanide hydantoin
    edta phytate bht citrat[eo] h[iy]drox[iy]d[eo] chloride cloreto trieth?anolamin[ae]
    tromethamine xanthan xantana carbomero? \w*cell?ulose \w*polymer \w*polimero \w*acr[iy]lat[eo]s?
    peg ppg pol[iy]s+orbat[eo] polyglyceryl poloxamer sorbitan[oa]? \w*stearate \w*estearato \w{3,}eth
    cete?(?:ar)?yl cetoestearilico cetilico (?:decyl|lauryl|coco).glucoside
    cocamidoprop[iy]l \w*triglycerides? cyclo\w+ isopropyl silicate tocopheryl lecithin limonene
    linalool citronellol geraniol benzyl ethylhexyl`),
);

/** An advert qualifies a scent, as in "fragrância suave"; a label only names it. */
const BARE_FRAGRANCE = /^(?:parfum|perfume|fragrance|fragrancia)(?: ?[(/].*)?$/;

const LATIN_ENDING = '(?:a|ae|us|um|is|es|i|ns|ex|ix|ys|os)';
/** "Ricinus Communis Seed Oil": a label's name for what an advert calls castor oil. */
const LATIN_LIPID = new RegExp(
  `^\\w+${LATIN_ENDING} \\w+(?:${LATIN_ENDING}|cacao)\\b.*\\b(?:oil|butter|wax)\\b`,
);

const BRACKETED_TEXT = /\([^()]*\)|\[[^[\]]*\]/g;

/** Each of these functions takes a name from `normalizeIngredient`. */
export function isIngredientName(name: string): boolean {
  if (SENTENCE_WORD.test(name)) return false;
  const words = name.replace(BRACKETED_TEXT, ' ').match(/[a-z]{3,}|\bci\b/g) ?? [];
  if (PLANT_DERIVATIVE.test(name) && words.length <= MAX_BOTANICAL_WORD_COUNT) return true;

  const chemicalWordCount = words.filter((word) => CHEMICAL_WORD.test(word)).length;
  if (chemicalWordCount > 0 && chemicalWordCount >= words.length / 2) return true;
  const { actives, groups } = matchIngredient(name);
  return words.length <= 3 && actives.length + groups.length > 0;
}

export const isBase = (name: string) => BASE.test(name);

export const isTechnicalAdditive = (name: string) =>
  TECHNICAL_ADDITIVE.test(name) || BARE_FRAGRANCE.test(name);

export const isLatinLipid = (name: string) => LATIN_LIPID.test(name);
