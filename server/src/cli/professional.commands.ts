import { Command, CommandRunner } from 'nest-commander';
import { Database } from '../database/database.js';
import type { ProfessionalImportRow } from '../professionals/professional-row.schema.js';
import { createProfessionalsImport } from '../professionals/professionals.import.js';
import { restoreListing, retireListing } from '../professionals/retirement.js';
import { normalizePhone } from '../users/phone.js';
import { ImportCommand } from './import.command.js';

function parsePhoneArgument(text: string): string {
  const phone = normalizePhone(text);
  if (!phone) throw new Error(`phone: expected a mobile number, received "${text}".`);
  return phone;
}

@Command({
  name: 'import-professionals',
  arguments: '<file>',
  description: 'Create or update professional listings from a CSV file',
})
export class ImportProfessionalsCommand extends ImportCommand<ProfessionalImportRow> {
  protected readonly csvImport = createProfessionalsImport(console.warn);
}

@Command({
  name: 'retire-professional',
  arguments: '<phone>',
  description: 'Hide a listing and cancel its upcoming appointments',
})
export class RetireProfessionalCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run([phone]: [string]): Promise<void> {
    const { name, cancelledCount } = retireListing(this.database, parsePhoneArgument(phone));
    console.log(`Retired ${name}. Appointments cancelled: ${cancelledCount}.`);
  }
}

@Command({
  name: 'restore-professional',
  arguments: '<phone>',
  description: 'Show a retired listing again',
})
export class RestoreProfessionalCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run([phone]: [string]): Promise<void> {
    console.log(`Restored ${restoreListing(this.database, parsePhoneArgument(phone)).name}.`);
  }
}
