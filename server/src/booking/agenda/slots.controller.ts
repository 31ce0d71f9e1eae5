import { Body, Controller, Delete, HttpStatus, Param, Post } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../../http/responses.decorators.js';
import {
  type NewSlot,
  newSlotSchema,
  type Slot,
  type SlotPattern,
  type SlotPatternResult,
  slotPatternResultSchema,
  slotPatternSchema,
  type SlotRemoval,
  type SlotRemovalResult,
  slotRemovalResultSchema,
  slotRemovalSchema,
  slotSchema,
} from '../slots/slots.schema.js';
import { SlotsService } from './slots.service.js';

@Controller()
export class SlotsController {
  constructor(private readonly slots: SlotsService) {}

  @Post('me/listing/slots')
  @Responds(slotSchema, HttpStatus.CREATED)
  @FailsWith({
    403: ['listing_required'],
    409: ['slot_overlap', 'day_blocked'],
    422: ['slot_in_past', 'slot_too_far_ahead'],
  })
  addSlot(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: newSlotSchema }) body: NewSlot,
  ): Slot {
    return this.slots.addSlot(user, body);
  }

  @Post('me/listing/slot-patterns')
  @Responds(slotPatternResultSchema, HttpStatus.CREATED)
  @FailsWith({
    403: ['listing_required'],
    422: ['empty_pattern', 'pattern_too_large', 'slot_too_far_ahead'],
  })
  addSlotPattern(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: slotPatternSchema }) body: SlotPattern,
  ): SlotPatternResult {
    return this.slots.addSlotPattern(user, body);
  }

  @Post('me/listing/slot-patterns/preview')
  @Responds(slotPatternResultSchema)
  @FailsWith({
    403: ['listing_required'],
    422: ['empty_pattern', 'pattern_too_large', 'slot_too_far_ahead'],
  })
  previewSlotPattern(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: slotPatternSchema }) body: SlotPattern,
  ): SlotPatternResult {
    return this.slots.previewSlotPattern(user, body);
  }

  @Post('me/listing/slot-removals')
  @Responds(slotRemovalResultSchema)
  @FailsWith({ 403: ['listing_required'] })
  removeFreeSlots(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: slotRemovalSchema }) body: SlotRemoval,
  ): SlotRemovalResult {
    return this.slots.removeFreeSlots(user, body);
  }

  @Delete('me/listing/slots/:id')
  @RespondsWithNoContent()
  @FailsWith({ 403: ['listing_required'], 404: ['not_found'], 409: ['slot_taken'] })
  removeSlot(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
  ): void {
    this.slots.removeSlot(user, id);
  }
}
