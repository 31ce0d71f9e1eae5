import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { z } from 'zod';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import type { Page } from '../../http/pagination.js';
import { FailsWith, Responds } from '../../http/responses.decorators.js';
import {
  type Slot,
  slotPageSchema,
  type SlotQuery,
  slotQuerySchema,
} from '../slots/slots.schema.js';
import { ProfessionalsService } from './professionals.service.js';

@ApiTags('Slots')
@Controller()
export class FreeSlotsController {
  constructor(private readonly professionals: ProfessionalsService) {}

  @Get('professionals/:id/slots')
  @Responds(slotPageSchema)
  @FailsWith({ 404: ['not_found'] })
  listFreeSlots(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
    @Query({ schema: slotQuerySchema }) query: SlotQuery,
  ): Page<Slot> {
    return this.professionals.listFreeSlots(user, id, query);
  }
}
