import { describe, expect, it } from 'vitest';
import {
  listSampleProducts,
  sampleEditedRoutines,
  sampleFirstRoutines,
  sampleOwnerRoutines,
  sampleThinCatalogRoutines,
} from '../../../test/support/routine-samples.js';
import { getExclusions, getMismatchReasons, violatesExclusion } from '../../catalog/eligibility.js';
import { PRODUCT_CATEGORIES } from '../../catalog/product-options.js';
import { addDaysToDate } from '../../common/dates/calendar-date.js';
import { rankAlternatives } from './alternatives.js';
import { getConcernCoverage } from './concern-coverage.js';
import { estimateTotalMonthlyCost } from './monthly-cost.js';
import { isValidRoutine, planFirstRoutine, repairRoutine } from './plan-routine.js';
import { listReportedConcerns } from './routine-concerns.js';
import { getPeriodSteps, PERIODS } from './routine-plan.js';
import { isHarshBasic } from './score-product.js';
import { getStepContext } from './step-fit.js';

const firstRoutines = sampleFirstRoutines(1200);
const thinRoutines = sampleThinCatalogRoutines(500);
const ownerRoutines = sampleOwnerRoutines(600);
const editedRoutines = sampleEditedRoutines(400);

const getProducts = (steps) => steps.flatMap((step) => step.product ?? []);

const getProductsToBuy = (steps) => getProducts(steps).filter((product) => !product.isOwned);

const getTargetedSteps = (steps) => steps.filter((step) => step.role === 'targeted');

const isStrong = ({ category, ingredientGroups }) =>
  category !== 'cleanser' &&
  (ingredientGroups.includes('retinoids') || ingredientGroups.includes('exfoliating_acids'));

const matchesConcern = (product, { concerns }) =>
  concerns.some(({ key }) => product.concerns.includes(key));

/** The start dates after today, one for each product, in ascending order. */
function listUpcomingDates({ steps, criteria }) {
  const upcomingSteps = steps.filter((step) => step.startDate > criteria.today);
  return [
    ...new Map(upcomingSteps.map((step) => [step.product.id, step.startDate])).values(),
  ].sort();
}

function describeRoutine({ criteria, steps, inactiveSteps, editName }) {
  const lines = [...steps, ...inactiveSteps].map(({ period, role, product, startDate, cause }) =>
    [
      period,
      role,
      product?.name,
      product?.keyActives,
      product?.isOwned && 'owned',
      startDate ?? cause,
    ].join(' '),
  );
  return [JSON.stringify({ editName, ...criteria }), ...lines].join('\n');
}

function expectAll(routines, holdsRule) {
  const counterexample = routines.find((routine) => !holdsRule(routine));

  expect(routines.length).toBeGreaterThan(20);
  expect(counterexample && describeRoutine(counterexample)).toBeUndefined();
}

