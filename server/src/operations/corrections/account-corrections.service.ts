import { Injectable } from '@nestjs/common';
import { DataRightsService } from '../../accounts/data-rights/data-rights.service.js';
import { eraseStoredResponses } from '../../accounts/idempotency/idempotency.queries.js';
import { BirthDateService } from '../../accounts/supervision/birth-date.service.js';
import { LinksService } from '../../accounts/supervision/links.service.js';
import type { Account } from '../../accounts/users/account.schema.js';
import { ADULT_AGE, getAge } from '../../accounts/users/age.js';
import { findUser, listUsersBySignInPhone } from '../../accounts/users/users.queries.js';
import { UsersService } from '../../accounts/users/users.service.js';
import { eraseWrinkleScores } from '../../analysis/analysis.queries.js';
import { Database } from '../../database/database.js';
import type { ActorId, AuditAction, FieldChange, Justification } from '../audit/audit.js';
import { recordAudit } from '../audit/audit.queries.js';
import { formatDate } from '../format-values.js';

/** All that staff may see of an account. It has no profile, analysis or routine. */
export interface AccountSummary extends Pick<
  Account,
  'id' | 'phone' | 'phoneStatus' | 'birthDate' | 'age' | 'role' | 'status'
> {
  createdAt: string;
  guardianPhoneSuffix: string | null;
}

@Injectable()
export class AccountCorrectionsService {
  constructor(
    private readonly database: Database,
    private readonly birthDates: BirthDateService,
    private readonly dataRights: DataRightsService,
    private readonly links: LinksService,
    private readonly users: UsersService,
  ) {}

  findAccount(userId: string): AccountSummary | undefined {
    const user = findUser(this.database, userId);
    if (!user) return undefined;
    const { id, phone, phoneStatus, birthDate, age, role, status, guardian } =
      this.users.getAccount(userId);
    const guardianPhoneSuffix = guardian?.phone.slice(-4) ?? null;
    return {
      id,
      phone,
      phoneStatus,
      birthDate,
      age,
      role,
      status,
      createdAt: user.createdAt,
      guardianPhoneSuffix,
    };
  }

  /** Only a whole number finds an account, so that staff cannot browse them. */
  listAccountsByPhone(phone: string): AccountSummary[] {
    return listUsersBySignInPhone(this.database, phone).flatMap(
      ({ id }) => this.findAccount(id) ?? [],
    );
  }

  /** Reapplies every age rule. Under the minimum age, call `deleteUnderageAccount` instead. */
  correctBirthDate(
    account: AccountSummary,
    birthDate: string,
    justification: Justification,
    actorId: ActorId,
  ): void {
    this.database.runTransaction(() => {
      if (getAge(birthDate) < ADULT_AGE) eraseWrinkleScores(this.database, account.id);
      this.birthDates.correctBirthDate(account.id, birthDate);
      const changes = [
        {
          column: 'birth_date',
          before: formatDate(account.birthDate),
          after: formatDate(birthDate),
        },
      ];
      this.recordCorrection(
        account,
        { action: 'birth_date_corrected', changes, ...justification },
        actorId,
      );
    });
  }

  /** Nothing is stored about a child, so the log keeps only the reason, without its note. */
  deleteUnderageAccount(
    account: AccountSummary,
    { reason }: Justification,
    actorId: ActorId,
  ): void {
    this.database.runTransaction(() => {
      this.dataRights.deleteAccount(account.id);
      const action = 'underage_account_deleted';
      recordAudit(this.database, actorId, { topic: 'accounts', action, reason }, []);
    });
  }

  /** The minor's account is pending until the minor names another guardian. */
  removeGuardian(account: AccountSummary, justification: Justification, actorId: ActorId): void {
    this.database.runTransaction(() => {
      this.links.removeGuardian(account.id);
      this.recordCorrection(account, { action: 'guardian_removed', ...justification }, actorId);
    });
  }

  private recordCorrection(
    { id, phone }: AccountSummary,
    {
      action,
      reason,
      ...details
    }: Justification & { action: AuditAction; changes?: FieldChange[] },
    actorId: ActorId,
  ): void {
    // An earlier response of the API may repeat the corrected data.
    eraseStoredResponses(this.database, id);
    const subject = {
      recordId: id,
      userId: id,
      label: `Celular com final ${phone.slice(-4)}`,
      ...details,
    };
    recordAudit(this.database, actorId, { topic: 'accounts', action, reason }, [subject]);
  }
}
