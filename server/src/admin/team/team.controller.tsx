import { Get, NotFoundException, Param, Post, Query } from '@nestjs/common';
import { Database } from '../../database/database.js';
import type { StaffSession } from '../../operations/staff/staff-sessions.service.js';
import { findStaff, listStaff, type StaffMember } from '../../operations/staff/staff.queries.js';
import { StaffService } from '../../operations/staff/staff.service.js';
import { createTemporaryPassword } from '../../operations/staff/temporary-password.js';
import { type PageResult, redirectTo } from '../http/page-result.js';
import { Posted, type PostedForm } from '../http/posted-form.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { CurrentSession } from '../http/staff-request.js';
import { applyOnce, findSecret } from '../submissions/submissions.js';
import { DisableStaffPage, ResetPasswordPage, TEAM_PATH, TeamPage } from './team.page.js';

@StaffController('team', 'operator')
export class TeamController {
  constructor(
    private readonly database: Database,
    private readonly staff: StaffService,
  ) {}

  @Get()
  showTeam(
    @CurrentSession() { token }: StaffSession,
    @Query('submission') submissionKey: unknown,
  ): PageResult {
    return (
      <TeamPage
        members={listStaff(this.database)}
        temporaryPassword={findSecret(this.database, token, submissionKey)}
      />
    );
  }

  @Get(':id/reset-password')
  showPasswordReset(@Param('id') id: string): PageResult {
    return <ResetPasswordPage member={this.getClinicMember(id)} />;
  }

  @Post(':id/reset-password')
  async resetPassword(
    @Param('id') id: string,
    @CurrentSession() { member }: StaffSession,
    @Posted() { submission }: PostedForm,
  ): Promise<PageResult> {
    const { password, passwordHash } = await createTemporaryPassword();
    return applyOnce(this.database, submission, () => {
      this.staff.resetPassword(this.getClinicMember(id), passwordHash, member.id);
      return { location: TEAM_PATH, secret: password };
    });
  }

  @Get(':id/disable')
  showDisabling(@Param('id') id: string): PageResult {
    return <DisableStaffPage member={this.getClinicMember(id)} />;
  }

  @Post(':id/disable')
  disableStaff(
    @Param('id') id: string,
    @CurrentSession() session: StaffSession,
    @Posted() form: PostedForm,
  ): PageResult {
    return this.setDisabled(id, true, session, form);
  }

  @Post(':id/enable')
  enableStaff(
    @Param('id') id: string,
    @CurrentSession() session: StaffSession,
    @Posted() form: PostedForm,
  ): PageResult {
    return this.setDisabled(id, false, session, form);
  }

  private setDisabled(
    id: string,
    isDisabled: boolean,
    { member }: StaffSession,
    { submission }: PostedForm,
  ) {
    return applyOnce(this.database, submission, () => {
      this.staff.setDisabled(this.getClinicMember(id), isDisabled, member.id);
      return redirectTo(TEAM_PATH, isDisabled ? 'staff_disabled' : 'staff_enabled');
    });
  }

  /** Only a command changes an operator's account, so that one operator cannot act as another. */
  private getClinicMember(id: string): StaffMember {
    const member = findStaff(this.database, id);
    if (member?.role !== 'clinic')
      throw new NotFoundException(`No clinic account has the id ${id}.`);
    return member;
  }
}
