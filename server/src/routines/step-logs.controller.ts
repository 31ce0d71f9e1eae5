import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import { AllowPastTimeLimit, CurrentUser } from '../common/decorators/access.decorators.js';
import type { Page } from '../http/pagination.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../http/responses.decorators.js';
import {
  type Adherence,
  type AdherenceQuery,
  adherenceQuerySchema,
  adherenceSchema,
  type DueSteps,
  type DueStepsQuery,
  dueStepsQuerySchema,
  dueStepsSchema,
  type StepLog,
  type StepLogBatch,
  stepLogBatchSchema,
  stepLogPageSchema,
  type StepLogQuery,
  stepLogQuerySchema,
} from './step-logs.schema.js';
import { StepLogsService } from './step-logs.service.js';

@Controller('steplogs')
export class StepLogsController {
  constructor(private readonly stepLogs: StepLogsService) {}

  @Post()
  @AllowPastTimeLimit()
  @RespondsWithNoContent()
  @FailsWith({ 422: ['step_log_in_future', 'step_log_too_old'] })
  saveStepLogs(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: stepLogBatchSchema }) body: StepLogBatch,
  ): void {
    this.stepLogs.saveStepLogs(user.id, body.items);
  }

  @Get()
  @AllowPastTimeLimit()
  @Responds(stepLogPageSchema)
  listStepLogs(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: stepLogQuerySchema }) query: StepLogQuery,
  ): Page<StepLog> {
    return this.stepLogs.listStepLogs(user.id, query);
  }

  @Get('adherence')
  @Responds(adherenceSchema)
  getAdherence(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: adherenceQuerySchema }) query: AdherenceQuery,
  ): Adherence {
    return this.stepLogs.getAdherence(user, query);
  }

  @Get('due-steps')
  @AllowPastTimeLimit()
  @Responds(dueStepsSchema)
  getDueSteps(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: dueStepsQuerySchema }) query: DueStepsQuery,
  ): DueSteps {
    return this.stepLogs.getDueSteps(user.id, query);
  }
}
