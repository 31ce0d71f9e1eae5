import { addDaysToDate } from '../../common/dates/calendar-date.js';
import type { Draft } from './candidates.js';
import { addressesConcern, hasSameMainActive } from './product-traits.js';
import {
  type DraftStep,
  getDistinctProductSteps,
  getPausedSteps,
  getProductSteps,
  getTargetedSteps,
  hasStarted,
  type PlannedStep,
  type RoutineProduct,
} from './routine-plan.js';

export const ACTIVE_INTERVAL_DAYS = 14;

/** How long the skin rests from new actives after a product stung. */
const RECOVERY_DAYS = 7;

const getLatestDate = (dates: string[]) =>
  dates.reduce((left, right) => (left > right ? left : right));

const listStartDates = (steps: readonly DraftStep[]) =>
  steps.flatMap((step) => step.startDate ?? []);

/** A product that returns within one interval is still familiar to the skin. */
function findReturningStartDate({ criteria, pastProducts }: Draft, product: RoutineProduct) {
  const minEndDate = addDaysToDate(criteria.today, -ACTIVE_INTERVAL_DAYS);
  return pastProducts.findLast(
    ({ productId, endDate }) => productId === product.id && endDate >= minEndDate,
  )?.startDate;
}

/** The date that `step` already has or takes at once; `null` if it must wait for its turn. */
function findKnownStartDate(draft: Draft, step: DraftStep): string | null {
  const { criteria, previousSteps, steps } = draft;
  const { product } = step;
  if (!product) return step.startDate ?? criteria.today;

  const previousDate =
    getProductSteps(previousSteps, product.id)[0]?.startDate ??
    findReturningStartDate(draft, product);
  const continuesActive = getTargetedSteps(previousSteps).some(
    (other) =>
      hasStarted(other, criteria) && other.product && hasSameMainActive(other.product, product),
  );
  const productSteps = getProductSteps(steps, product.id);
  const startsAtOnce =
    productSteps.some(({ role }) => role !== 'targeted') || (continuesActive && !previousDate);
  const [earliestDate = null] = [
    ...listStartDates(productSteps),
    ...(previousDate ? [previousDate] : []),
    ...(startsAtOnce ? [criteria.today] : []),
  ].sort();
  return earliestDate;
}

/** The products that have not started, the one for the first concern first. */
function listWaitingProducts({ criteria }: Draft, steps: DraftStep[]): RoutineProduct[] {
  const getPriority = (product: RoutineProduct) => {
    const index = criteria.concerns.findIndex(({ key }) => addressesConcern(product, key));
    return index === -1 ? criteria.concerns.length : index;
  };
  const getDate = ({ startDate }: DraftStep) => startDate ?? '9999-12-31';
  return getDistinctProductSteps(steps.filter((step) => !hasStarted(step, criteria)))
    .sort(
      (left, right) =>
        getPriority(left.product) - getPriority(right.product) ||
        getDate(left).localeCompare(getDate(right)),
    )
    .map(({ product }) => product);
}

/** One date for each of `productCount` waiting products. Dates that the user has seen are reused. */
function listWaitingDates(draft: Draft, steps: DraftStep[], productCount: number): string[] {
  const { criteria, previousSteps } = draft;
  const recoveryDates = getPausedSteps(draft).map(({ date }) => addDaysToDate(date, RECOVERY_DAYS));
  const firstDate = getLatestDate([criteria.today, ...recoveryDates]);
  if (criteria.pace === 'complete') return Array<string>(productCount).fill(firstDate);

  const getNextTurn = (date: string) => addDaysToDate(date, ACTIVE_INTERVAL_DAYS);
  const startedSteps = steps.filter((step) => hasStarted(step, criteria));
  const announcedDates = [...new Set(listStartDates(previousSteps))]
    .filter((date) => date > criteria.today)
    .sort();
  // Without an announced date, an active follows the newest product of any role.
  const [newestDate = criteria.today] = listStartDates(startedSteps).sort().reverse();

  const dates: string[] = [];
  let minDate = getLatestDate([
    firstDate,
    ...listStartDates(getTargetedSteps(startedSteps)).map(getNextTurn),
  ]);
  while (dates.length < productCount) {
    const date = getLatestDate([minDate, announcedDates[dates.length] ?? getNextTurn(newestDate)]);
    dates.push(date);
    minDate = getNextTurn(date);
  }
  return dates;
}

/**
 * Dates the steps of `draft`. A product keeps the date on which it started, and only a new targeted
 * product waits: for the skin to recover from a pause and, at the essential pace, for its turn.
 */
export function assignStartDates(draft: Draft): PlannedStep[] {
  const steps = draft.steps.map((step) => ({
    ...step,
    startDate: findKnownStartDate(draft, step),
  }));
  const waitingProducts = listWaitingProducts(draft, steps);
  const waitingDates = listWaitingDates(draft, steps, waitingProducts.length);
  return steps.map((step) => {
    const index = waitingProducts.findIndex(({ id }) => id === step.product?.id);
    return { ...step, startDate: waitingDates[index] ?? step.startDate ?? draft.criteria.today };
  });
}
