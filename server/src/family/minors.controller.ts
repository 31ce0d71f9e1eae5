import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Patch,
  Post,
  Query,
  type StreamableFile,
} from '@nestjs/common';
import { z } from 'zod';
import { dataExportSchema } from '../accounts/data-rights/data-rights.schema.js';
import { type SeenEvents, seenEventsSchema } from '../accounts/supervision/supervision.schema.js';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import { type Decision, decisionSchema } from '../booking/appointments/appointments.schema.js';
import {
  type AppointmentQuery,
  appointmentQuerySchema,
} from '../booking/history/history.schema.js';
import { CurrentUser } from '../common/decorators/access.decorators.js';
import type { Page } from '../http/pagination.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../http/responses.decorators.js';
import { ControlsService } from './controls.service.js';
import {
  type MinorAppointment,
  minorAppointmentPageSchema,
  type MinorChanges,
  minorChangesSchema,
} from './family.schema.js';
import { FamilyService } from './family.service.js';
import { MinorDataService } from './minor-data.service.js';

const UNDER_SIXTEEN_ERRORS = { 403: ['minor_decides'] };

const MinorId = () => Param('minorId', { schema: z.uuid() });

/** No write returns a body, so no stored response holds a minor's data after the link ends. */
@Controller('family/minors/:minorId')
@FailsWith({ 404: ['not_found'] })
export class MinorsController {
  constructor(
    private readonly controls: ControlsService,
    private readonly family: FamilyService,
    private readonly minorData: MinorDataService,
  ) {}

  @Patch()
  @RespondsWithNoContent()
  @FailsWith(UNDER_SIXTEEN_ERRORS)
  updateMinor(
    @CurrentUser() user: AuthenticatedUser,
    @MinorId() minorId: string,
    @Body({ schema: minorChangesSchema }) body: MinorChanges,
  ): void {
    this.controls.updateMinor(user, minorId, body);
  }

  @Get('appointments')
  @Responds(minorAppointmentPageSchema)
  listMinorAppointments(
    @CurrentUser() user: AuthenticatedUser,
    @MinorId() minorId: string,
    @Query({ schema: appointmentQuerySchema }) query: AppointmentQuery,
  ): Page<MinorAppointment> {
    return this.family.listAppointments(user, minorId, query);
  }

  @Post('appointments/:id/decision')
  @RespondsWithNoContent()
  @FailsWith({ ...UNDER_SIXTEEN_ERRORS, 409: ['request_changed'] })
  decideRequest(
    @CurrentUser() user: AuthenticatedUser,
    @MinorId() minorId: string,
    @Param('id', { schema: z.uuid() }) id: string,
    @Body({ schema: decisionSchema }) body: Decision,
  ): void {
    this.family.decideRequest(user, minorId, id, body);
  }

  @Post('seen-events')
  @RespondsWithNoContent()
  markMinorEventsSeen(
    @CurrentUser() user: AuthenticatedUser,
    @MinorId() minorId: string,
    @Body({ schema: seenEventsSchema }) body: SeenEvents,
  ): void {
    this.family.markEventsSeen(user, minorId, body.ids);
  }

  /** Notifies the minor, and allows the download for 10 minutes. */
  @Post('export')
  @RespondsWithNoContent()
  @FailsWith(UNDER_SIXTEEN_ERRORS)
  announceMinorExport(@CurrentUser() user: AuthenticatedUser, @MinorId() minorId: string): void {
    this.minorData.announceExport(user, minorId);
  }

  @Get('export')
  @Responds(dataExportSchema)
  @FailsWith({ ...UNDER_SIXTEEN_ERRORS, 409: ['export_not_announced'] })
  exportMinorData(
    @CurrentUser() user: AuthenticatedUser,
    @MinorId() minorId: string,
  ): StreamableFile {
    return this.minorData.exportData(user, minorId);
  }

  @Delete('link')
  @RespondsWithNoContent()
  removeMinorLink(@CurrentUser() user: AuthenticatedUser, @MinorId() minorId: string): void {
    this.family.removeLink(user, minorId);
  }

  @Delete('account')
  @RespondsWithNoContent()
  @FailsWith(UNDER_SIXTEEN_ERRORS)
  deleteMinorAccount(@CurrentUser() user: AuthenticatedUser, @MinorId() minorId: string): void {
    this.minorData.deleteAccount(user, minorId);
  }
}
