import { Get, NotFoundException, Param, Post, Query } from '@nestjs/common';
import { z } from 'zod';
import { findClinicCode, searchClinicCodes } from '../../clinic-codes/clinic-codes.queries.js';
import type { ClinicCodeRow } from '../../clinic-codes/clinic-codes.tables.js';
import { hashText } from '../../common/text/hash-text.js';
import { Database } from '../../database/database.js';
import {
  ClinicDeskService,
  type ClinicStaff,
} from '../../operations/clinic-codes/clinic-desk.service.js';
import { CodeSmsService } from '../../operations/clinic-codes/code-sms.service.js';
import { getCodeStatus } from '../../operations/clinic-codes/code-status.js';
import { formatPhone } from '../../operations/format-values.js';
import type { StaffSession } from '../../operations/staff/staff-sessions.service.js';
import { phoneField } from '../http/field.schemas.js';
import { type PageResult, redirectTo } from '../http/page-result.js';
import { pageNumberSchema, searchTextSchema, toRowRange } from '../http/paging.js';
import { EMPTY_FORM, parseForm, Posted, type PostedForm } from '../http/posted-form.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { CurrentSession } from '../http/staff-request.js';
import { applyOnce, findSecret } from '../submissions/submissions.js';
import { CurrentClinicStaff } from './clinic-staff.decorator.js';
import { CodeFormsService } from './code-forms.service.js';
import { CODES_PATH, getCodePath } from './code-paths.js';
import { CodePage, ReissueCodePage, RevokeCodePage } from './code.page.js';
import { CodesPage } from './codes.page.js';

const reissueSchema = z.object({ phone: phoneField });

/** A reissue changes `expiresAt`, so a form with an earlier one predates a colleague's. */
const CONFLICT_ERRORS = {
  form: 'Alguém da clínica acabou de reenviar este código. Confira se ainda é preciso fazer isto.',
};

const isOpen = (row: ClinicCodeRow) => getCodeStatus(row) === 'open';

@StaffController('codes', 'clinic')
export class CodesController {
  constructor(
    private readonly database: Database,
    private readonly desk: ClinicDeskService,
    private readonly forms: CodeFormsService,
    private readonly sms: CodeSmsService,
  ) {}

  @Get()
  showCodes(
    @CurrentClinicStaff() { clinic }: ClinicStaff,
    @Query('query', { schema: searchTextSchema }) query: string,
    @Query('page', { schema: pageNumberSchema }) pageNumber: number,
  ): PageResult {
    // Text without a digit matches no phone.
    const phoneDigits = query && (query.replace(/\D/g, '') || 'none');
    const codes = searchClinicCodes(
      this.database,
      { clinicId: clinic.id, phoneDigits },
      toRowRange(pageNumber),
    );
    return <CodesPage {...codes} query={query} pageNumber={pageNumber} />;
  }

  @Get(':id')
  async showCode(
    @Param('id') id: string,
    @CurrentClinicStaff() staff: ClinicStaff,
    @CurrentSession() { token }: StaffSession,
    @Query('submission') submissionKey: unknown,
  ): Promise<PageResult> {
    await this.sms.waitForSend(id);
    const row = this.getCode(staff, id);
    const code = findSecret(this.database, token, submissionKey);
    return <CodePage row={row} code={code && hashText(code) === row.codeHash ? code : undefined} />;
  }

  @Get(':id/reissue')
  showReissueForm(@Param('id') id: string, @CurrentClinicStaff() staff: ClinicStaff): PageResult {
    const row = this.getCode(staff, id);
    if (!isOpen(row)) return redirectTo(getCodePath(row));
    return (
      <ReissueCodePage
        row={row}
        state={{ values: { phone: formatPhone(row.phone) }, errors: {} }}
      />
    );
  }

  @Post(':id/reissue')
  reissueCode(
    @Param('id') id: string,
    @CurrentClinicStaff() staff: ClinicStaff,
    @Posted() { values, submission }: PostedForm,
  ): Promise<PageResult> {
    return this.forms.issueAndSend(submission, () => {
      const row = this.getCode(staff, id);
      if (!isOpen(row)) return redirectTo(getCodePath(row));
      const { data, errors } = parseForm(reissueSchema, values);
      if (!data) return <ReissueCodePage row={row} state={{ values, errors }} />;
      const otherErrors =
        values.expiresAt === row.expiresAt
          ? this.forms.findCountryErrors(data.phone)
          : CONFLICT_ERRORS;
      if (otherErrors) return <ReissueCodePage row={row} state={{ values, errors: otherErrors }} />;
      return this.desk.reissueCode(staff, row, data.phone);
    });
  }

  @Get(':id/revoke')
  showRevokeForm(@Param('id') id: string, @CurrentClinicStaff() staff: ClinicStaff): PageResult {
    const row = this.getCode(staff, id);
    return isOpen(row) ? (
      <RevokeCodePage row={row} state={EMPTY_FORM} />
    ) : (
      redirectTo(getCodePath(row))
    );
  }

  @Post(':id/revoke')
  revokeCode(
    @Param('id') id: string,
    @CurrentClinicStaff() staff: ClinicStaff,
    @Posted() { values, submission }: PostedForm,
  ): PageResult {
    return applyOnce(this.database, submission, () => {
      const row = this.getCode(staff, id);
      if (!isOpen(row)) return redirectTo(getCodePath(row));
      if (values.expiresAt !== row.expiresAt)
        return <RevokeCodePage row={row} state={{ values, errors: CONFLICT_ERRORS }} />;
      this.desk.revokeCode(staff, row);
      return redirectTo(CODES_PATH, 'code_revoked');
    });
  }

  private getCode({ clinic }: ClinicStaff, id: string): ClinicCodeRow {
    const row = findClinicCode(this.database, clinic.id, id);
    if (!row) throw new NotFoundException(`The clinic has no code with the id ${id}.`);
    return row;
  }
}
