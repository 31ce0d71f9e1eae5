import { Inject } from '@nestjs/common';
import { Command, CommandRunner, Option } from 'nest-commander';
import { Database } from '../database/database.js';
import { COMMAND_ACTOR_ID } from '../operations/audit/audit.js';
import { findStaffByEmail, listStaff } from '../operations/staff/staff.queries.js';
import { StaffService } from '../operations/staff/staff.service.js';
import {
  createTemporaryPassword,
  TEMPORARY_PASSWORD_LIFETIME_DAYS,
} from '../operations/staff/temporary-password.js';

function printTemporaryPassword(password: string): void {
  console.log(`Temporary password: ${password}`);
  console.log(
    `It works at /admin for ${TEMPORARY_PASSWORD_LIFETIME_DAYS} days, to choose another.`,
  );
}

abstract class StaffCommand extends CommandRunner {
  @Inject(Database) protected readonly database!: Database;
  @Inject(StaffService) protected readonly staff!: StaffService;

  protected getMember(email: string) {
    const member = findStaffByEmail(this.database, email);
    if (!member) throw new Error(`No staff account has the email ${email}.`);
    return member;
  }
}

@Command({
  name: 'create-staff',
  arguments: '<role> <email> <name>',
  description: 'Create an account for /admin, and print its temporary password',
  argsDescription: { role: 'operator or clinic', name: "the person's name, for the audit log" },
})
export class CreateStaffCommand extends StaffCommand {
  @Option({ flags: '--clinic <name>', description: 'The clinic whose codes the account sees' })
  parseClinic(name: string): string {
    return name;
  }

  async run([role, email, name]: string[], { clinic }: { clinic?: string }): Promise<void> {
    const { password, passwordHash } = await createTemporaryPassword();
    const fields = { role, email, name, clinic };
    const { member, newClinic } = this.staff.createStaff(fields, passwordHash, COMMAND_ACTOR_ID);
    if (newClinic) console.log(`Created the clinic ${newClinic.name}.`);
    console.log(`Created the ${member.role} account ${member.email}.`);
    printTemporaryPassword(password);
  }
}

@Command({
  name: 'reset-staff-password',
  arguments: '<email>',
  description: "End a staff account's sessions, and print a new temporary password",
})
export class ResetStaffPasswordCommand extends StaffCommand {
  async run([email]: [string]): Promise<void> {
    const { password, passwordHash } = await createTemporaryPassword();
    this.staff.resetPassword(this.getMember(email), passwordHash, COMMAND_ACTOR_ID);
    printTemporaryPassword(password);
  }
}

@Command({
  name: 'disable-staff',
  arguments: '<email>',
  description: "End a staff account's sessions, and reject its sign-in",
})
export class DisableStaffCommand extends StaffCommand {
  async run([email]: [string]): Promise<void> {
    this.staff.setDisabled(this.getMember(email), true, COMMAND_ACTOR_ID);
    console.log(`Disabled ${email}.`);
  }
}

@Command({ name: 'enable-staff', arguments: '<email>', description: 'Undo disable-staff' })
export class EnableStaffCommand extends StaffCommand {
  async run([email]: [string]): Promise<void> {
    this.staff.setDisabled(this.getMember(email), false, COMMAND_ACTOR_ID);
    console.log(`Enabled ${email}.`);
  }
}

@Command({ name: 'list-staff', description: 'List the accounts for /admin' })
export class ListStaffCommand extends StaffCommand {
  async run(): Promise<void> {
    for (const { email, name, role, clinicName, disabledAt } of listStaff(this.database)) {
      console.log(
        [email, name, role, clinicName ?? '', disabledAt ? 'disabled' : 'enabled'].join('\t'),
      );
    }
  }
}
