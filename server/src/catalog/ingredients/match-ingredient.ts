import { type Active, ACTIVE_PATTERNS, ACTIVES } from './actives.js';
import { GROUP_TESTS, INGREDIENT_GROUPS, type IngredientGroup } from './ingredient-groups.js';
import { normalizeIngredient } from './ingredient-patterns.js';

interface IngredientMatch {
  groups: IngredientGroup[];
  actives: Active[];
}

/** Classifies one ingredient name, written in INCI or Portuguese. */
export function matchIngredient(name: string, { isKeyIngredient = false } = {}): IngredientMatch {
  const normalizedName = normalizeIngredient(name);
  return {
    groups: INGREDIENT_GROUPS.filter((group) =>
      GROUP_TESTS[group](normalizedName, isKeyIngredient),
    ),
    actives: ACTIVES.filter((active) => ACTIVE_PATTERNS[active].test(normalizedName)),
  };
}
