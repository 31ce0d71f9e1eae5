import { Get, Post, Query, Req, Res } from '@nestjs/common';
import { millisecondsInHour } from 'date-fns/constants';
import type { Response } from 'express';
import { z } from 'zod';
import { type Client, RequestClient } from '../../common/decorators/request-client.decorator.js';
import { LimitAuthRequests } from '../../http/rate-limit.js';
import {
  STAFF_SESSION_HOURS,
  StaffSessionsService,
} from '../../operations/staff/staff-sessions.service.js';
import { type PageResult, redirectTo } from '../http/page-result.js';
import { ADMIN_PATH } from '../http/paths.js';
import { parseForm, Posted, type PostedForm } from '../http/posted-form.js';
import { StaffController } from '../http/staff-controller.decorator.js';
import { getCookieOptions, SESSION_COOKIE, type StaffRequest } from '../http/staff-request.js';
import { describeWait } from './describe-wait.js';
import { SignInPage } from './sign-in.page.js';

const NO_MATCH = 'E-mail ou senha incorretos. Se a senha era provisória, ela pode ter vencido.';

/** Only a page of ours, so that a link cannot send someone elsewhere after the sign-in. */
const nextPathSchema = z
  .string()
  .regex(/^\/admin\/[\w/-]*(?:\?\S*)?$/)
  .catch(ADMIN_PATH);

const signInSchema = z.object({
  email: z.string().trim().min(1, 'Informe seu e-mail.').max(254, 'Confira o e-mail.'),
  password: z.string().min(1, 'Informe sua senha.').max(128, 'Confira a senha.'),
  next: nextPathSchema,
});

@StaffController('', 'public')
export class SignInController {
  constructor(private readonly sessions: StaffSessionsService) {}

  @Get('sign-in')
  showSignIn(
    @Req() request: StaffRequest,
    @Query('next', { schema: nextPathSchema }) next: string,
  ): PageResult {
    if (request.staffSession) return redirectTo(next);
    return <SignInPage state={{ values: { next }, errors: {} }} />;
  }

  @Post('sign-in')
  @LimitAuthRequests()
  async signIn(
    @Posted() { values }: PostedForm,
    @RequestClient() { address }: Client,
    @Res({ passthrough: true }) response: Response,
  ): Promise<PageResult> {
    const { data, errors } = parseForm(signInSchema, values);
    if (!data) return <SignInPage state={{ values, errors }} />;
    const reject = (message: string) => (
      <SignInPage state={{ values, errors: { form: message } }} />
    );
    try {
      const token = await this.sessions.signIn({ ...data, address });
      if (!token) return reject(NO_MATCH);
      const maxAge = STAFF_SESSION_HOURS * millisecondsInHour;
      response.cookie(SESSION_COOKIE, token, { ...getCookieOptions(response.req), maxAge });
      return redirectTo(data.next);
    } catch (error) {
      return reject(describeWait(error, response));
    }
  }

  @Post('sign-out')
  signOut(
    @Req() request: StaffRequest,
    @Res({ passthrough: true }) response: Response,
  ): PageResult {
    const session = request.staffSession;
    if (session) this.sessions.endSession(session.member.id, session.tokenHash);
    response.clearCookie(SESSION_COOKIE, getCookieOptions(request));
    return redirectTo('/admin/sign-in', 'signed_out');
  }
}
