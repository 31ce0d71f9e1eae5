import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CatalogService } from '../../catalog/catalog.service.js';
import type { Offer } from '../../catalog/prices/price.schema.js';
import type { ProductCategory } from '../../catalog/product-options.js';
import { addDaysToDate } from '../../common/dates/calendar-date.js';
import { RoutinesService } from '../routines.service.js';
import {
  estimateDurationDays,
  estimateMonthlyCost,
  estimateTotalMonthlyCost,
} from '../rules/monthly-cost.js';
import {
  getDistinctProductSteps,
  getProductSteps,
  hasStarted,
  type RoutineState,
} from '../rules/routine-plan.js';
import { findCheapestBasket, findFewestStoresBasket, sumPrices } from './baskets.js';
import type { ShoppingPlan } from './shopping-plan.schema.js';

/** The time that an order needs to arrive. */
const DELIVERY_DAYS = 7;

/** Among the products that are needed now, what does most for the skin comes first. */
const PURCHASE_ORDER: ProductCategory[] = [
  'sunscreen',
  'cleanser',
  'moisturizer',
  'treatment',
  'serum',
  'eye',
  'toner',
];

function listItems({ steps, criteria }: RoutineState) {
  const getCategoryIndex = (category: ProductCategory) => PURCHASE_ORDER.indexOf(category);
  return getDistinctProductSteps(steps)
    .filter(({ product }) => !product.isOwned)
    .map((step) => {
      const { product } = step;
      const stepCount = getProductSteps(steps, product.id).length;
      return {
        product,
        startDate: hasStarted(step, criteria) ? null : step.startDate,
        durationDays: estimateDurationDays(product, criteria, stepCount),
        monthlyCostCents: estimateMonthlyCost(product, criteria, stepCount),
      };
    })
    .sort(
      (left, right) =>
        (left.startDate ?? '').localeCompare(right.startDate ?? '') ||
        getCategoryIndex(left.product.category) - getCategoryIndex(right.product.category),
    );
}

function toBasket(offers: Offer[]) {
  const storeCount = new Set(offers.map(({ store }) => store)).size;
  return { totalCents: sumPrices(offers), storeCount, offers };
}

@Injectable()
export class ShoppingPlanService {
  constructor(
    private readonly catalog: CatalogService,
    private readonly routines: RoutinesService,
  ) {}

  getShoppingPlan(user: AuthenticatedUser): ShoppingPlan {
    const routine = this.routines.loadRoutine(user.id);
    const { steps, criteria } = routine;
    const items = listItems(routine);
    const lastDeliveryDate = addDaysToDate(criteria.today, DELIVERY_DAYS);
    const offersByProduct = items
      .filter(({ startDate }) => startDate === null || startDate <= lastDeliveryDate)
      .map(({ product }) => this.catalog.listOffers(product.id, user.controls));
    return {
      items: items.map((item) => ({
        ...item,
        priceDrop: this.catalog.findPriceDrop(item.product.id),
      })),
      monthlyCostCents: estimateTotalMonthlyCost(
        steps.filter((step) => hasStarted(step, criteria)),
        criteria,
      ),
      finalMonthlyCostCents: estimateTotalMonthlyCost(steps, criteria),
      cheapestBasket: toBasket(findCheapestBasket(offersByProduct)),
      fewestStoresBasket: toBasket(findFewestStoresBasket(offersByProduct)),
    };
  }
}
