import type { ProductCategory, ProductTexture } from '../../src/catalog/product-options.js';
import { SKIN_TYPES, type SkinType } from '../../src/common/skin-options.js';
import { SAMPLE_CLAIMS, type SampleClaim } from './sample-claims.js';

interface Form {
  name: string;
  texture: ProductTexture;
  skinTypes: readonly SkinType[];
  baseIngredients: string[];
}

interface Variant {
  name: string;
  claim: keyof typeof SAMPLE_CLAIMS;
  spf?: number;
  /** Only a tinted product has a tone range. */
  toneRange?: [minTone: number, maxTone: number];
}

/** Every form of a family exists in every variant. */
interface Family {
  category: ProductCategory;
  basePriceCents: number;
  sizes: string[];
  forms: Form[];
  variants: Variant[];
}

export interface SampleFormula
  extends Omit<Family, 'forms' | 'variants'>, Form, Omit<Variant, 'claim'>, SampleClaim {}

const OILY_TYPES: SkinType[] = ['oily', 'combination', 'normal', 'sensitive'];
const DRY_TYPES: SkinType[] = ['dry', 'normal', 'sensitive'];

const GEL_BASE = ['Propanediol', 'Carbomer', 'Silica', 'Xanthan Gum'];
const LIQUID_BASE = ['Butylene Glycol', 'Betaine', 'Polysorbate 20'];
const FLUID_BASE = ['Propanediol', 'Pentylene Glycol', 'Hydroxyethylcellulose'];
const CREAM_BASE = [
  'Caprylic/Capric Triglyceride',
  'Cetearyl Alcohol',
  'Glyceryl Stearate',
  'Dimethicone',
];
const SURFACTANTS = ['Cocamidopropyl Betaine', 'Decyl Glucoside', 'Sodium Cocoyl Glutamate'];

const createForm = (
  name: string,
  texture: ProductTexture,
  skinTypes: readonly SkinType[],
  baseIngredients: string[],
): Form => ({ name, texture, skinTypes, baseIngredients });

