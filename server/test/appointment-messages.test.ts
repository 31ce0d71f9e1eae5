import { beforeEach, describe, expect, it } from 'vitest';
import { RemindersService } from '../src/booking/appointments/reminders.service.js';
import {
  bookSlot,
  changeStatus,
  createAppointment,
  createProfessional,
  createSlot,
  listItems,
  reschedule,
  startBookingScenario,
} from './support/booking.js';
import { sendQueuedMessages, setCurrentTime } from './support/test-server.js';
import { createUser } from './support/users.js';

beforeEach(() => setCurrentTime('2027-03-01T12:00:00Z'));

describe('SMS messages', () => {
  it.each([
    ['America/Rio_Branco', '19:30 (horario local, GMT-5)'],
    ['America/Recife', '21:30 (horario de Brasilia)'],
  ])(
    'notifies a professional in %s of a booking with only its time, %s',
    async (timeZone, time) => {
      const { server, patient } = await startBookingScenario();
      const professional = createProfessional(server, { timeZone });
      const slot = createSlot(server, professional.row, '2027-03-11T00:30:00.000Z');

      await bookSlot(patient, slot, { note: 'Mancha no rosto' });

      expect(await sendQueuedMessages(server)).toEqual([
        {
          to: professional.phone,
          text: `Vico: novo pedido para 10 de marco às ${time}. Responda no app.`,
        },
      ]);
    },
  );

  it.each([
    ['professional', 'confirmed', 'patient', 'consulta confirmada'],
    ['professional', 'declined', 'patient', 'nao foi aceito'],
    ['professional', 'cancelled', 'patient', 'foi cancelada'],
    ['patient', 'cancelled', 'professional', 'um paciente cancelou'],
  ] as const)('when the %s sets %s, notifies the %s', async (party, status, otherParty, phrase) => {
    const scenario = await startBookingScenario();
    const { server, professional, patient } = scenario;

    await changeStatus(
      scenario[party],
      createAppointment(server, professional, patient, 'pending'),
      status,
    );

    expect(await sendQueuedMessages(server)).toEqual([
      { to: scenario[otherParty].phone, text: expect.stringContaining(phrase) },
    ]);
  });

  it("writes in the recipient's language", async () => {
    const { server, professional } = await startBookingScenario();
    const patient = createUser(server, { language: 'en' });

    await changeStatus(
      professional,
      createAppointment(server, professional, patient, 'pending'),
      'confirmed',
    );

    expect((await sendQueuedMessages(server))[0]?.text).toContain('is confirmed');
  });

  it('keeps the booking when the SMS fails', async () => {
    const { server, slot, patient } = await startBookingScenario();
    server.smsSender.isFailing = true;

    await bookSlot(patient, slot).expect(201);
    await sendQueuedMessages(server);

    expect(await listItems(patient, '/appointments')).toMatchObject([{ status: 'pending' }]);
  });
});

describe('the reminder', () => {
  /** A confirmed appointment, by default on 10 March at 15:00 in Recife. */
  async function startConfirmed(startsAt = '2027-03-10T18:00:00.000Z') {
    const scenario = await startBookingScenario();
    const { server, professional, patient } = scenario;
    const { body } = await bookSlot(patient, createSlot(server, professional.row, startsAt));
    const { body: appointment } = await changeStatus(professional, body, 'confirmed');

    async function listRemindersAt(instant: string) {
      setCurrentTime(instant);
      server.app.get(RemindersService).queueDueReminders();
      return (await sendQueuedMessages(server)).filter(({ text }) => text.includes('lembrete'));
    }
    return { ...scenario, appointment, listRemindersAt };
  }

  it.each([
    ['15:00', '2027-03-10T18:00:00.000Z', '2027-03-09T18:00:00.000Z'],
    ['06:30', '2027-03-10T09:30:00.000Z', '2027-03-09T11:00:00.000Z'],
    ['22:00', '2027-03-11T01:00:00.000Z', '2027-03-09T23:00:00.000Z'],
    ['08:00 tomorrow', '2027-03-02T11:00:00.000Z', null],
  ])(
    'of an appointment at %s is due in the daytime of the day before',
    async (_title, startsAt, remindAt) => {
      expect((await startConfirmed(startsAt)).appointment.remindAt).toBe(remindAt);
    },
  );

  it('is not sent before it is due', async () => {
    const { listRemindersAt } = await startConfirmed();

    expect(await listRemindersAt('2027-03-09T17:59:00Z')).toEqual([]);
  });

  it('is sent to the patient once', async () => {
    const { patient, listRemindersAt } = await startConfirmed();

    await listRemindersAt('2027-03-09T18:00:00Z');

    expect(await listRemindersAt('2027-03-09T19:00:00Z')).toEqual([
      { to: patient.phone, text: expect.stringContaining('15:00') },
    ]);
  });

  it('is dropped when the server was down until the appointment started', async () => {
    const { listRemindersAt } = await startConfirmed();

    expect(await listRemindersAt('2027-03-10T18:00:00Z')).toEqual([]);
  });

  it('is not sent after a cancellation', async () => {
    const { professional, appointment, listRemindersAt } = await startConfirmed();

    await changeStatus(professional, appointment, 'cancelled');

    expect(await listRemindersAt('2027-03-09T18:00:00Z')).toEqual([]);
  });

  it('is not sent while a reschedule awaits confirmation', async () => {
    const { server, professional, patient, appointment, listRemindersAt } = await startConfirmed();

    await reschedule(
      patient,
      appointment,
      createSlot(server, professional.row, '2027-03-10T19:00:00.000Z'),
    );

    expect(await listRemindersAt('2027-03-09T20:00:00Z')).toEqual([]);
  });

  it('follows a confirmed reschedule', async () => {
    const { server, professional, patient, appointment, listRemindersAt } = await startConfirmed();
    await reschedule(
      patient,
      appointment,
      createSlot(server, professional.row, '2027-03-20T12:00:00.000Z'),
    );
    await changeStatus(professional, appointment, 'confirmed');

    await listRemindersAt('2027-03-09T18:00:00Z');

    expect(await listRemindersAt('2027-03-19T12:00:00Z')).toMatchObject([
      { text: expect.stringContaining('20 de mar') },
    ]);
  });
});
