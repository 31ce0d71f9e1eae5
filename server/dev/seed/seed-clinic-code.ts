import type { INestApplication } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { clinicCodes } from '../../src/clinic-codes/clinic-codes.tables.js';
import { issueClinicCode } from '../../src/clinic-codes/issue-clinic-code.js';
import { hashText } from '../../src/common/text/hash-text.js';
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
  const database = app.get(Database);
  const { code } = issueClinicCode(database, SAMPLE_CLINIC_PATIENT);
  database.orm
    .update(clinicCodes)
    .set({ codeHash: hashText(TEST_CLINIC_CODE) })
    .where(eq(clinicCodes.codeHash, hashText(code)))
    .run();
}
