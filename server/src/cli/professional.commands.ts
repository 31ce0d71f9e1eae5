import { Command, CommandRunner } from 'nest-commander';
import { normalizePhone } from '../accounts/users/phone.js';
import { restoreProfessional, retireProfessional } from '../booking/management/retirement.js';
import type { ProfessionalImportRow } from '../booking/management/professional-row.schema.js';
import { professionalsImporter } from '../booking/management/professionals.import.js';
import type { ProfessionalRow } from '../booking/professionals/professionals.tables.js';
import { Database } from '../database/database.js';
import { ImportCommand } from './import.command.js';

function parsePhoneArgument(text: string): string {
  const phone = normalizePhone(text);
  if (!phone) throw new Error(`phone: expected a mobile number, received "${text}".`);
  return phone;
}

@Command({
  name: 'import-professionals',
  arguments: '<file>',
  description: 'Create or update professionals from a CSV file',
})
export class ImportProfessionalsCommand extends ImportCommand<
  ProfessionalImportRow,
  ProfessionalRow
> {
  protected readonly importer = professionalsImporter;
}

@Command({
  name: 'retire-professional',
  arguments: '<phone>',
  description: 'Hide a professional and cancel its upcoming appointments',
})
export class RetireProfessionalCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run([phone]: [string]): Promise<void> {
    const { name, cancelledCount } = retireProfessional(this.database, parsePhoneArgument(phone));
    console.log(`Retired ${name}. Appointments cancelled: ${cancelledCount}.`);
  }
}

@Command({
  name: 'restore-professional',
  arguments: '<phone>',
  description: 'Show a retired professional again',
})
export class RestoreProfessionalCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run([phone]: [string]): Promise<void> {
    console.log(`Restored ${restoreProfessional(this.database, parsePhoneArgument(phone)).name}.`);
  }
}
