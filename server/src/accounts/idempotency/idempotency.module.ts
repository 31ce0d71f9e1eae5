import { Module } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import { AuthModule } from '../auth/auth.module.js';
import { UsersModule } from '../users/users.module.js';
import { EndedSessionFilter } from './ended-session.filter.js';
import { IdempotencyController } from './idempotency.controller.js';
import { IdempotencyService } from './idempotency.service.js';
import { IdempotencyUserData } from './idempotency.user-data.js';

@Module({
  imports: [AuthModule, UsersModule],
  controllers: [IdempotencyController],
  providers: [
    IdempotencyService,
    IdempotencyUserData,
    { provide: APP_FILTER, useClass: EndedSessionFilter },
  ],
  exports: [IdempotencyService],
})
export class IdempotencyModule {}
