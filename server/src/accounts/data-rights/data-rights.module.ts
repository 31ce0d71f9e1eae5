import { Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { SmsModule } from '../../sms/sms.module.js';
import { UsersModule } from '../users/users.module.js';
import { DataRightsController } from './data-rights.controller.js';
import { DataRightsService } from './data-rights.service.js';
import { SmsOutboxUserData } from './sms-outbox.user-data.js';

@Module({
  imports: [DiscoveryModule, SmsModule, UsersModule],
  controllers: [DataRightsController],
  providers: [DataRightsService, SmsOutboxUserData],
  exports: [DataRightsService],
})
export class DataRightsModule {}
