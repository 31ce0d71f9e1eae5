import { Module } from '@nestjs/common';
import { SmsOutboxService } from './sms-outbox.service.js';

@Module({ providers: [SmsOutboxService] })
export class SmsModule {}