describe.each([
  ['a first routine', firstRoutines],
  ['a routine from a thin catalogue', thinRoutines],
  ['a first routine with owned products', ownerRoutines],
  ['a routine after swaps, removals, pauses, a new pace or a new profile', editedRoutines],
])('%s', (_name, routines) => {
  it('ends the morning with its only sunscreen, of SPF 30 or more', () => {
    expectAll(routines, ({ steps }) => {
      const sunscreens = steps.filter((step) => step.category === 'sunscreen');
      const lastStep = getPeriodSteps(steps, 'am').at(-1);
      const hasEnoughSpf = getProducts(sunscreens).every(({ spf }) => spf !== null && spf >= 30);
      return sunscreens.length === 1 && sunscreens[0] === lastStep && hasEnoughSpf;
    });
  });

  it.each([
    ['am', 5],
    ['pm', 6],
  ] as const)(
    'has 3 or more %s steps today, and at most %i once all have started',
    (period, maxCount) => {
      expectAll(routines, ({ steps, criteria }) => {
        const periodSteps = getPeriodSteps(steps, period);
        const startedSteps = periodSteps.filter((step) => step.startDate <= criteria.today);
        return startedSteps.length >= 3 && periodSteps.length <= maxCount;
      });
    },
  );

  it('has each category once per period, in the standard order', () => {
    expectAll(routines, ({ steps }) =>
      PERIODS.every((period) => {
        const categories = getPeriodSteps(steps, period).map((step) => step.category);
        return (
          `${categories}` === `${PRODUCT_CATEGORIES.filter((name) => categories.includes(name))}`
        );
      }),
    );
  });

  it('respects skin type, tone, budget and exclusions in every product to buy', () => {
    expectAll(routines, ({ steps, criteria }) =>
      getProductsToBuy(steps).every(
        (product) => getMismatchReasons(product, criteria).length === 0,
      ),
    );
  });

  it('has no product that pregnancy or age excludes, owned or not', () => {
    expectAll(routines, ({ steps, criteria }) =>
      getExclusions(criteria)
        .filter(({ cause }) => cause === 'pregnancy' || cause === 'age')
        .every(
          (exclusion) =>
            !getProducts(steps).some((product) => violatesExclusion(product, exclusion)),
        ),
    );
  });

  it('has at most one retinoid or leave-on acid, only at night and never beside a medicine', () => {
    expectAll(
      routines,
      ({ steps, criteria }) =>
        getProducts(steps).filter(isStrong).length <= (criteria.usesMedicine ? 0 : 1) &&
        !getProducts(getPeriodSteps(steps, 'am')).some(isStrong),
    );
  });

  it('has no leave-on vitamin C at night', () => {
    expectAll(routines, ({ steps }) =>
      getProducts(getPeriodSteps(steps, 'pm')).every(
        ({ isLeaveOn, keyActives }) => !isLeaveOn || !keyActives.includes('vitamin_c'),
      ),
    );
  });

  it('matches a top concern in every targeted product to buy', () => {
    expectAll(routines, ({ steps, criteria }) =>
      getProductsToBuy(getTargetedSteps(steps)).every((product) =>
        matchesConcern(product, criteria),
      ),
    );
  });

  it('gives a minor at most one targeted product to buy', () => {
    expectAll(routines, ({ steps, criteria }) => {
      const productIds = getProductsToBuy(getTargetedSteps(steps)).map(({ id }) => id);
      return criteria.age >= 18 || new Set(productIds).size <= 1;
    });
  });

  it('makes only targeted steps wait', () => {
    expectAll(routines, ({ steps, criteria }) =>
      steps.every((step) => step.role === 'targeted' || step.startDate <= criteria.today),
    );
  });

  it('starts waiting products at least 14 days apart at the essential pace', () => {
    const essentialRoutines = routines.filter(({ criteria }) => criteria.pace === 'essential');

    expectAll(essentialRoutines, (routine) =>
      listUpcomingDates(routine).every(
        (date, index, dates) => index === 0 || date >= addDaysToDate(dates[index - 1], 14),
      ),
    );
  });

  it('has no paused product in a step', () => {
    expectAll(routines, ({ steps, inactiveSteps }) =>
      inactiveSteps.every(
        ({ cause, product }) =>
          cause !== 'paused' || !steps.some((step) => step.product?.id === product.id),
      ),
    );
  });
});

describe('the recheck of a read', () => {
  it.each([
    ['a first routine', firstRoutines],
    ['a first routine with owned products', ownerRoutines],
  ])('finds %s valid', (_name, routines) => {
    expectAll(routines, isValidRoutine);
  });

  it('finds an edited routine valid unless a step has no eligible product', () => {
    expectAll(
      editedRoutines,
      (routine) =>
        isValidRoutine(routine) || routine.steps.some((step) => !step.product && !step.isManual),
    );
  });

  it('leaves the steps of a first routine as they are when it looks for missing ones', () => {
    for (const routine of firstRoutines.slice(0, 500)) {
      expect(repairRoutine(routine, listSampleProducts).steps).toEqual(routine.steps);
    }
  });
});

