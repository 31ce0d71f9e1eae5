import { Injectable, NotFoundException } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { getAgeAndProfile } from '../../accounts/users/users.queries.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { findAnalysis } from '../../analysis/analysis.queries.js';
import { getSeverities } from '../../analysis/concerns.js';
import { getSkinTraits } from '../../analysis/skin-traits.js';
import { addDaysToDate } from '../../common/dates/calendar-date.js';
import { toLocalTime } from '../../common/dates/local-time.js';
import { Database } from '../../database/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { findAppointment } from '../appointments/appointments.queries.js';
import { appointmentCursorSchema, toAppointment } from '../appointments/appointments.schema.js';
import type { AppointmentRow } from '../appointments/appointments.tables.js';
import { getOwnProfessional } from '../professionals/professional-access.js';
import { toProfessional } from '../professionals/professionals.schema.js';
import { getDateRange, getDistinctLocalDates } from '../slots/slot-time.js';
import { toSlot } from '../slots/slots.schema.js';
import {
  listAgendaEntries,
  listAgendaStarts,
  listAppointmentsAwaitingAction,
} from './agenda.queries.js';
import type {
  Agenda,
  AgendaAppointment,
  AgendaQuery,
  OwnProfessional,
  SharedAnalysis,
} from './agenda.schema.js';
import { MAX_DAYS_AHEAD } from './slots.service.js';

const AGENDA_HISTORY_DAYS = 90;

function toAgendaAppointment(appointment: AppointmentRow, patientPhone: string): AgendaAppointment {
  return { ...toAppointment(appointment), patientPhone };
}

/** What a professional reads in the professional area. */
@Injectable()
export class AgendaService {
  constructor(private readonly database: Database) {}

  describeOwnProfessional(user: UserRow): OwnProfessional {
    const professional = getOwnProfessional(this.database, user);
    const historyStart = subDays(new Date(), AGENDA_HISTORY_DAYS).toISOString();
    const agendaSlots = listAgendaStarts(this.database, professional.id, historyStart);
    const today = toLocalTime(new Date(), professional.timeZone).localDate;
    return {
      ...toProfessional(professional),
      today,
      lastSlotDate: addDaysToDate(today, MAX_DAYS_AHEAD - 1),
      agendaDates: getDistinctLocalDates(agendaSlots, professional.timeZone),
    };
  }

  getAgenda(user: UserRow, { date }: AgendaQuery): Agenda {
    const professional = getOwnProfessional(this.database, user);
    const rows = listAgendaEntries(
      this.database,
      professional.id,
      getDateRange(date, professional.timeZone),
    );
    const entries = rows.map(({ slot, appointment, patientPhone }) => ({
      slot: toSlot(slot, professional.timeZone, appointment !== null),
      visit: appointment && patientPhone ? toAgendaAppointment(appointment, patientPhone) : null,
    }));
    return { entries };
  }

  listAppointmentsAwaitingAction(
    user: UserRow,
    { cursor, limit }: PageQuery,
  ): Page<AgendaAppointment> {
    const professional = getOwnProfessional(this.database, user);
    const after = decodeCursor(cursor, appointmentCursorSchema);
    const rows = listAppointmentsAwaitingAction(this.database, professional.id, {
      after,
      rowCount: limit + 1,
    });
    const items = rows.map(({ appointment, patientPhone }) =>
      toAgendaAppointment(appointment, patientPhone),
    );
    return createPage(items, limit, ({ startsAt, id }) => [startsAt, id]);
  }

  getSharedAnalysis(user: UserRow, appointmentId: string): SharedAnalysis {
    const professional = getOwnProfessional(this.database, user);
    const appointment = findAppointment(this.database, appointmentId);
    const analysis =
      appointment?.professionalId === professional.id &&
      findAnalysis(this.database, appointment.sharedAnalysisId);
    if (analysis) {
      const { profile } = getAgeAndProfile(this.database, analysis.userId);
      const { skinType, tone } = getSkinTraits(this.database, analysis.userId, profile);
      return {
        ...analysis,
        skinType: skinType ?? analysis.skinType,
        tone: tone ?? analysis.tone,
        severities: getSeverities(analysis),
      };
    }
    throw new NotFoundException(`The appointment ${appointmentId} shares no analysis.`, {
      errorCode: 'analysis_not_shared',
    });
  }
}
