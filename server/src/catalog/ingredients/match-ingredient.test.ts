import { describe, expect, it } from 'vitest';
import type { IngredientGroup } from './ingredient-groups.js';
import { matchIngredient } from './match-ingredient.js';
import { isMedicine } from './medicines.js';

const GROUP_CASES: [IngredientGroup, matches: string[], otherNames: string[]][] = [
  [
    'fragrance',
    [
      'Parfum',
      'FRAGRÂNCIA',
      'Aroma',
      'd-Limonene',
      'Hexyl Cinnamal',
      'Cumarina',
      'Benzyl Alcohol',
      'Menthol',
      'Parfum/Fragrance-Linalool',
      'Lavandula Angustifolia Oil',
      'Citronnellol',
    ],
    [
      'sem fragrância',
      'Fragrance-free',
      '0% perfume',
      'Citric Acid',
      'Ethylhexyl Methoxycinnamate',
      'Saccharomyces Ferment',
      '4-Methylbenzylidene Camphor',
    ],
  ],
  [
    'drying_alcohol',
    [
      'Alcohol',
      'Álcool',
      'Alcohol Denat.',
      'SD Alcohol 40-B',
      'Ethanol',
      'Isopropyl Alcohol',
      'Álcool etílico',
    ],
    [
      'Cetyl Alcohol',
      'Cetearyl-Alcohol',
      'Stearyl Alcohol',
      'Behenyl Alcohol',
      'Benzyl Alcohol',
      'Álcool cetoestearílico',
      'Álcool de lanolina',
      'Phenoxyethanol',
      'Phenoxy Ethanol',
      'Triethanolamine',
      'Alcohol-free',
      'sem álcool',
    ],
  ],
  [
    'essential_oils',
    [
      'Melaleuca Alternifolia (Tea Tree) Leaf Oil',
      'Citrus Limon Peel Oil',
      'Salvia Sclarea Oil',
      'Óleo de lavanda',
      'Óleo essencial de copaíba',
      'Amyris Balsamifera Bark Oil',
    ],
    [
      'Simmondsia Chinensis Seed Oil',
      'Óleo de argan',
      'Helianthus Annuus Seed Oil',
      'Rosa Canina Fruit Oil',
      'Óleo de rosa mosqueta',
      'Salvia Hispanica Seed Oil',
      'Rosmarinus Officinalis Leaf Extract',
      'Calendula Officinalis Flower Oil',
    ],
  ],
  [
    'retinoids',
    [
      'Retinol 0,3%',
      'Retinal',
      'Retinyl Palmitate',
      'Palmitato de retinila',
      'Hydroxypinacolone Retinoate',
    ],
    ['Bakuchiol'],
  ],
  [
    'exfoliating_acids',
    ['Glycolic Acid', 'Ácido mandélico', 'Ácido salicílico', 'Capryloyl Salicylic Acid'],
    [
      'Lactic Acid',
      'Citric Acid',
      'Hyaluronic Acid',
      'Stearic Acid',
      'Ethylhexyl Salicylate',
      'BHA',
    ],
  ],
  [
    'sulfates',
    [
      'Sodium Lauryl Sulfate',
      'Ammonium Laureth Sulphate',
      'Lauril éter sulfato de sódio',
      'Sodium Coco-Sulfate',
    ],
    [
      'Magnesium Sulfate',
      'Sulfato de zinco',
      'Behentrimonium Methosulfate',
      'Sodium Lauryl Sulfoacetate',
    ],
  ],
  [
    'parabens',
    ['Methylparaben', 'Propilparabeno'],
    ['sem parabenos', 'livre de corantes e parabenos', 'Paraffinum Liquidum'],
  ],
  [
    'lanolin',
    ['Lanolin', 'Lanolina', 'Acetylated Lanolin Alcohol'],
    ['Dimethylsilanol Hyaluronate'],
  ],
  ['arbutin', ['Alpha-Arbutin', 'Arbutina'], ['Kojic Acid']],
];

describe.each(GROUP_CASES)('the group %s', (group, matches, otherNames) => {
  it.each(matches)('includes %s', (name) => {
    expect(matchIngredient(name).groups).toContain(group);
  });

  it.each(otherNames)('does not include %s', (name) => {
    expect(matchIngredient(name).groups).not.toContain(group);
  });
});

describe('matchIngredient', () => {
  it('counts lactic acid as exfoliating when it is a key ingredient', () => {
    const { groups } = matchIngredient('Ácido lático', { isKeyIngredient: true });

    expect(groups).toEqual(['exfoliating_acids', 'ahas']);
  });

  it.each([
    ['3-O-Ethyl Ascorbic Acid', ['vitamin_c']],
    ['Vitamina C', ['vitamin_c']],
    ['Niacinamida', ['niacinamide']],
    ['Sodium Hyaluronate', ['hyaluronic_acid']],
    ['Palmitoyl Tripeptide-1', ['peptides']],
    ['Ceramide NP', ['ceramides']],
    ['Ascorbyl Palmitate', []],
    ['Ethylhexylglycerin', []],
    ['Glyceryl Stearate', []],
  ])('finds the actives of %s', (name, expectedActives) => {
    expect(matchIngredient(name).actives).toEqual(expectedActives);
  });
});

describe('isMedicine', () => {
  it.each([
    'Tretinoína 0,05%',
    'Adapalene',
    'Hidroquinona',
    'Clindamycin Phosphate',
    'Acetato de hidrocortisona',
    'Creme sem perfume com hidroquinona',
  ])('is true for %s', (name) => {
    expect(isMedicine(name)).toBe(true);
  });

  it.each([
    'Retinol',
    'Hydroxypinacolone Retinoate',
    't-Butyl Hydroquinone',
    'Clareador sem hidroquinona',
  ])('is false for %s', (name) => {
    expect(isMedicine(name)).toBe(false);
  });
});
