import { Get, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { z } from 'zod';
import { hashPassword, verifyPassword } from '../../accounts/auth/password.js';
import { type Client, RequestClient } from '../../common/decorators/request-client.decorator.js';
import { Database } from '../../database/database.js';
import {
  type StaffSession,
  StaffSessionsService,
} from '../../operations/staff/staff-sessions.service.js';
import { StaffService } from '../../operations/staff/staff.service.js';
import { type PageResult, redirectTo } from '../http/page-result.js';
import {
  EMPTY_FORM,
  type FormErrors,
  parseForm,
  Posted,
  type PostedForm,
} from '../http/posted-form.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { CurrentSession } from '../http/staff-request.js';
import { HOME_PATHS, RedirectError } from '../http/staff.guard.js';
import { applyOnce, findOutcome } from '../submissions/submissions.js';
import { describeWait } from './describe-wait.js';
import { MIN_PASSWORD_LENGTH, PasswordPage } from './password.page.js';

const passwordChangeSchema = z
  .object({
    currentPassword: z.string().max(128, 'Confira a senha atual.'),
    newPassword: z
      .string()
      .min(MIN_PASSWORD_LENGTH, `Use pelo menos ${MIN_PASSWORD_LENGTH} caracteres.`)
      .max(128, 'Use no máximo 128 caracteres.'),
    repeatedPassword: z.string(),
  })
  .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
    path: ['repeatedPassword'],
    message: 'As duas senhas estão diferentes.',
  });

@StaffController('password', 'signed_in')
export class PasswordController {
  constructor(
    private readonly database: Database,
    private readonly sessions: StaffSessionsService,
    private readonly staff: StaffService,
  ) {}

  @Get()
  showPasswordForm(@CurrentSession() { member }: StaffSession): PageResult {
    return <PasswordPage member={member} state={EMPTY_FORM} />;
  }

  @Post()
  async changePassword(
    @CurrentSession() { member, token, tokenHash }: StaffSession,
    @Posted() { values, submission }: PostedForm,
    @RequestClient() { address }: Client,
    @Res({ passthrough: true }) response: Response,
  ): Promise<PageResult> {
    // The first request of a double click may change the password while the second checks it.
    const reject = (errors: FormErrors) =>
      findOutcome(this.database, submission) ?? (
        <PasswordPage member={member} state={{ values: {}, errors }} />
      );
    const { data, errors } = parseForm(passwordChangeSchema, values);
    if (!data) return reject(errors);

    try {
      const credentials = { email: member.email, password: data.currentPassword, address };
      const isTemporary = member.temporaryPasswordExpiresAt !== null;
      if (!isTemporary && !(await this.sessions.findMatchingStaff(credentials))) {
        return reject({ currentPassword: 'A senha atual não confere.' });
      }
    } catch (error) {
      return reject({ form: describeWait(error, response) });
    }
    if (await verifyPassword(member.passwordHash, data.newPassword)) {
      return reject({ newPassword: 'Escolha uma senha diferente da que você usou para entrar.' });
    }

    const passwordHash = await hashPassword(data.newPassword);
    return applyOnce(this.database, submission, () => {
      // The account may have been reset or disabled during the hashing.
      if (!this.sessions.findSession(token)) throw new RedirectError('/admin/sign-in');
      this.staff.changePassword(member, passwordHash, tokenHash);
      return redirectTo(HOME_PATHS[member.role], 'password_changed');
    });
  }
}
