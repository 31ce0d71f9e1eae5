import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import { CurrentUser } from '../common/decorators/access.decorators.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../http/responses.decorators.js';
import {
  type Family,
  familySchema,
  type InvitationAnswer,
  invitationAnswerSchema,
} from './family.schema.js';
import { FamilyService } from './family.service.js';

@Controller('family')
export class FamilyController {
  constructor(private readonly family: FamilyService) {}

  @Get()
  @Responds(familySchema)
  getFamily(@CurrentUser() user: AuthenticatedUser): Family {
    return this.family.getFamily(user);
  }

  @Post('invitations/:minorId/answer')
  @RespondsWithNoContent()
  @FailsWith({ 404: ['not_found'] })
  answerInvitation(
    @CurrentUser() user: AuthenticatedUser,
    @Param('minorId', { schema: z.uuid() }) minorId: string,
    @Body({ schema: invitationAnswerSchema }) body: InvitationAnswer,
  ): void {
    this.family.answerInvitation(user, minorId, body.isAccepted);
  }
}
