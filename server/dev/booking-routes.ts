import type { NestExpressApplication } from '@nestjs/platform-express';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { appointments } from '../src/booking/appointments/appointments.tables.js';
import { professionals } from '../src/booking/professionals/professionals.tables.js';
import { slots } from '../src/booking/slots/slots.tables.js';
import { Database } from '../src/database/database.js';

const DAYS_BACK = 30;

/** Routes for browser tests that create a professional and backdate an appointment. */
export function addBookingRoutes(app: NestExpressApplication): void {
  const { orm } = app.get(Database);
  const router = app.getHttpAdapter().getInstance();

  router.post('/dev/professionals', (request, response) => {
    response.json(orm.insert(professionals).values(request.body).returning().get());
  });

  router.post('/dev/appointments/:id/backdate', (request, response) => {
    const isAppointment = eq(appointments.id, request.params.id);
    const appointment = orm.select().from(appointments).where(isAppointment).get();
    if (!appointment?.slotId) return void response.sendStatus(404);
    const startsAt = subDays(appointment.startsAt, DAYS_BACK).toISOString();
    orm.update(appointments).set({ startsAt }).where(isAppointment).run();
    orm.update(slots).set({ startsAt }).where(eq(slots.id, appointment.slotId)).run();
    response.sendStatus(204);
  });
}
