import type { NestExpressApplication } from '@nestjs/platform-express';
import { issueClinicCode } from '../src/clinic-codes/issue-clinic-code.js';
import { Database } from '../src/database/database.js';
import { SAMPLE_CLINIC_PATIENT } from './seed/seed-clinic-code.js';

/**
 * A code works once, so each browser test issues its own, with an optional `birthDate` in the query.
 * Add it behind the loopback check.
 */
export function addClinicCodeRoute(app: NestExpressApplication): void {
  const router = app.getHttpAdapter().getInstance();
  router.post('/dev/clinic-codes/:phone', ({ params: { phone }, query }, response) => {
    const patient = { ...SAMPLE_CLINIC_PATIENT, ...query, phone };
    response.json(issueClinicCode(app.get(Database), patient));
  });
}
