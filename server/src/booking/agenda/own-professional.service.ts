import { Injectable, UnprocessableEntityException } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { toLocalTime } from '../../common/dates/local-time.js';
import { Database } from '../../database/database.js';
import { countAppointmentsAwaitingAction } from '../appointments/appointments.queries.js';
import { applyOwnDetails, normalizePracticePhone } from '../professionals/practice-details.js';
import { getOwnProfessional } from '../professionals/professional-access.js';
import { updateProfessional } from '../professionals/professionals.queries.js';
import { type PracticeChanges, toProfessional } from '../professionals/professionals.schema.js';
import { countPendingReviews } from '../reviews/reviews.queries.js';
import { ALL_TIME, getDistinctLocalDates } from '../slots/slot-time.js';
import { getLastSlotDate } from '../slots/slots.schema.js';
import { listAgendaStarts } from './agenda.queries.js';
import type { OwnProfessional } from './agenda.schema.js';

const AGENDA_HISTORY_DAYS = 90;

function parsePracticePhone(text: string): string {
  const phone = normalizePracticePhone(text);
  if (phone) return phone;
  throw new UnprocessableEntityException('practicePhone: expected a number with its area code.', {
    errorCode: 'invalid_practice_phone',
  });
}

const nullifyEmpty = <Text>(text: Text) => (text === '' ? null : text);

@Injectable()
export class OwnProfessionalService {
  constructor(private readonly database: Database) {}

  describeOwnProfessional(user: UserRow): OwnProfessional {
    const professional = getOwnProfessional(this.database, user);
    const { id, timeZone } = professional;
    const start = subDays(new Date(), AGENDA_HISTORY_DAYS).toISOString();
    const agendaStarts = listAgendaStarts(this.database, id, { ...ALL_TIME, start });
    return {
      ...toProfessional(professional),
      biography: professional.biography,
      taskCount:
        countAppointmentsAwaitingAction(this.database, id) + countPendingReviews(this.database, id),
      today: toLocalTime(new Date(), timeZone).localDate,
      lastSlotDate: getLastSlotDate(timeZone),
      agendaDates: getDistinctLocalDates(agendaStarts, timeZone),
    };
  }

  changePracticeDetails(user: UserRow, changes: PracticeChanges): OwnProfessional {
    const { streetAddress, practicePhone, biography } = changes;
    return this.database.runTransaction(() => {
      const professional = applyOwnDetails(getOwnProfessional(this.database, user), {
        ...changes,
        streetAddress: nullifyEmpty(streetAddress),
        practicePhone: nullifyEmpty(practicePhone && parsePracticePhone(practicePhone)),
        biography: nullifyEmpty(biography),
      });
      updateProfessional(this.database, professional.id, professional);
      return this.describeOwnProfessional(user);
    });
  }
}
