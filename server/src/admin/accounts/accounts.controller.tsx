import { Get, NotFoundException, Param, Post } from '@nestjs/common';
import { z } from 'zod';
import { getGuardianMode } from '../../accounts/users/account-status.js';
import { ADULT_AGE, getAge, MINIMUM_AGE } from '../../accounts/users/age.js';
import { Database } from '../../database/database.js';
import { BIRTH_DATE_REASONS, GUARDIAN_REASONS } from '../../operations/audit/audit.js';
import { listRecordHistory } from '../../operations/audit/audit.queries.js';
import {
  AccountCorrectionsService,
  type AccountSummary,
} from '../../operations/corrections/account-corrections.service.js';
import { formatDate } from '../../operations/format-values.js';
import type { StaffSession } from '../../operations/staff/staff-sessions.service.js';
import { RECORD_HISTORY_LENGTH } from '../history/record-history.js';
import { birthDateField, createJustificationSchema, phoneField } from '../http/field.schemas.js';
import { type PageResult, redirectTo } from '../http/page-result.js';
import {
  EMPTY_FORM,
  type FormErrors,
  type FormState,
  parseForm,
  Posted,
  type PostedForm,
} from '../http/posted-form.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { CurrentSession } from '../http/staff-request.js';
import { applyOnce } from '../submissions/submissions.js';
import { ACCOUNTS_PATH, AccountSearchPage } from './account-search.page.js';
import {
  AccountPage,
  type AgeWarning,
  getAccountPath,
  RemoveGuardianPage,
} from './account.page.js';

const searchSchema = z.object({ phone: phoneField });
const correctionSchema = createJustificationSchema(BIRTH_DATE_REASONS).safeExtend({
  birthDate: birthDateField,
});
const guardianRemovalSchema = createJustificationSchema(GUARDIAN_REASONS);

function findCorrectionErrors(
  account: AccountSummary,
  birthDate: string,
  storedBirthDate?: string,
): FormErrors | undefined {
  if (storedBirthDate !== account.birthDate) {
    return {
      form: `Alguém acabou de corrigir esta data para ${formatDate(account.birthDate)}. Confira se a sua correção ainda vale e envie de novo.`,
    };
  }
  if (birthDate === account.birthDate) return { birthDate: 'Esta já é a data da conta.' };
  if (account.role === 'professional' && getAge(birthDate) < ADULT_AGE) {
    return {
      birthDate:
        'Esta conta é de um profissional, que precisa ter 18 anos ou mais. Retire o perfil do app antes.',
    };
  }
  return undefined;
}

function findAgeWarning(account: AccountSummary, birthDate: string): AgeWarning | undefined {
  const age = getAge(birthDate);
  if (age < MINIMUM_AGE) return { kind: 'under_minimum_age', age, birthDate };
  const isStricter = age < account.age && getGuardianMode(age) !== getGuardianMode(account.age);
  return isStricter ? { kind: 'stricter_rules', age, birthDate } : undefined;
}

@StaffController('accounts', 'operator')
export class AccountsController {
  constructor(
    private readonly database: Database,
    private readonly corrections: AccountCorrectionsService,
  ) {}

  @Get()
  showSearch(): PageResult {
    return <AccountSearchPage state={EMPTY_FORM} />;
  }

  /** A POST, so that the phone is in no URL and no browser history. */
  @Post()
  findAccount(@Posted() { values }: PostedForm): PageResult {
    const { data, errors } = parseForm(searchSchema, values);
    if (!data) return <AccountSearchPage state={{ values, errors }} />;
    const [account] = this.corrections.listAccountsByPhone(data.phone);
    if (account) return redirectTo(getAccountPath(account));
    return (
      <AccountSearchPage state={{ values, errors: { phone: 'Nenhuma conta usa este celular.' } }} />
    );
  }

  @Get(':id')
  showAccount(@Param('id') id: string): PageResult {
    return this.renderAccount(this.getAccount(id), EMPTY_FORM);
  }

  @Post(':id/birth-date')
  correctBirthDate(
    @Param('id') id: string,
    @CurrentSession() { member }: StaffSession,
    @Posted() { values, submission }: PostedForm,
  ): PageResult {
    return applyOnce(this.database, submission, () => {
      const account = this.getAccount(id);
      const { data, errors } = parseForm(correctionSchema, values);
      if (!data) return this.renderAccount(account, { values, errors });
      const { birthDate, ...justification } = data;
      const correctionErrors = findCorrectionErrors(account, birthDate, values.storedBirthDate);
      if (correctionErrors)
        return this.renderAccount(account, { values, errors: correctionErrors });
      const warning = findAgeWarning(account, birthDate);
      if (warning && values.confirmedBirthDate !== birthDate)
        return this.renderAccount(account, { values, errors: {} }, warning);

      if (warning?.kind === 'under_minimum_age') {
        this.corrections.deleteUnderageAccount(account, justification, member.id);
        return redirectTo(ACCOUNTS_PATH, 'account_deleted');
      }
      this.corrections.correctBirthDate(account, birthDate, justification, member.id);
      return redirectTo(getAccountPath(account), 'birth_date_corrected');
    });
  }

  @Get(':id/remove-guardian')
  showGuardianRemoval(@Param('id') id: string): PageResult {
    const account = this.getAccount(id);
    if (!account.guardianPhoneSuffix) return redirectTo(getAccountPath(account));
    return <RemoveGuardianPage account={account} state={EMPTY_FORM} />;
  }

  @Post(':id/remove-guardian')
  removeGuardian(
    @Param('id') id: string,
    @CurrentSession() { member }: StaffSession,
    @Posted() { values, submission }: PostedForm,
  ): PageResult {
    return applyOnce(this.database, submission, () => {
      const account = this.getAccount(id);
      if (!account.guardianPhoneSuffix) return redirectTo(getAccountPath(account));
      const { data, errors } = parseForm(guardianRemovalSchema, values);
      if (values.guardianPhoneSuffix !== account.guardianPhoneSuffix) {
        errors.form =
          'O responsável mudou enquanto você estava nesta página. Confira o final do celular antes de remover.';
      }
      if (!data || errors.form)
        return <RemoveGuardianPage account={account} state={{ values, errors }} />;
      this.corrections.removeGuardian(account, data, member.id);
      return redirectTo(getAccountPath(account), 'guardian_removed');
    });
  }

  private getAccount(id: string): AccountSummary {
    const account = this.corrections.findAccount(id);
    if (!account) throw new NotFoundException(`No account has the id ${id}.`);
    return account;
  }

  private renderAccount(account: AccountSummary, state: FormState, warning?: AgeWarning) {
    const otherAccounts = this.corrections
      .listAccountsByPhone(account.phone)
      .filter(({ id }) => id !== account.id);
    const history = listRecordHistory(this.database, account.id, RECORD_HISTORY_LENGTH);
    return (
      <AccountPage
        account={account}
        otherAccounts={otherAccounts}
        history={history}
        state={state}
        warning={warning}
      />
    );
  }
}