const FAMILIES: Family[] = [
  {
    category: 'serum',
    basePriceCents: 6200,
    sizes: ['30 ml', '30 ml', '15 ml', '50 ml'],
    forms: [
      createForm('Sérum', 'fluid', SKIN_TYPES, FLUID_BASE),
      createForm('Sérum em Gel', 'gel', OILY_TYPES, GEL_BASE),
    ],
    variants: [
      { name: 'Niacinamida 5%', claim: 'niacinamide' },
      { name: 'Vitamina C 10%', claim: 'vitaminC' },
      { name: 'Ácido Hialurônico', claim: 'hyaluronic' },
      { name: 'Calmante Cica', claim: 'cica' },
      { name: 'Firmador Peptídeos', claim: 'peptides' },
      { name: 'Uniformizador Tranexâmico', claim: 'tranexamic' },
      { name: 'Clareador Alfa-Arbutin', claim: 'arbutin' },
      { name: 'Azelaico 5%', claim: 'azelaic' },
      { name: 'Retinol 0,3%', claim: 'retinol' },
    ],
  },
  {
    category: 'cleanser',
    basePriceCents: 4400,
    sizes: ['150 ml', '200 ml', '120 ml', '300 ml'],
    forms: [
      createForm('Gel de Limpeza', 'gel', OILY_TYPES, SURFACTANTS),
      createForm('Espuma de Limpeza', 'foam', SKIN_TYPES, SURFACTANTS),
      createForm('Creme de Limpeza', 'cream', DRY_TYPES, ['Decyl Glucoside', ...CREAM_BASE]),
    ],
    variants: [
      { name: 'Suave', claim: 'basic' },
      { name: 'Calmante', claim: 'cica' },
      { name: 'Purificante', claim: 'salicylic' },
      { name: 'Niacinamida', claim: 'niacinamide' },
      { name: 'Hidratante', claim: 'ceramides' },
      { name: 'Vitamina C', claim: 'vitaminC' },
    ],
  },
  {
    category: 'toner',
    basePriceCents: 3900,
    sizes: ['200 ml', '120 ml'],
    forms: [
      createForm('Tônico', 'liquid', SKIN_TYPES, LIQUID_BASE),
      createForm('Loção Tônica', 'lotion', DRY_TYPES, FLUID_BASE),
    ],
    variants: [
      { name: 'Hidratante', claim: 'hyaluronic' },
      { name: 'Calmante', claim: 'cica' },
      { name: 'Niacinamida', claim: 'niacinamide' },
      { name: 'Glicólico 7%', claim: 'glycolic' },
      { name: 'Salicílico 1%', claim: 'salicylic' },
    ],
  },
  {
    category: 'treatment',
    basePriceCents: 6400,
    sizes: ['30 g', '40 g', '15 g'],
    forms: [
      createForm('Gel Facial', 'gel', OILY_TYPES, GEL_BASE),
      createForm('Creme Facial', 'cream', DRY_TYPES, CREAM_BASE),
    ],
    variants: [
      { name: 'Salicílico 2%', claim: 'salicylic' },
      { name: 'Azelaico 10%', claim: 'azelaic' },
      { name: 'Renovador Retinol', claim: 'retinol' },
      { name: 'Glicólico 8%', claim: 'glycolic' },
      { name: 'Antimanchas', claim: 'tranexamic' },
      { name: 'Reparador Cica', claim: 'cica' },
      { name: 'Niacinamida 10%', claim: 'niacinamide' },
      { name: 'Multipeptídeos', claim: 'peptides' },
    ],
  },
  {
    category: 'eye',
    basePriceCents: 5600,
    sizes: ['15 g', '20 g'],
    forms: [
      createForm('Gel para Olhos', 'gel', OILY_TYPES, GEL_BASE),
      createForm('Creme para Olhos', 'cream', SKIN_TYPES, CREAM_BASE),
    ],
    variants: [
      { name: 'Cafeína 3%', claim: 'caffeine' },
      { name: 'Iluminador', claim: 'vitaminC' },
      { name: 'Firmador', claim: 'peptides' },
      { name: 'Hialurônico', claim: 'hyaluronic' },
    ],
  },
  {
    category: 'moisturizer',
    basePriceCents: 4900,
    sizes: ['50 g', '40 g', '100 g'],
    forms: [
      createForm('Gel Hidratante', 'gel', OILY_TYPES, GEL_BASE),
      createForm('Gel-Creme Hidratante', 'gel_cream', SKIN_TYPES, [...GEL_BASE, 'Dimethicone']),
      createForm('Loção Hidratante', 'lotion', SKIN_TYPES, ['Propanediol', ...CREAM_BASE]),
      createForm('Creme Hidratante', 'cream', [...DRY_TYPES, 'combination'], CREAM_BASE),
    ],
    variants: [
      { name: 'Leve', claim: 'hyaluronic' },
      { name: 'Ceramidas', claim: 'ceramides' },
      { name: 'Calmante', claim: 'cica' },
      { name: 'Niacinamida', claim: 'niacinamide' },
      { name: 'Firmador', claim: 'peptides' },
    ],
  },
  {
    category: 'sunscreen',
    basePriceCents: 6500,
    sizes: ['40 g', '50 g', '60 g'],
    forms: [
      createForm('Protetor Solar Fluido', 'fluid', SKIN_TYPES, FLUID_BASE),
      createForm('Protetor Solar Gel', 'gel', OILY_TYPES, GEL_BASE),
      createForm('Protetor Solar Creme', 'cream', [...DRY_TYPES, 'combination'], CREAM_BASE),
    ],
    variants: [
      { name: 'FPS 30', claim: 'basic', spf: 30 },
      { name: 'Hidratante FPS 50', claim: 'hyaluronic', spf: 50 },
      { name: 'Niacinamida FPS 60', claim: 'niacinamide', spf: 60 },
      { name: 'Antioxidante FPS 70', claim: 'vitaminC', spf: 70 },
      { name: 'Mineral FPS 50', claim: 'mineral', spf: 50 },
      { name: 'Cor Clara FPS 60', claim: 'tinted', spf: 60, toneRange: [1, 2] },
      { name: 'Cor Média FPS 60', claim: 'tinted', spf: 60, toneRange: [3, 4] },
      { name: 'Cor Escura FPS 60', claim: 'tinted', spf: 60, toneRange: [5, 6] },
    ],
  },
];

export const SAMPLE_FORMULAS: SampleFormula[] = FAMILIES.flatMap(({ forms, variants, ...family }) =>
  forms.flatMap((form) =>
    variants.map(({ claim, ...variant }) => ({
      ...family,
      ...form,
      ...variant,
      ...SAMPLE_CLAIMS[claim],
      concerns: SAMPLE_CLAIMS[claim].concerns.filter(
        (concern) => concern !== 'dark_circles' || family.category === 'eye',
      ),
      name: `${form.name} ${variant.name}`,
    })),
  ),
);
