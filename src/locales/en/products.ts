import type { products as source } from '../pt-BR/products';
import type { Translation } from '../translation';

export const products: Translation<typeof source> = {
  title: 'Products',
  overline: 'Catalogue',
  count_zero: 'No products',
  count_one: '{{formattedCount}} product',
  count_other: '{{formattedCount}} products',
  search: 'Product, brand or ingredient',
  shortSearch: 'Search products',
  storeCount_one: 'at {{count}} store',
  storeCount_other: 'compare {{count}} stores',
  spf: 'SPF',
  priceDrop: 'Down {{percent}}%',
  noOffer: 'No offer right now',
  analysisHint: 'Take an analysis to filter by your skin type and tone too.',
  noResults: {
    title: 'Nothing *here*',
    message: 'Try another word or fewer filters.',
    action: 'Clear search and filters',
  },
  emptyCatalog: {
    title: 'Catalogue *on its way*',
    message: 'Products appear here as soon as they are listed.',
    action: 'Refresh',
  },
  filters: {
    title: 'Filters',
    forMySkin: 'For my skin',
    clear: 'Clear',
    show_zero: 'No products',
    show_one: 'Show {{formattedCount}} product',
    show_other: 'Show {{formattedCount}} products',
    showResults: 'Show products',
    section: {
      sort: 'Sort',
      category: 'Category',
      brand: 'Brand',
      price: 'Price',
      skinType: 'Skin type',
    },
    sort: {
      relevance: 'Relevance',
      price_asc: 'Lowest price',
      price_desc: 'Highest price',
    },
    price: {
      upTo: 'Up to R$ {{max}}',
      between: 'R$ {{min}} to {{max}}',
      above: 'Over R$ {{min}}',
    },
  },
  detail: {
    spf: 'SPF {{spf}}',
    tinted: 'Tinted',
    allSkinTypes: 'All skin types',
    tone: 'Tone {{min}}',
    toneRange: 'Tones {{min}} to {{max}}',
    keyIngredients: 'Key ingredients',
    fullList: 'Full ingredient list',
    noIngredientList: 'The brand has not given the full list yet.',
  },
  texture: {
    gel: 'Gel',
    gel_cream: 'Gel cream',
    cream: 'Cream',
    lotion: 'Lotion',
    fluid: 'Fluid',
    liquid: 'Liquid',
    foam: 'Foam',
    oil: 'Oil',
    balm: 'Balm',
    stick: 'Stick',
  },
  offers: {
    title: 'Where to buy',
    lowest: 'Lowest price',
    stale: 'Price may have changed',
    checkedToday: 'Checked today',
    checkedYesterday: 'Checked yesterday',
    checkedOn: 'Checked on {{date}}',
    footnote: 'The official store’s price, with no markup. Shipping not included.',
    none: 'No official store has this product right now. Check again in a few days.',
    retiredTitle: 'No longer listed',
    retired: 'Viço no longer compares or suggests this product.',
    openFailed: 'The store did not open. Try again.',
  },
  fit: {
    title: {
      match: 'A match for your skin',
      mismatch: 'Not ideal for you',
      overBudget: 'Over your budget',
      unknown: 'Is it a match for you?',
    },
    unknown: 'Take an analysis to see whether it suits your skin.',
    suitsSkinType: 'Made for {{skinType}}.',
    helpsWith: 'Helps with {{concerns}}.',
    freeOf: 'Free of {{groups}}.',
    withinBudget: 'Fits your budget.',
    mismatch: {
      skin_type: 'Not made for {{skinType}}.',
      tone: 'Made for other skin tones.',
      budget: 'Its lowest price is above the limit in your profile.',
      no_ingredient_list:
        'Without the full list, we cannot check for the ingredients that you should avoid.',
    },
    conflict: {
      sensitivity: 'Contains {{group}} ({{ingredients}}), which you prefer to avoid.',
      pregnancy: 'Contains {{group}} ({{ingredients}}): avoid while pregnant or breastfeeding.',
      age: 'Contains {{group}} ({{ingredients}}): not suggested under 18.',
      sensitive_skin: 'Contains {{group}} ({{ingredients}}), which can irritate sensitive skin.',
    },
  },
  active: {
    retinol: {
      name: 'retinol',
      benefit: 'Renews the skin and softens fine lines. Use at night only.',
    },
    salicylic_acid: {
      name: 'salicylic acid',
      benefit: 'Exfoliates, clears pores and helps with breakouts.',
    },
    glycolic_acid: {
      name: 'glycolic acid',
      benefit: 'Exfoliates the surface and evens out the tone.',
    },
    mandelic_acid: {
      name: 'mandelic acid',
      benefit: 'Exfoliates gradually and improves texture.',
    },
    azelaic_acid: {
      name: 'azelaic acid',
      benefit: 'Helps with breakouts and softens redness.',
    },
    vitamin_c: {
      name: 'vitamin C',
      benefit: 'An antioxidant that brightens and softens dark spots.',
    },
    niacinamide: {
      name: 'niacinamide',
      benefit: 'Balances oil, refines pores and evens out the tone.',
    },
    tranexamic_acid: {
      name: 'tranexamic acid',
      benefit: 'Softens dark spots without exfoliating.',
    },
    kojic_acid: {
      name: 'kojic acid',
      benefit: 'Helps to soften dark spots.',
    },
    arbutin: {
      name: 'arbutin',
      benefit: 'Helps to even out the tone.',
    },
    peptides: {
      name: 'peptides',
      benefit: 'Give a firmer look and soften lines.',
    },
    bakuchiol: {
      name: 'bakuchiol',
      benefit: 'A gentle plant active that helps with fine lines.',
    },
    caffeine: {
      name: 'caffeine',
      benefit: 'Softens dark circles and puffiness around the eyes.',
    },
    centella: {
      name: 'centella asiatica',
      benefit: 'Calms the skin and softens redness.',
    },
    ceramides: {
      name: 'ceramides',
      benefit: 'Strengthen the skin barrier and hold moisture in.',
    },
    hyaluronic_acid: {
      name: 'hyaluronic acid',
      benefit: 'Draws in water and leaves the skin hydrated and soft.',
    },
    panthenol: {
      name: 'panthenol',
      benefit: 'Hydrates, calms and comforts.',
    },
    zinc_pca: {
      name: 'zinc PCA',
      benefit: 'Helps to control shine and oil.',
    },
    squalane: {
      name: 'squalane',
      benefit: 'A light oil that softens without feeling heavy.',
    },
    shea_butter: {
      name: 'shea butter',
      benefit: 'Nourishes and softens dry skin.',
    },
    aloe: {
      name: 'aloe vera',
      benefit: 'Cools and calms the skin.',
    },
    allantoin: {
      name: 'allantoin',
      benefit: 'Calms and softens the skin.',
    },
    zinc_oxide: {
      name: 'zinc oxide',
      benefit: 'A mineral filter against UVA and UVB rays.',
    },
    iron_oxides: {
      name: 'iron oxides',
      benefit: 'Add a tint and help to shield from visible light.',
    },
    vitamin_e: {
      name: 'vitamin E',
      benefit: 'An antioxidant that protects and softens.',
    },
    lactic_acid: {
      name: 'lactic acid',
      benefit: 'Exfoliates gently while it hydrates.',
    },
    glycerin: {
      name: 'glycerin',
      benefit: 'Holds water in the skin and prevents dryness.',
    },
  },
  errors: { favorite_limit_reached: 'You already have 200 favourites. Remove one to save this.' },
};
