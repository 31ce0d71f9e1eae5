import { describe, expect, it } from 'vitest';
import { classifyFormula, findGroupIngredients, type Formula } from './classify-formula.js';

const PLAIN_LIST = ['Aqua', 'Glycerin', 'Xanthan Gum', 'Phenoxyethanol'];

const createFormula = (name: string, ingredients = PLAIN_LIST): Formula => ({
  name,
  ingredients,
  keyIngredients: [],
  isIngredientListComplete: null,
});

describe('an active in the name', () => {
  it.each([
    ['Sérum Retinol 0,5%', 'retinoids'],
    ['Creme Pro-Retinol', 'retinoids'],
    ['Sérum Retinoide Noturno', 'retinoids'],
    ['Sérum sem Perfume Retinol 0,3%', 'retinoids'],
    ['Gel Oil-Free Ácido Salicílico', 'salicylic_acid'],
    ['Tônico Glicólico 7%', 'ahas'],
    ['Peeling AHA 30% + BHA 2%', 'salicylic_acid'],
    ['Sérum Alfa-Arbutin', 'arbutin'],
  ])('counts in %s although the list lacks it', (name, group) => {
    expect(classifyFormula(createFormula(name)).ingredientGroups).toContain(group);
  });

  it.each([
    'Sérum Bakuchiol Alternativa ao Retinol',
    'Bakuchiol Retinol Alternative',
    'Creme Firmador sem Retinol',
    'Gel sem Ácido Salicílico',
    'Tônico com Extrato Glicólico de Camomila',
    'Essência Hidratante',
  ])('does not count in %s', (name) => {
    expect(classifyFormula(createFormula(name)).ingredientGroups).toEqual([]);
  });

  it('is given as the cause of a conflict', () => {
    expect(findGroupIngredients(createFormula('Sérum Retinol'), 'retinoids')).toEqual([
      'Sérum Retinol',
    ]);
  });
});

describe('a cell that is not a list', () => {
  const formula = createFormula('Creme', ['Renova a pele com o poder do retinol']);

  it('still shows that an ingredient is present', () => {
    expect(classifyFormula(formula).ingredientGroups).toEqual(['retinoids']);
  });

  it('supplies no key ingredient', () => {
    expect(classifyFormula(formula).keyIngredients).toEqual([]);
  });
});
