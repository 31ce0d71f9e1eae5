import { Module } from '@nestjs/common';
import {
  ImportProfessionalsCommand,
  RestoreProfessionalCommand,
  RetireProfessionalCommand,
} from './professional.commands.js';

@Module({
  providers: [ImportProfessionalsCommand, RetireProfessionalCommand, RestoreProfessionalCommand],
})
export class ProfessionalCommandsModule {}
