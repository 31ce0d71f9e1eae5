import type { Schemas } from '@/api/types';
import { activeColors, type ActiveColors, brandColors, fonts, packageColors } from '@/theme';
import { PACKAGE_SHAPES, type PackageShape, type PackageShapeName } from './packageShapes';

type Summary = Schemas['ProductSummary'];

/** A product that the user typed in has only the first two. */
export type DrawnProduct = Pick<Summary, 'brand' | 'category'> &
  Partial<Pick<Summary, 'name' | 'size' | 'texture' | 'spf' | 'keyActives'>>;

export interface PackageDesign {
  shape: PackageShape;
  colors: PackageFinish;
  brandFont: string;
  /** The large mark on the label: the SPF, or the main active as Brazilian packages print it. */
  symbol: string | undefined;
  /** Below the symbol: the concentration, or else the size. */
  detail: string;
}

interface PackageFinish {
  body: string;
  closure: string;
  trim: string;
  text: string;
  symbol: string;
  /** A paper label behind the text. */
  panel?: string;
  /** Colours the foot of the body. */
  band?: string;
}

const ACTIVE_MARKS: Record<Schemas['Active'], [symbol: string, keyof typeof activeColors]> = {
  retinol: ['Retinol', 'violet'],
  salicylic_acid: ['BHA', 'teal'],
  glycolic_acid: ['AHA', 'pink'],
  mandelic_acid: ['AHA', 'sand'],
  lactic_acid: ['AHA', 'slate'],
  azelaic_acid: ['Azelaico', 'yellow'],
  vitamin_c: ['C', 'orange'],
  niacinamide: ['B3', 'pink'],
  tranexamic_acid: ['TXA', 'violet'],
  kojic_acid: ['Kójico', 'yellow'],
  arbutin: ['Arbutin', 'slate'],
  peptides: ['Peptídeos', 'sand'],
  bakuchiol: ['Bakuchiol', 'violet'],
  caffeine: ['Cafeína', 'sand'],
  centella: ['Cica', 'green'],
  ceramides: ['Ceramidas', 'teal'],
  hyaluronic_acid: ['HA', 'blue'],
  panthenol: ['B5', 'blue'],
  zinc_pca: ['Zn', 'teal'],
  squalane: ['Esqualano', 'yellow'],
  shea_butter: ['Karité', 'sand'],
  aloe: ['Aloe', 'green'],
  allantoin: ['', 'slate'],
  zinc_oxide: ['Zn', 'yellow'],
  iron_oxides: ['', 'sand'],
  vitamin_e: ['E', 'yellow'],
  glycerin: ['', 'slate'],
};

/** The first entry is the category's usual package, and the others follow its textures. */
const SHAPES_BY_CATEGORY: Record<
  Summary['category'],
  [PackageShapeName, Partial<Record<NonNullable<Summary['texture']>, PackageShapeName>>]
> = {
  cleanser: ['pump', { foam: 'foamer', cream: 'tube', liquid: 'bottle', balm: 'jar' }],
  toner: ['bottle', { lotion: 'flask' }],
  serum: ['dropper', { gel: 'airless', cream: 'airless' }],
  treatment: ['nozzle', { cream: 'tube', fluid: 'airless', liquid: 'dropper', oil: 'dropper' }],
  eye: ['nozzle', { cream: 'jar', balm: 'jar', fluid: 'dropper' }],
  moisturizer: ['jar', { gel: 'tube', lotion: 'pump', fluid: 'airless', oil: 'dropper' }],
  sunscreen: ['tube', { fluid: 'flask', lotion: 'flask', gel: 'airless' }],
};

const BRAND_FONTS = [fonts.serif, fonts.semibold, fonts.serifItalic];

function listFinishes(ink: string, pastel: string, active: ActiveColors): PackageFinish[] {
  const { white, porcelain, paper, amber, charcoal, gold, silver } = packageColors;
  const darkText = { text: ink, symbol: active.strong };
  return [
    { ...darkText, body: porcelain, closure: ink, trim: silver, band: active.strong },
    { ...darkText, body: pastel, closure: ink, trim: white, panel: white },
    { body: ink, closure: gold, trim: pastel, text: white, symbol: active.light },
    { body: active.light, closure: white, trim: ink, text: ink, symbol: ink },
    { ...darkText, body: amber, closure: charcoal, trim: gold, panel: paper },
    { body: active.strong, closure: porcelain, trim: silver, text: white, symbol: white },
  ];
}

function hashText(text: string): number {
  return [...text].reduce((hash, character) => (hash * 243 + character.charCodeAt(0)) % 999_983, 0);
}

function getActiveMark({ keyActives, category }: DrawnProduct) {
  const mainActive = keyActives?.[0];
  return mainActive
    ? ACTIVE_MARKS[mainActive]
    : (['', category === 'sunscreen' ? 'yellow' : 'slate'] as const);
}

export function getProductColors(product: DrawnProduct): ActiveColors {
  return activeColors[getActiveMark(product)[1]];
}

/** The brand sets the finish and the lettering, the texture the shape, and the active the colour. */
export function getPackageDesign(product: DrawnProduct, spfLabel: string): PackageDesign {
  const { brand, category, texture, spf } = product;
  // Each choice consumes a part of the hash, so that the three are independent.
  let seed = hashText(brand.toLowerCase());
  const pickItem = <Item>(items: readonly Item[]): Item => {
    const item = items[seed % items.length] as Item;
    seed = Math.floor(seed / items.length);
    return item;
  };
  const { ink, pastel } = pickItem(brandColors);
  const [usualShape, shapesByTexture] = SHAPES_BY_CATEGORY[category];
  const shapeName = texture === 'stick' ? 'stick' : texture && shapesByTexture[texture];
  const concentration = product.name?.match(/\d+(?:[.,]\d+)? ?%/)?.[0];

  return {
    shape: PACKAGE_SHAPES[shapeName || usualShape],
    colors: pickItem(listFinishes(ink, pastel, getProductColors(product))),
    brandFont: pickItem(BRAND_FONTS),
    symbol: spf ? `${spf}` : getActiveMark(product)[0] || undefined,
    detail: spf ? spfLabel : (concentration ?? product.size?.slice(0, 10) ?? ''),
  };
}
