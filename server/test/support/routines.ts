import { createEligibilityFilter } from '../../src/catalog/eligibility.js';
import { PRODUCT_CATEGORIES, type ProductCategory } from '../../src/catalog/product-options.js';
import type { Routine } from '../../src/routines/routines.schema.js';
import type {
  ListProducts,
  Period,
  RoutineCriteria,
  RoutineProduct,
} from '../../src/routines/rules/routine-plan.js';
import { createAnalysis } from './analyses.js';
import { createProduct } from './products.js';
import { startTestServer } from './test-server.js';
import { createUser, type TestUser } from './users.js';

/** By default an adult with clear, normal skin and no restriction, on Monday 11 January 2027. */
export function buildCriteria({ concerns = [], ...overrides } = {}): RoutineCriteria {
  return {
    skinType: 'normal',
    tone: 2,
    age: 25,
    budget: 'high',
    climate: 'temperate',
    sensitivities: [],
    isPregnantOrBreastfeeding: false,
    pace: 'complete',
    usesMedicine: false,
    today: '2027-01-11',
    concerns: concerns.map((concern) => ({ isGoal: false, advisedActives: [], ...concern })),
    ...overrides,
  };
}

/** An in-memory catalogue for pure rules. It has no search. */
export function createProductLister(products: readonly RoutineProduct[]): ListProducts {
  const productsByCategory = new Map(
    PRODUCT_CATEGORIES.map((category) => [
      category,
      products.filter((product) => product.category === category),
    ]),
  );
  return (criteria, { category, concerns, maxPriceCents = Infinity }) =>
    productsByCategory
      .get(category)
      .filter((product) => concerns?.some((key) => product.concerns.includes(key)) ?? true)
      .filter((product) => product.lowestPriceCents <= maxPriceCents)
      .filter(createEligibilityFilter(criteria));
}

export async function getRoutine(user: TestUser): Promise<Routine> {
  return (await user.http.get('/routine').expect(200)).body;
}

export function findStep(routine: Routine, period: Period, category: ProductCategory) {
  return routine.steps.find((step) => step.period === period && step.category === category);
}

export function getCategories(routine: Routine, period: Period): ProductCategory[] {
  return routine.steps.filter((step) => step.period === period).map((step) => step.category);
}

export function findUpcomingStep(routine: Routine, period: Period, category: ProductCategory) {
  return findStep({ ...routine, steps: routine.upcomingSteps }, period, category);
}

export async function getCoverage(user: TestUser, concern: string) {
  const { body } = await user.http.get('/routine/concerns').expect(200);
  return body.concerns.find((coverage) => coverage.concern === concern);
}

export function addStep(user: TestUser, { id }: { id: string }, ...periods: Period[]) {
  return user.http.post('/routine/steps').send({ productId: id, periods });
}

export function swapProduct(
  user: TestUser,
  period: Period,
  product: { id: string; category: string },
) {
  return user.http
    .put(`/routine/${period}/steps/${product.category}`)
    .send({ productId: product.id });
}

/**
 * Starts a server with one R$ 50 product for each basic step, a toner and an acne product, and a
 * user with combination skin and acne at 30 whose routine is built.
 */
export async function startWithRoutine(options: { pace?: string } = {}) {
  const server = await startTestServer();
  const products = {
    cleanser: createProduct(server, { name: 'Cleanser', category: 'cleanser' }),
    toner: createProduct(server, { name: 'Toner', category: 'toner' }),
    treatment: createProduct(server, {
      name: 'Salicylic gel',
      category: 'treatment',
      ingredients: ['Aqua', 'Salicylic Acid'],
    }),
    moisturizer: createProduct(server, { name: 'Moisturizer', category: 'moisturizer' }),
    sunscreen: createProduct(server, { name: 'Sunscreen', category: 'sunscreen' }),
  };
  const user = createUser(server);
  const analysis = createAnalysis(server, user, { severities: { acne: 30 } });
  const routine: Routine = (await user.http.post('/routine/build').send(options).expect(200)).body;
  return { server, user, products, analysis, routine };
}
