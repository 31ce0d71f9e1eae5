import type { INestApplication } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, ne } from 'drizzle-orm';
import { SessionsService } from '../../src/accounts/auth/sessions.service.js';
import { LinksService } from '../../src/accounts/supervision/links.service.js';
import { UsageService } from '../../src/accounts/supervision/usage.service.js';
import { replaceGuardian } from '../../src/accounts/users/guardians.queries.js';
import { getUser } from '../../src/accounts/users/users.queries.js';
import { UsersService } from '../../src/accounts/users/users.service.js';
import { AnalysisService } from '../../src/analysis/analysis.service.js';
import { BookingService } from '../../src/booking/appointments/booking.service.js';
import { professionals } from '../../src/booking/professionals/professionals.tables.js';
import { listFreeSlots } from '../../src/booking/search/free-slots.queries.js';
import { Database } from '../../src/database/database.js';
import { ControlsService } from '../../src/family/controls.service.js';
import { RoutinesService } from '../../src/routines/routines.service.js';
import { deleteAllMessages } from '../../src/sms/sms-outbox.queries.js';
import { createFakeMeasurements } from '../fake-skin-model.js';
import { runAtTime } from '../run-at-time.js';
import { TEST_LOGINS, type TestUserIds } from '../test-logins.js';

const MINORS = [
  {
    login: 'supervisedMinor',
    changes: { nickname: 'Júlia', dailyLimitMinutes: 60 },
    dailyMinutes: [14, 22, 9, 31, 18, 26, 12],
  },
  {
    login: 'linkedMinor',
    changes: { nickname: 'Caio' },
    dailyMinutes: [6, 0, 11, 4, 8, 15, 5],
  },
] as const;

/** The minutes before the current time of day, on each of the last days. */
function listEpochMinutes(dailyMinutes: readonly number[]): number[] {
  const currentMinute = Math.floor(Date.now() / millisecondsInMinute);
  return dailyMinutes.toReversed().flatMap((length, daysAgo) => {
    return Array.from({ length }, (_, index) => currentMinute - daysAgo * minutesInDay - index);
  });
}

/** A free slot of a dermatologist in Recife who is not the test login, from the day after tomorrow. */
function findSlotId(database: Database): string {
  const after = addHours(new Date(), 36).toISOString();
  const [slot] = database.orm
    .select({ id: professionals.id })
    .from(professionals)
    .where(
      and(
        eq(professionals.city, 'Recife, PE'),
        eq(professionals.specialty, 'dermatology'),
        gt(professionals.feeCents, 0),
        ne(professionals.phone, TEST_LOGINS.professional.phone),
      ),
    )
    .all()
    .flatMap(({ id }) => listFreeSlots(database, id, { after, rowCount: 1 }));
  if (!slot) throw new Error('No sample dermatologist in Recife has a free slot.');
  return slot.id;
}

/** Links both minors a month ago, and gives each a routine, a week of use and a booking. */
export function seedFamily(app: INestApplication, userIds: TestUserIds): void {
  const database = app.get(Database);
  const sessions = app.get(SessionsService);
  const guardian = getUser(database, userIds.guardian);

  for (const { login, changes, dailyMinutes } of MINORS) {
    const userId = userIds[login];
    runAtTime(subDays(new Date(), 30), () => {
      const contact = { name: 'Marta Exemplo', phone: TEST_LOGINS.guardian.phone };
      const confirmedAt = new Date().toISOString();
      replaceGuardian(database, { userId, ...contact, mode: 'supervision', confirmedAt });
      app.get(LinksService).startLink(userId, guardian.id);
      app.get(ControlsService).updateMinor(guardian, userId, changes);
    });
    app.get(UsageService).saveMinutes(userId, listEpochMinutes(dailyMinutes));

    app.get(UsersService).grantAnalysisConsent(getUser(database, userId));
    app.get(AnalysisService).saveAnalysis({ ...createFakeMeasurements(), userId, source: 'app' });
    app.get(RoutinesService).buildRoutine(userId);
    app.get(BookingService).bookAppointment(sessions.authenticate(sessions.createSession(userId)), {
      slotId: findSlotId(database),
      patientName: `${changes.nickname} Exemplo`,
      shareAnalysis: true,
      shareContext: false,
    });
  }
  deleteAllMessages(database);
}
