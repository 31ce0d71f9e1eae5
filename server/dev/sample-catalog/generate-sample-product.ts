import { createHash } from 'node:crypto';
import type { ProductRow } from '../../src/catalog/catalog.tables.js';
import { getExclusions } from '../../src/catalog/eligibility.js';
import { matchIngredient } from '../../src/catalog/ingredients/match-ingredient.js';
import { memoize } from '../../src/common/text/memoize.js';
import { SeededRandom } from '../seeded-random.js';
import { ENTRY_BRANDS, SAMPLE_BRANDS, type SampleBrand } from './sample-brands.js';
import { SAMPLE_FORMULAS, type SampleFormula } from './sample-formulas.js';

export interface SampleProduct {
  row: ProductRow;
  /** The price that the product's offers vary around. */
  listPriceCents: number;
}

const ADDITIVE_PROBABILITY = 0.7;
const UV_FILTERS = ['Ethylhexyl Triazone', 'Bis-Ethylhexyloxyphenol Methoxyphenyl Triazine'];
const STABILIZERS = ['1,2-Hexanediol', 'Caprylyl Glycol', 'Disodium EDTA', 'Citric Acid'];

const sensitiveSkinGroups = getExclusions({
  skinType: 'sensitive',
  tone: null,
  budget: 'high',
  sensitivities: [],
  isPregnantOrBreastfeeding: false,
  age: 30,
}).map((exclusion) => exclusion.group);

const getIngredientMatch = memoize((name) => matchIngredient(name));

function irritatesSensitiveSkin(ingredient: string): boolean {
  return getIngredientMatch(ingredient).groups.some((group) => sensitiveSkinGroups.includes(group));
}

/** A version 4 UUID whose random bits are the hash of `name`. */
export function createSampleId(name: string): string {
  const hex = createHash('sha256').update(name).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-4$3-8$4-$5');
}

function pickAdditives(formula: SampleFormula, brand: SampleBrand, random: SeededRandom): string[] {
  if (random.getFloat() > ADDITIVE_PROBABILITY || brand.additives.length === 0) return [];
  if (formula.texture === 'cream') return ['Lanolin', ...brand.additives];
  if (formula.category === 'cleanser') return ['Sodium Laureth Sulfate', ...brand.additives];
  return brand.additives;
}

function createIngredientList(formula: SampleFormula, additives: string[], random: SeededRandom) {
  const keyInciNames = Object.values(formula.keyIngredients);
  const needsUvFilters = formula.spf !== undefined && !keyInciNames.includes('Zinc Oxide');
  return [
    ...new Set([
      'Aqua',
      ...(needsUvFilters ? UV_FILTERS : []),
      'Glycerin',
      ...keyInciNames,
      ...formula.baseIngredients,
      ...random.pickItems(STABILIZERS, 2),
      'Phenoxyethanol',
      ...additives,
    ]),
  ];
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/**
 * Product number `index`. Each pass over the formulas assigns them to other brands. The first pass
 * is unscented and within the low budget, so that every profile finds a product for every step.
 */
export function generateSampleProduct(index: number): SampleProduct {
  const random = new SeededRandom(`product-${index}`);
  const formulaIndex = index % SAMPLE_FORMULAS.length;
  const formula = getCyclicItem(SAMPLE_FORMULAS, index);
  const passIndex = Math.floor(index / SAMPLE_FORMULAS.length);
  const isEntryProduct = passIndex === 0;
  const brand = getCyclicItem(
    isEntryProduct ? ENTRY_BRANDS : SAMPLE_BRANDS,
    formulaIndex + passIndex,
  );
  const edition = Math.ceil(passIndex / SAMPLE_BRANDS.length);
  const line = edition > 1 ? `${brand.line} ${edition}` : brand.line;

  const additives = isEntryProduct ? [] : pickAdditives(formula, brand, random);
  const ingredients = createIngredientList(formula, additives, random);
  const isIrritant = ingredients.some(irritatesSensitiveSkin);
  const [minTone, maxTone] = formula.toneRange ?? [1, 6];
  const sku = `VC-${String(index + 1).padStart(5, '0')}`;

  return {
    listPriceCents: formula.basePriceCents * brand.priceFactor * (0.8 + random.getFloat() * 0.3),
    row: {
      id: createSampleId(sku),
      sku,
      name: isEntryProduct ? formula.name : `${formula.name} ${line}`,
      brand: brand.name,
      category: formula.category,
      skinTypes: formula.skinTypes.filter((skinType) => !isIrritant || skinType !== 'sensitive'),
      concerns: formula.concerns,
      minTone,
      maxTone,
      ingredients,
      isIngredientListComplete: null,
      keyIngredients: Object.keys(formula.keyIngredients),
      texture: formula.texture,
      spf: formula.spf ?? null,
      isTinted: formula.toneRange !== undefined,
      size: random.pickItem(formula.sizes),
      imageUrl: null,
      imageId: null,
      retiredAt: null,
    },
  };
}
