import { describe, expect, it } from 'vitest';
import { isFullList } from './is-full-list.js';
import { splitIngredients } from './split-ingredients.js';

const isFullText = (text: string, isMarkedComplete: boolean | null = null) =>
  isFullList(splitIngredients(text), isMarkedComplete);

const SLOGANS = [
  'Ingredientes disponíveis no site da marca',
  'Conheça a loja oficial Aurela',
  '*Origem vegetal',
  'não informado',
  '-Aveia: acalma a pele. -Vitamina E: protege contra o ressecamento.',
  'Sem parabenos, sem sulfatos, sem fragrância, sem óleo mineral',
  'Livre de óleo mineral, parabenos, EDTA, BHT e silicones',
  'Não contém: óleo mineral, fenoxietanol, EDTA, BHT',
  'Hidrata, acalma, renova, protege',
  'Vegano, dermatologicamente testado, toque seco, resistente à água',
  'Principais ingredientes: Aqua, Glycerin, Carbomer',
  'Aqua, Glycerin, Carbomer, Phenoxyethanol...',
  'Aqua, Glycerin, Carbomer, Phenoxyethanol, …',
  'Aqua, Glycerin, Carbomer, Phenoxyethanol, entre outros',
];

const HIGHLIGHTS = [
  'Squalane',
  'Niacinamida, Pantenol',
  'Água termal, Niacinamida, Fragrância suave',
  'Aqua, Glycerin, Niacinamide',
  'Água termal, Niacinamida, Pantenol, Ácido Hialurônico, Ceramidas, Vitamina E',
  'Óleo de Argan, Manteiga de Karité, Tocoferol',
  'Glicerina, Ácido Salicílico, Sílica, Zinco',
  'Manteiga de Karité, Dimeticona, Pantenol',
  'Água termal, Ácido cítrico, Ácido glicólico',
  'Water, Retinol, Ascorbyl Glucoside, Ceramide NP',
  'Ácido Glicólico, Ácido Cítrico, Niacinamida, Óleo de Jojoba',
];

describe('isFullList', () => {
  it.each([
    'Aqua, Glycerin, Bakuchiol, Squalane, Xanthan Gum, Phenoxyethanol',
    'Aqua, Glycerin, Poloxamer 184, Panthenol, Phenoxyethanol',
    'Água, Glicerina, Álcool Cetoestearílico, Pantenol, Goma Xantana, Fenoxietanol',
    'Água purificada; Lauriletersulfato de sódio; Cocamidopropil betaína; Cloreto de sódio; Perfume',
    'Ricinus Communis Seed Oil, Cera Alba, Tocopherol',
    'Centaurea Cyanus Flower Water, Sodium Benzoate, Potassium Sorbate',
    'Zinc Oxide 12%, Octocrylene, Homosalate, Aqua, Dimethicone, Silica, Glycerin, Phenoxyethanol',
    'Aqua, Glycerin, Niacinamide, Carbomer, Phenoxyethanol. *Origem vegetal',
    'Aqua, Glycerin, Niacinamide, Carbomer, Phenoxyethanol. Sem parabenos.',
  ])('accepts %s', (text) => {
    expect(isFullText(text)).toBe(true);
  });

  it.each([...SLOGANS, ...HIGHLIGHTS, ''])('rejects %j', (text) => {
    expect(isFullText(text)).toBe(false);
  });

  it.each(HIGHLIGHTS)('accepts %s when it is marked complete', (text) => {
    expect(isFullText(text, true)).toBe(true);
  });

  it.each(SLOGANS)('rejects %s even when it is marked complete', (text) => {
    expect(isFullText(text, true)).toBe(false);
  });

  it('rejects a list that is marked incomplete', () => {
    expect(isFullText('Aqua, Glycerin, Xanthan Gum, Phenoxyethanol', false)).toBe(false);
  });
});
