import { SENSITIVITIES } from '../../common/profile-options.js';
import { ACTIVE_PATTERNS } from './actives.js';
import { createWordPattern } from './ingredient-patterns.js';

/** The sensitivities that a user can declare, and the groups that only pregnancy or age excludes. */
export const INGREDIENT_GROUPS = [...SENSITIVITIES, 'arbutin', 'salicylic_acid', 'ahas'] as const;
export type IngredientGroup = (typeof INGREDIENT_GROUPS)[number];

const PERFUME = createWordPattern(
  'parfum\\w*',
  'perfume',
  'fragrance',
  'fragrancias?',
  'arom[ae]',
  'flavou?r',
  'essencia',
);

/** The fragrance allergens that labels must declare in Brazil or the EU, with common misspellings. */
const FRAGRANCE_ALLERGEN = createWordPattern(
  'limonen[eo]',
  'linal\\w+',
  'citronn?el(?:l?ol?)?',
  'gerani?ol?',
  'citral',
  '(?:iso)?eugeni?ol',
  'co?umarina?',
  'farnesol',
  '(?:amyl|hexyl|amil|hexil)?cinn?amal(?:dehyde|deido)?',
  '(?:(?:amyl)?cinnamyl|anise|anisyl|benzyl) ?alcohol',
  'alcool (?:(?:amil)?cinamico|cinamilico|anisico|anisilico|benzilico)',
  'benzyl (?:salicylate|benzoate|cinnamate)',
  '(?:salicilato|benzoato|cinamato) de benzila',
  'h[iy]drox[iy]citronell?al',
  'h[iy]drox[iy]-?isohex[iy]l',
  'meth?[iy]lpropional',
  '\\w*ionon[ae]',
  'methyl 2-octynoate',
  'evernia',
  'menth?ol',
  '(?<!ene |eno )(?:camphor|canfora)',
  'vanill?ina?',
  'terpineol',
  'pinen[eo]',
  'geranyl acetate',
);

const AROMATIC_PLANT = createWordPattern(
  ...`lavandula lavender lavanda melaleuca mentha\\w* peppermint spearmint menta hortela eucalyptus
    eucalipto rosmarinus rosemary alecrim citrus lemon limao orange laranja bergamota? grapefruit
    tangerina neroli pelargonium geranium geranio salvia sage cananga ylang pogostemon patchouli
    vetiveria vetiver thymus tomilho origanum ocimum cymbopogon lemongrass citronela litsea
    helichrysum juniperus cedrus cupressus pinus abies santalum sandalo boswellia commiphora
    cinnamomum canela eugenia cravo zingiber gengibre anthemis chamomilla matricaria ormenis
    jasminum jasmim leptospermum aniba artemisia foeniculum illicium myrtus laurus gaultheria
    melissa cistus elettaria myristica coriandrum`.split(/\s+/),
  'tea tree',
  'rosa (?:damascena|centifolia)',
  'rose flower',
);
/** Fatty oils are pressed from seeds and fruit; an oil from these parts of a plant is distilled. */
const DISTILLED_PART = createWordPattern(
  '(?:peel|wood|bark|herb|leaf|twig|needle|bud|flower|root) oil',
);
const OIL = createWordPattern('oils?', 'oleos?', 'huiles?');
const ESSENTIAL_OIL = createWordPattern(
  'essential oils?',
  'oleos? essencia(?:l|is)',
  'huiles? essentielles?',
);
/** Exceptions with no scent: chia, citrus seeds, and plants that are steeped in a carrier oil. */
const FATTY_OIL =
  /\bsalvia hispanica\b|\b(?:arnica|calendula|aloe|camellia)\b|\bcitrus\b.*\bseed oil\b/;

function isEssentialOil(name: string): boolean {
  if (ESSENTIAL_OIL.test(name)) return true;
  if (!OIL.test(name) || FATTY_OIL.test(name)) return false;
  return AROMATIC_PLANT.test(name) || DISTILLED_PART.test(name);
}

const NAMED_DRYING_ALCOHOL = createWordPattern(
  'alcoh?ol? (?:dena?t\\w*|desnaturado)',
  '(?:sd|denatured|ethyl|isopropyl) alcohol',
  'alcool (?:etilico|isopropilico|de cereais)',
  '(?<!ox[iy][ -])eth?anol',
  'isopropanol',
);
/** "Alcohol" with no word beside it that makes it another substance, such as "cetyl alcohol". */
const PLAIN_ALCOHOL =
  /(?:^|(?<!yl)[(/.:-] ?|\b(?:aqua|water\)?|glycerin) )alcoh?ol(?! ?(?:\w+(?:ico|ique|yl)|de lanolina|graxo)\b)\b/;

const SULFATE_SURFACTANT = createWordPattern(
  '(?:laur(?:yl|eth)|coc(?:o|eth)|myreth|oleth|pareth|trideceth)(?:-\\d+)?[ -]sul(?:f|ph)ate',
  '(?:laur(?:il|ete?)|coco)[ -]?(?:eter[ -]?)?sulfato',
  'sle?s',
);
const PARABEN = /paraben[eo]?s?\b/;
const LANOLIN = createWordPattern('lanolin[ae]?', 'lanolate', 'laneth', 'adeps lanae');

function isAha(name: string, isKeyIngredient: boolean): boolean {
  return (
    ACTIVE_PATTERNS.glycolic_acid.test(name) ||
    ACTIVE_PATTERNS.mandelic_acid.test(name) ||
    // Elsewhere in a list, lactic acid only adjusts the pH.
    (isKeyIngredient && ACTIVE_PATTERNS.lactic_acid.test(name))
  );
}

/** Each test takes a name from `normalizeIngredient`. */
export const GROUP_TESTS: Record<
  IngredientGroup,
  (name: string, isKeyIngredient: boolean) => boolean
> = {
  fragrance: (name) => PERFUME.test(name) || FRAGRANCE_ALLERGEN.test(name) || isEssentialOil(name),
  drying_alcohol: (name) => NAMED_DRYING_ALCOHOL.test(name) || PLAIN_ALCOHOL.test(name),
  essential_oils: isEssentialOil,
  retinoids: (name) => ACTIVE_PATTERNS.retinol.test(name),
  exfoliating_acids: (name, isKeyIngredient) =>
    ACTIVE_PATTERNS.salicylic_acid.test(name) || isAha(name, isKeyIngredient),
  sulfates: (name) => SULFATE_SURFACTANT.test(name),
  parabens: (name) => PARABEN.test(name),
  lanolin: (name) => LANOLIN.test(name),
  arbutin: (name) => ACTIVE_PATTERNS.arbutin.test(name),
  salicylic_acid: (name) => ACTIVE_PATTERNS.salicylic_acid.test(name),
  ahas: isAha,
};
