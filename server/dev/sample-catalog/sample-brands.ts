export interface SampleBrand {
  name: string;
  /** The product line that follows a product's name. */
  line: string;
  /** Multiplies a formula's base price. */
  priceFactor: number;
  /** Scents and preservatives that most of the brand's products contain. */
  additives: string[];
}

const PERFUME = ['Parfum', 'Limonene', 'Linalool'];
const PARABENS = ['Methylparaben', 'Propylparaben'];

/** Every formula has one unscented product from these brands, within the low budget. */
export const ENTRY_BRANDS: SampleBrand[] = [
  { name: 'Aurela', line: 'Equilíbrio', priceFactor: 1, additives: [] },
  { name: 'Dermavia', line: 'Essencial', priceFactor: 0.95, additives: [] },
  {
    name: 'Botanê',
    line: 'Jardim',
    priceFactor: 0.85,
    additives: ['Lavandula Angustifolia Oil', 'Linalool'],
  },
  { name: 'Solenne', line: 'Dia a Dia', priceFactor: 1, additives: PERFUME },
];

export const SAMPLE_BRANDS: SampleBrand[] = [
  ...ENTRY_BRANDS,
  { name: 'Maré Viva', line: 'Brisa', priceFactor: 0.7, additives: [...PERFUME, ...PARABENS] },
  { name: 'Pelívia', line: 'Pure', priceFactor: 1.3, additives: PARABENS },
  {
    name: 'Ipê Nativo',
    line: 'Raízes',
    priceFactor: 1.5,
    additives: ['Citrus Aurantium Dulcis Peel Oil', 'Limonene'],
  },
  { name: 'Cerânea', line: 'Barreira', priceFactor: 1.9, additives: [] },
  { name: 'Lumiara', line: 'Glow', priceFactor: 2.3, additives: PERFUME },
  { name: 'Nívora Lab', line: 'Pro', priceFactor: 2.8, additives: [] },
  { name: 'Veluma', line: 'Intense', priceFactor: 3.6, additives: ['Alcohol Denat.', 'Parfum'] },
  { name: 'Orvalle', line: 'Prestige', priceFactor: 5, additives: PERFUME },
];

/** Stores that sell every brand. Each brand also has a store of its own. */
export const RETAILER_NAMES = [
  'Farmácia Modelo',
  'Drogaria Exemplo',
  'Empório da Pele',
  'Perfumaria Alameda',
  'Farma Ipanema',
];
