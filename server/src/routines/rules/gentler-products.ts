import type { Active } from '../../catalog/ingredients/actives.js';
import type { IngredientGroup } from '../../catalog/ingredients/ingredient-groups.js';
import { resemblesPausedProduct } from './candidates.js';
import { listPlacements, createPlacement, type Placement } from './placements.js';
import {
  addressesConcern,
  hasAnyActive,
  hasSameMainActive,
  hasSoothingActive,
  hasStrongActive,
} from './product-traits.js';
import {
  getProductSteps,
  type InactiveStep,
  type ListProducts,
  type RoutineProduct,
  type RoutineState,
} from './routine-plan.js';
import { scoreProduct } from './score-product.js';
import { getStepContext } from './step-fit.js';
import { getConcernCategories } from './targeted-steps.js';

const IRRITANT_GROUPS: IngredientGroup[] = [
  'retinoids',
  'exfoliating_acids',
  'fragrance',
  'drying_alcohol',
  'sulfates',
];

/** Milder than a retinoid or an exfoliating acid, but known to tingle. */
const TINGLING_ACTIVES: Active[] = ['vitamin_c', 'azelaic_acid', 'kojic_acid'];

function isGentler(product: RoutineProduct, pausedProduct: RoutineProduct): boolean {
  return (
    product.hasFullIngredientList &&
    !product.ingredientGroups.some((group) => IRRITANT_GROUPS.includes(group)) &&
    !hasSameMainActive(product, pausedProduct) &&
    (hasStrongActive(pausedProduct) || !hasAnyActive(product, TINGLING_ACTIVES))
  );
}

/** Lower is gentler. Zinc oxide is the sunscreen filter that stings least. */
function getIrritationRank(product: RoutineProduct): number {
  if (hasAnyActive(product, ['zinc_oxide'])) return 0;
  if (hasAnyActive(product, TINGLING_ACTIVES)) return 3;
  return hasSoothingActive(product) ? 1 : 2;
}

/** For a targeted step, the products for its first concern; otherwise those of its category. */
function listSubstitutes(
  { criteria }: RoutineState,
  step: InactiveStep,
  listProducts: ListProducts,
) {
  const concern = criteria.concerns.find(({ key }) => addressesConcern(step.product, key));
  if (step.role !== 'targeted' || !concern)
    return listProducts(criteria, { category: step.category });
  return getConcernCategories(concern.key).flatMap((category) =>
    listProducts(criteria, { category, concerns: [concern.key] }),
  );
}

/** A placement that removes nothing but the filler that stood in for the paused product. */
function findPlacement(state: RoutineState, pausedSteps: InactiveStep[], product: RoutineProduct) {
  const isFiller = ({ id }: RoutineProduct) =>
    getProductSteps(state.steps, id).every((step) => step.role === 'filler');
  const periods = pausedSteps.map(({ period }) => period);
  const otherPlacements =
    pausedSteps[0]?.role === 'targeted' ? listPlacements(state, product).placements : [];
  return [createPlacement(state, product, periods), ...otherPlacements].find(
    (result): result is Placement =>
      typeof result !== 'string' && result.replacedProducts.every(isFiller),
  );
}

/** The products that can take over from the one in `pausedSteps`, the gentlest first. */
export function rankGentlerProducts(
  state: RoutineState,
  pausedSteps: [InactiveStep, ...InactiveStep[]],
  listProducts: ListProducts,
) {
  const [step] = pausedSteps;
  const context = getStepContext(state, step);
  return listSubstitutes(state, step, listProducts)
    .filter(
      (product) =>
        isGentler(product, step.product) &&
        !resemblesPausedProduct(state, product) &&
        getProductSteps(state.steps, product.id).length === 0,
    )
    .flatMap((product) => {
      const placement = findPlacement(state, pausedSteps, product);
      return placement ? { product, placement, score: scoreProduct(product, context) } : [];
    })
    .sort(
      (left, right) =>
        getIrritationRank(left.product) - getIrritationRank(right.product) ||
        right.score - left.score,
    );
}
