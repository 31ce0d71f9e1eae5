import type { INestApplication } from '@nestjs/common';
import type { TestUserIds } from '../test-logins.js';

export async function seedProfessionals(
  _app: INestApplication,
  _userIds: TestUserIds,
): Promise<void> {}
