import { Body, Controller, Delete, HttpStatus, Post, Query } from '@nestjs/common';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../../http/responses.decorators.js';
import type { DateRange } from '../slots/slot-time.js';
import { dateRangeSchema } from '../slots/slots.schema.js';
import {
  type BlockResult,
  blockResultSchema,
  type NewBlock,
  newBlockSchema,
} from './agenda.schema.js';
import { BlockedDaysService } from './blocked-days.service.js';

@Controller('me/listing/blocked-days')
@FailsWith({ 403: ['listing_required'] })
export class BlockedDaysController {
  constructor(private readonly blockedDays: BlockedDaysService) {}

  @Post()
  @Responds(blockResultSchema, HttpStatus.CREATED)
  @FailsWith({ 422: ['slot_too_far_ahead'] })
  blockDays(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: newBlockSchema }) body: NewBlock,
  ): Promise<BlockResult> {
    return this.blockedDays.blockDays(user, body);
  }

  @Delete()
  @RespondsWithNoContent()
  unblockDays(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: dateRangeSchema }) query: DateRange,
  ): void {
    this.blockedDays.unblockDays(user, query);
  }
}
