import type { terms as source } from '../pt-BR/terms';
import type { Translation } from '../translation';

export const terms: Translation<typeof source> = {
  skinType: {
    dry: 'Dry',
    oily: 'Oily',
    combination: 'Combination',
    normal: 'Normal',
    sensitive: 'Sensitive',
  },
  skinTypeTitle: {
    dry: '*Dry* skin',
    oily: '*Oily* skin',
    combination: '*Combination* skin',
    normal: '*Normal* skin',
    sensitive: '*Sensitive* skin',
  },
  skinTypePhrase: {
    dry: 'dry skin',
    oily: 'oily skin',
    combination: 'combination skin',
    normal: 'normal skin',
    sensitive: 'sensitive skin',
  },
  metric: { texture: 'Texture', oiliness: 'Oiliness' },
  concern: {
    acne: 'Breakouts',
    spots: 'Dark spots',
    redness: 'Redness',
    wrinkles: 'Fine lines',
    pores: 'Visible pores',
    dehydration: 'Dry look',
    dark_circles: 'Dark circles',
  },
  category: {
    cleanser: 'Cleanser',
    toner: 'Toner',
    serum: 'Serum',
    treatment: 'Targeted care',
    eye: 'Eye care',
    moisturizer: 'Moisturiser',
    sunscreen: 'Sunscreen',
  },
  period: { am: 'Morning', pm: 'Night' },
  budget: { low: 'Budget', mid: 'Mid-range', high: 'No limit' },
  climate: { humid: 'Humid', dry: 'Dry', temperate: 'Mild', cold: 'Cold' },
  sensitivity: {
    fragrance: 'Fragrance',
    drying_alcohol: 'Alcohol',
    essential_oils: 'Essential oils',
    retinoids: 'Retinoids',
    exfoliating_acids: 'Exfoliating acids',
    sulfates: 'Sulfates',
    parabens: 'Parabens',
    lanolin: 'Lanolin',
  },
};
