import { Body, Controller, Get, Post } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import { AllowPastTimeLimit, CurrentUser } from '../common/decorators/access.decorators.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../http/responses.decorators.js';
import {
  type BuildRequest,
  buildRequestSchema,
  type Routine,
  routineSchema,
  type SeenRequest,
  seenRequestSchema,
} from './routines.schema.js';
import { RoutinesService } from './routines.service.js';

@Controller('routine')
export class RoutinesController {
  constructor(private readonly routines: RoutinesService) {}

  @Post('build')
  @ApiBody({ required: false })
  @Responds(routineSchema)
  @FailsWith({ 409: ['analysis_required'] })
  buildRoutine(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: buildRequestSchema }) body?: BuildRequest,
  ): Routine {
    return this.routines.buildRoutine(user.id, body?.pace);
  }

  @Get()
  @AllowPastTimeLimit()
  @Responds(routineSchema)
  @FailsWith({ 404: ['routine_not_found'] })
  getRoutine(@CurrentUser() user: AuthenticatedUser): Routine {
    return this.routines.getRoutine(user.id);
  }

  @Post('updates/seen')
  @AllowPastTimeLimit()
  @ApiBody({ required: false })
  @RespondsWithNoContent()
  markUpdatesSeen(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: seenRequestSchema }) body?: SeenRequest,
  ): void {
    this.routines.markUpdatesSeen(user.id, body?.ids);
  }
}
