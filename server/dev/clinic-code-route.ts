import type { NestExpressApplication } from '@nestjs/platform-express';
import { issueClinicCode } from '../src/clinic-codes/issue-clinic-code.js';
import { Database } from '../src/database/database.js';
import { SAMPLE_CLINIC_PATIENT } from './seed/seed-clinic-code.js';

/** A code works once, so each browser test issues its own. Add it behind the loopback check. */
export function addClinicCodeRoute(app: NestExpressApplication): void {
  const router = app.getHttpAdapter().getInstance();
  router.post('/dev/clinic-codes/:phone', ({ params: { phone } }, response) => {
    response.json(issueClinicCode(app.get(Database), { ...SAMPLE_CLINIC_PATIENT, phone }));
  });
}
