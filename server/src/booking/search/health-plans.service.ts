import { Injectable } from '@nestjs/common';
import { ADULT_AGE } from '../../accounts/users/age.js';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { Database } from '../../database/database.js';
import { getBoundingBox } from '../professionals/bounding-box.js';
import { getHealthPlanKey, WELL_KNOWN_HEALTH_PLANS } from '../professionals/health-plans.js';
import { countHealthPlans } from '../professionals/professionals.queries.js';
import { getSearchOrigin } from './search-origin.js';
import type { HealthPlanList, OriginQuery } from './search.schema.js';

const NEARBY_RADIUS_KM = 50;

@Injectable()
export class HealthPlansService {
  constructor(private readonly database: Database) {}

  /** The well-known plans and those accepted near the origin, the most accepted first. */
  listHealthPlans(user: AuthenticatedUser, query: OriginQuery): HealthPlanList {
    const box = getBoundingBox(getSearchOrigin(this.database, user.id, query), NEARBY_RADIUS_KM);
    const spellings = [
      ...WELL_KNOWN_HEALTH_PLANS.map((name) => ({ name, professionalCount: 0 })),
      ...countHealthPlans(this.database, box, user.age < ADULT_AGE),
    ];
    const plansByKey = new Map<string, (typeof spellings)[number]>();
    for (const { name, professionalCount } of spellings) {
      const key = getHealthPlanKey(name);
      const plan = plansByKey.get(key) ?? { name, professionalCount: 0 };
      plan.professionalCount += professionalCount;
      plansByKey.set(key, plan);
    }
    const items = [...plansByKey.values()];
    return { items: items.sort((left, right) => right.professionalCount - left.professionalCount) };
  }
}
