import { memoize } from '../../common/text/memoize.js';
import type { Active } from './actives.js';
import type { IngredientGroup } from './ingredient-groups.js';
import { getNameEvidence, isFullList } from './is-full-list.js';
import { matchIngredient } from './match-ingredient.js';
import { findNamedActives } from './named-actives.js';

const MAX_DERIVED_KEY_INGREDIENT_COUNT = 4;

/** Nearly every formula has these as a solvent, preservative or pH adjuster. */
const AUXILIARY_ACTIVES: Active[] = ['glycerin', 'vitamin_e', 'lactic_acid'];

const GROUPS_BY_ACTIVE: Partial<Record<Active, IngredientGroup[]>> = {
  retinol: ['retinoids'],
  salicylic_acid: ['exfoliating_acids', 'salicylic_acid'],
  glycolic_acid: ['exfoliating_acids', 'ahas'],
  mandelic_acid: ['exfoliating_acids', 'ahas'],
  lactic_acid: ['exfoliating_acids', 'ahas'],
  arbutin: ['arbutin'],
};

/** What is known of a product's contents, as an operator or a user typed it. */
export interface Formula {
  name: string;
  /** The ingredients cell after `splitIngredients`, whether or not it is a list. */
  ingredients: string[];
  keyIngredients: string[];
  /** `null` leaves the decision to the text. */
  isIngredientListComplete: boolean | null;
}

export interface FormulaTraits {
  hasFullIngredientList: boolean;
  /** The groups found in the name, the key ingredients or the ingredients cell. */
  ingredientGroups: IngredientGroup[];
  actives: Active[];
  /** The actives that the product is sold for: those of its name and its key ingredients. */
  keyActives: Active[];
  /** The given ones, or else up to four actives from the ingredients cell. */
  keyIngredients: string[];
}

const getUniqueItems = <Item>(items: Item[]) => [...new Set(items)];

const matchListedName = memoize((name) => matchIngredient(name));
const matchKeyName = memoize((name) => matchIngredient(name, { isKeyIngredient: true }));

/** The groups of a product that is sold for `keyActives`. */
function getActiveGroups(keyActives: readonly Active[]): IngredientGroup[] {
  return getUniqueItems(keyActives.flatMap((active) => GROUPS_BY_ACTIVE[active] ?? []));
}

/** The ingredients that the product is named after, followed by its other actives. */
function deriveKeyIngredients(ingredients: string[], namedActives: Active[]): string[] {
  const findNames = (isSelected: (active: Active) => boolean) =>
    ingredients.filter(
      (name) =>
        matchListedName(name).actives.some(isSelected) && getNameEvidence(name).isRecognized,
    );
  return getUniqueItems([
    ...findNames((active) => namedActives.includes(active)),
    ...findNames((active) => !AUXILIARY_ACTIVES.includes(active)),
  ]).slice(0, MAX_DERIVED_KEY_INGREDIENT_COUNT);
}

/** Any mention of an ingredient counts as present. Only a full list shows that one is absent. */
export function classifyFormula(formula: Formula): FormulaTraits {
  const { name, ingredients } = formula;
  const namedActives = findNamedActives(name);
  const keyIngredients =
    formula.keyIngredients.length > 0
      ? formula.keyIngredients
      : deriveKeyIngredients(ingredients, namedActives);
  const keyMatches = keyIngredients.map(matchKeyName);
  const matches = [...keyMatches, ...ingredients.map(matchListedName)];

  return {
    hasFullIngredientList: isFullList(ingredients, formula.isIngredientListComplete),
    ingredientGroups: getUniqueItems([
      ...matches.flatMap((match) => match.groups),
      ...getActiveGroups(namedActives),
    ]),
    actives: getUniqueItems([...matches.flatMap((match) => match.actives), ...namedActives]),
    keyActives: getUniqueItems([...keyMatches.flatMap((match) => match.actives), ...namedActives]),
    keyIngredients,
  };
}

/** The texts that put `formula` in `group`. Key ingredients and the name only repeat a full list. */
export function findGroupIngredients(formula: Formula, group: IngredientGroup): string[] {
  const listedNames = formula.ingredients.filter((name) =>
    matchListedName(name).groups.includes(group),
  );
  if (listedNames.length > 0) return listedNames;
  const keyNames = classifyFormula(formula).keyIngredients.filter((name) =>
    matchKeyName(name).groups.includes(group),
  );
  if (keyNames.length > 0) return keyNames;
  return getActiveGroups(findNamedActives(formula.name)).includes(group) ? [formula.name] : [];
}
