import { Module } from '@nestjs/common';
import { SmsBudgetService } from './sms-budget.service.js';
import { SmsOutboxService } from './sms-outbox.service.js';

@Module({ providers: [SmsBudgetService, SmsOutboxService], exports: [SmsBudgetService] })
export class SmsModule {}