describe('a first routine from the sample catalogue', () => {
  it('has a product in every step', () => {
    expectAll(firstRoutines, ({ steps }) => steps.every((step) => step.product));
  });

  it('misses the top concerns in a basic step only if every match is harsh', () => {
    expectAll(firstRoutines.slice(0, 500), (routine) =>
      routine.steps.every(
        (step) =>
          step.role !== 'basic' ||
          matchesConcern(step.product, routine.criteria) ||
          !rankAlternatives(routine, step, listSampleProducts).some(
            ({ product }) =>
              matchesConcern(product, routine.criteria) &&
              !isHarshBasic(product, getStepContext(routine, step)),
          ),
      ),
    );
  });

  it('has no main active in more than three products', () => {
    expectAll(firstRoutines, ({ steps }) => {
      const actives = [...new Set(getProducts(steps))].map(({ keyActives }) => keyActives[0]);
      return actives.every((active) => actives.filter((other) => other === active).length <= 3);
    });
  });

  it('has no acid cleanser for a minor, in pregnancy or at the essential pace', () => {
    const routines = firstRoutines.filter(
      ({ criteria }) =>
        criteria.age < 18 || criteria.isPregnantOrBreastfeeding || criteria.pace === 'essential',
    );

    expectAll(routines, ({ steps }) =>
      getProducts(steps).every(
        ({ category, ingredientGroups }) =>
          category !== 'cleanser' || !ingredientGroups.includes('exfoliating_acids'),
      ),
    );
  });

  it('is the same when planned again', () => {
    for (const { criteria, steps } of firstRoutines.slice(0, 100)) {
      expect(planFirstRoutine(criteria, [], listSampleProducts).steps).toEqual(steps);
    }
  });
});

describe('goals and advice', () => {
  it("gives each of an adult's goals a targeted step", () => {
    const adultRoutines = firstRoutines.filter(({ criteria }) => criteria.age >= 18);

    expectAll(adultRoutines, ({ steps, context }) =>
      context.goals.every((goal) =>
        getProducts(getTargetedSteps(steps)).some((product) => product.concerns.includes(goal)),
      ),
    );
  });

  it('has no targeted product that serves only rejected concerns', () => {
    expectAll(firstRoutines, ({ steps, context }) =>
      getProducts(getTargetedSteps(steps)).every((product) =>
        product.concerns.some((key) => context.concernAnswers[key] !== false),
      ),
    );
  });

  it('has an active that the advice names, or a reason that the catalogue confirms', () => {
    expectAll([...firstRoutines.slice(0, 300), ...ownerRoutines.slice(0, 300)], (routine) =>
      listReportedConcerns(routine.criteria, routine.context).every((concern) => {
        const { gap } = getConcernCoverage(routine, concern, listSampleProducts);
        // A first routine has no earlier state, so these reasons would be false.
        if (gap) return !['unchanged', 'small_change', 'removed', 'paused'].includes(gap.reason);
        const actives = getProducts(routine.steps).flatMap((product) => product.actives);
        return (
          concern.advisedActives.length === 0 ||
          concern.advisedActives.some((active) => actives.includes(active))
        );
      }),
    );
  });
});

describe('the pace of a first routine', () => {
  const getRoutines = (pace) => firstRoutines.filter(({ criteria }) => criteria.pace === pace);

  it('starts with three steps in each period and no active when essential', () => {
    expectAll(getRoutines('essential'), ({ steps, criteria }) => {
      const startedSteps = steps.filter((step) => step.startDate <= criteria.today);
      return startedSteps.length === 6 && getTargetedSteps(startedSteps).length === 0;
    });
  });

  it('starts a product every 14 days when essential', () => {
    expectAll(getRoutines('essential'), (routine) =>
      listUpcomingDates(routine).every(
        (date, index) => date === addDaysToDate(routine.criteria.today, 14 * (index + 1)),
      ),
    );
  });

  it('starts every step at once when complete', () => {
    expectAll(getRoutines('complete'), (routine) => listUpcomingDates(routine).length === 0);
  });
});

describe('owned products', () => {
  it('add nothing to the cost', () => {
    expectAll(ownerRoutines, ({ steps, criteria }) => {
      const ownedSteps = steps.filter((step) => step.product?.isOwned);
      return estimateTotalMonthlyCost(ownedSteps, criteria) === 0;
    });
  });

  it('fill the cleanser steps whenever one of them is a cleanser with no active', () => {
    const isPlainCleanser = ({ category, ingredientGroups, spf }) =>
      category === 'cleanser' && ingredientGroups.length === 0 && !spf;
    const routines = ownerRoutines.filter(({ ownedProducts }) =>
      ownedProducts.some(isPlainCleanser),
    );

    expectAll(routines, ({ steps }) =>
      steps.every((step) => step.category !== 'cleanser' || step.product.isOwned),
    );
  });
});
