import { Module } from '@nestjs/common';
import { StaffService } from '../operations/staff/staff.service.js';
import {
  CreateStaffCommand,
  DisableStaffCommand,
  EnableStaffCommand,
  ListStaffCommand,
  ResetStaffPasswordCommand,
} from './staff.commands.js';

@Module({
  providers: [
    StaffService,
    CreateStaffCommand,
    ResetStaffPasswordCommand,
    DisableStaffCommand,
    EnableStaffCommand,
    ListStaffCommand,
  ],
})
export class StaffCommandsModule {}
