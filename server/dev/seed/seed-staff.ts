import type { INestApplication } from '@nestjs/common';
import { hashPassword } from '../../src/accounts/auth/password.js';
import { Database } from '../../src/database/database.js';
import { COMMAND_ACTOR_ID } from '../../src/operations/audit/audit.js';
import { updateStaff } from '../../src/operations/staff/staff.queries.js';
import { StaffService } from '../../src/operations/staff/staff.service.js';
import { TEST_PASSWORD, TEST_STAFF_LOGINS } from '../test-logins.js';

export async function seedStaff(app: INestApplication): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const fields of TEST_STAFF_LOGINS) {
    const { member } = app.get(StaffService).createStaff(fields, passwordHash, COMMAND_ACTOR_ID);
    updateStaff(app.get(Database), member.id, { temporaryPasswordExpiresAt: null });
  }
}
