import { Command } from 'nest-commander';
import { normalizePhone } from '../accounts/users/phone.js';
import { findProfessionalByPhone } from '../booking/professionals/professionals.queries.js';
import type { Database } from '../database/database.js';
import { RECORD_LISTS } from '../operations/lists/lists.js';
import { professionalsList } from '../operations/lists/professionals.list.js';
import { ImportCommand } from './import.command.js';
import { RetirementCommand } from './retirement.command.js';

function getProfessional(database: Database, phoneText: string, state: 'active' | 'retired') {
  const phone = normalizePhone(phoneText);
  if (!phone) throw new Error(`phone: expected a mobile number, received "${phoneText}".`);
  const professional = findProfessionalByPhone(database, phone);
  if (professional && professionalsList.isRetired(professional) === (state === 'retired')) {
    return professional;
  }
  throw new Error(`No ${state} professional has the phone ${phone}.`);
}

@Command({
  name: 'import-professionals',
  arguments: '<file>',
  description: 'Create or update professionals from a CSV or Excel file',
})
export class ImportProfessionalsCommand extends ImportCommand {
  protected readonly list = RECORD_LISTS.professionals;
}

@Command({
  name: 'retire-professional',
  arguments: '<phone>',
  description: 'Hide a professional and cancel its upcoming appointments',
})
export class RetireProfessionalCommand extends RetirementCommand {
  async run([phone]: [string]): Promise<void> {
    const findProfessionals = () => [getProfessional(this.database, phone, 'active')];
    const [result] = this.setRetired(professionalsList, true, findProfessionals);
    console.log(
      `Retired ${result?.record.name}. Appointments cancelled: ${result?.affectedCount}.`,
    );
  }
}

@Command({
  name: 'restore-professional',
  arguments: '<phone>',
  description: 'Show a retired professional again',
})
export class RestoreProfessionalCommand extends RetirementCommand {
  async run([phone]: [string]): Promise<void> {
    const findProfessionals = () => [getProfessional(this.database, phone, 'retired')];
    const [result] = this.setRetired(professionalsList, false, findProfessionals);
    console.log(`Restored ${result?.record.name}.`);
  }
}
