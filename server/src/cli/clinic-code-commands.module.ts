import { Module } from '@nestjs/common';
import { IssueClinicCodeCommand } from './clinic-code.command.js';

@Module({ providers: [IssueClinicCodeCommand] })
export class ClinicCodeCommandsModule {}
