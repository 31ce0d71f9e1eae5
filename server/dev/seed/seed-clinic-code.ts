import type { INestApplication } from '@nestjs/common';
import { issueClinicCode } from '../../src/clinic-codes/issue-clinic-code.js';
import { Database } from '../../src/database/database.js';
import { TEST_CLINIC_CODE } from '../test-logins.js';

export const SAMPLE_CLINIC_PATIENT = {
  phone: '+5511990000005',
  birthDate: '1988-06-15',
  analysis: {
    skinType: 'dry',
    tone: 2,
    texture: 68,
    oiliness: 18,
    concerns: [
      { key: 'dehydration', severity: 55 },
      { key: 'redness', severity: 34 },
      { key: 'acne', severity: 0 },
    ],
  },
};

export async function seedClinicCode(app: INestApplication): Promise<void> {
  issueClinicCode(app.get(Database), SAMPLE_CLINIC_PATIENT, TEST_CLINIC_CODE);
}
