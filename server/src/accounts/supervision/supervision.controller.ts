import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import {
  AllowPastTimeLimit,
  AllowPendingGuardian,
  CurrentUser,
} from '../../common/decorators/access.decorators.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../../http/responses.decorators.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import {
  type SeenEvents,
  seenEventsSchema,
  type Supervision,
  supervisionSchema,
  type UsageReport,
  usageReportSchema,
} from './supervision.schema.js';
import { SupervisionService } from './supervision.service.js';

const LINK_ERROR_CODES = ['guardian_required', 'no_guardian'];

@Controller('supervision')
export class SupervisionController {
  constructor(private readonly supervision: SupervisionService) {}

  @Get()
  @AllowPendingGuardian()
  @Responds(supervisionSchema)
  getSupervision(@CurrentUser() user: AuthenticatedUser): Supervision {
    return this.supervision.getSupervision(user.id);
  }

  @Post('usage')
  @AllowPendingGuardian()
  @Responds(supervisionSchema)
  reportUsage(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: usageReportSchema }) body: UsageReport,
  ): Supervision {
    return this.supervision.reportUsage(user.id, body.epochMinutes);
  }

  @Post('seen-events')
  @AllowPastTimeLimit()
  @RespondsWithNoContent()
  markOwnEventsSeen(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: seenEventsSchema }) body: SeenEvents,
  ): void {
    this.supervision.markEventsSeen(user.id, body.ids);
  }

  @Post('invitation')
  @AllowPastTimeLimit()
  @Responds(supervisionSchema)
  @FailsWith({
    403: LINK_ERROR_CODES,
    409: ['already_linked'],
    422: ['phone_country_not_supported'],
    429: ['too_many_sms'],
    503: ['sms_budget_spent'],
  })
  inviteGuardian(@CurrentUser() user: AuthenticatedUser): Supervision {
    return this.supervision.inviteGuardian(user);
  }

  @Delete('link')
  @AllowPastTimeLimit()
  @Responds(supervisionSchema)
  @FailsWith({ 403: LINK_ERROR_CODES })
  endOwnLink(@CurrentUser() user: AuthenticatedUser): Supervision {
    return this.supervision.endLink(user);
  }
}
