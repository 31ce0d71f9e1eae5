import type { ConcernKey } from '../../src/common/skin-options.js';

/** What a product is sold for, and the ingredients behind it. */
export interface SampleClaim {
  /** The name on the front of the package, and its INCI name. */
  keyIngredients: Record<string, string>;
  concerns: ConcernKey[];
}

export const SAMPLE_CLAIMS = {
  basic: {
    keyIngredients: { Glicerina: 'Glycerin', Alantoína: 'Allantoin' },
    concerns: ['dehydration'],
  },
  niacinamide: {
    keyIngredients: { Niacinamida: 'Niacinamide', 'Zinco PCA': 'Zinc PCA' },
    concerns: ['pores', 'spots', 'redness'],
  },
  salicylic: {
    keyIngredients: { 'Ácido salicílico': 'Salicylic Acid', 'Zinco PCA': 'Zinc PCA' },
    concerns: ['acne', 'pores'],
  },
  azelaic: {
    keyIngredients: { 'Ácido azelaico': 'Azelaic Acid', Alantoína: 'Allantoin' },
    concerns: ['acne', 'redness'],
  },
  vitaminC: {
    keyIngredients: { 'Vitamina C': '3-O-Ethyl Ascorbic Acid', 'Vitamina E': 'Tocopherol' },
    concerns: ['spots', 'wrinkles', 'dark_circles'],
  },
  tranexamic: {
    keyIngredients: { 'Ácido tranexâmico': 'Tranexamic Acid', Niacinamida: 'Niacinamide' },
    concerns: ['spots'],
  },
  arbutin: {
    keyIngredients: { 'Alfa-arbutin': 'Alpha-Arbutin', 'Ácido kójico': 'Kojic Acid' },
    concerns: ['spots'],
  },
  glycolic: {
    keyIngredients: {
      'Ácido glicólico': 'Glycolic Acid',
      'Aloe vera': 'Aloe Barbadensis Leaf Juice',
    },
    concerns: ['spots'],
  },
  cica: {
    keyIngredients: { 'Centella asiática': 'Centella Asiatica Extract', Pantenol: 'Panthenol' },
    concerns: ['redness'],
  },
  retinol: {
    keyIngredients: { Retinol: 'Retinol', Esqualano: 'Squalane' },
    concerns: ['wrinkles'],
  },
  peptides: {
    keyIngredients: { Peptídeos: 'Palmitoyl Tripeptide-1', Bakuchiol: 'Bakuchiol' },
    concerns: ['wrinkles'],
  },
  hyaluronic: {
    keyIngredients: { 'Ácido hialurônico': 'Sodium Hyaluronate', Pantenol: 'Panthenol' },
    concerns: ['dehydration'],
  },
  ceramides: {
    keyIngredients: { Ceramidas: 'Ceramide NP', Esqualano: 'Squalane' },
    concerns: ['dehydration'],
  },
  caffeine: {
    keyIngredients: { Cafeína: 'Caffeine', 'Ácido hialurônico': 'Sodium Hyaluronate' },
    concerns: ['dark_circles'],
  },
  mineral: {
    keyIngredients: { 'Óxido de zinco': 'Zinc Oxide', Pantenol: 'Panthenol' },
    concerns: ['redness'],
  },
  tinted: {
    keyIngredients: {
      'Óxidos de ferro': 'Iron Oxides',
      Niacinamida: 'Niacinamide',
      'Ácido hialurônico': 'Sodium Hyaluronate',
      'Vitamina C': 'Ascorbyl Glucoside',
    },
    concerns: ['spots', 'pores', 'redness', 'dehydration', 'wrinkles'],
  },
} satisfies Record<string, SampleClaim>;
