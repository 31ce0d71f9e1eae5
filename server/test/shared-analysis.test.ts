import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';
import { createAnalysis } from './support/analyses.js';
import {
  bookSlot,
  changeStatus,
  createProfessional,
  createSlot,
  startBookingScenario,
} from './support/booking.js';
import { getRoutine, startWithRoutine } from './support/routines.js';
import { setCurrentTime } from './support/test-server.js';
import { createUser } from './support/users.js';

const WITH_CONTEXT = { shareAnalysis: true, shareContext: true };

async function startSharing(fields: object = { shareAnalysis: true }) {
  const { server, professional } = await startBookingScenario();
  const patient = createUser(server, { age: 34, profile: { sensitivities: ['fragrance'] } });
  const slot = createSlot(server, professional.row, addDays(new Date(), 1).toISOString());
  createAnalysis(server, patient, {
    texture: 10,
    createdAt: '2020-01-01T12:00:00.000Z',
    modelVersion: '1',
  });
  createAnalysis(server, patient, { texture: 40, createdAt: '2020-02-01T12:00:00.000Z' });
  createAnalysis(server, patient, { texture: 71, hiddenScores: { oiliness: 'bright_light' } });
  const { body: appointment } = await bookSlot(patient, slot, fields);
  const readAnalysis = (user = professional) =>
    user.http.get(`/me/listing/visits/${appointment.id}/analysis`);
  const changeDetails = (changes: object) =>
    patient.http.patch(`/appointments/${appointment.id}/details`).send(changes);
  return { server, professional, patient, slot, appointment, readAnalysis, changeDetails };
}
type Sharing = Awaited<ReturnType<typeof startSharing>>;

async function startAppointment({ professional, appointment }: Sharing) {
  await changeStatus(professional, appointment, 'confirmed');
  setCurrentTime(addMinutes(appointment.startsAt, 20));
}

describe('the shared analysis', () => {
  it('is the one that was latest at booking', async () => {
    const { server, patient, readAnalysis } = await startSharing();
    createAnalysis(server, patient, { texture: 90 });

    expect((await readAnalysis()).body.texture).toBe(71);
  });

  it('marks the scores that the photo hid', async () => {
    const { readAnalysis } = await startSharing();

    expect((await readAnalysis()).body.hiddenScores).toEqual([
      { key: 'oiliness', reason: 'bright_light' },
    ]);
  });

  it('requires the opt-in', async () => {
    const { readAnalysis } = await startSharing({});

    expect((await readAnalysis()).body.errorCode).toBe('analysis_not_shared');
  });

  it('is hidden from other professionals', async () => {
    const { server, readAnalysis } = await startSharing();

    expect((await readAnalysis(createProfessional(server))).status).toBe(404);
  });

  it.each<[string, (sharing: Sharing) => PromiseLike<unknown>]>([
    [
      'a cancellation',
      ({ patient, appointment }) => changeStatus(patient, appointment, 'cancelled'),
    ],
    [
      'a decline',
      ({ professional, appointment }) => changeStatus(professional, appointment, 'declined'),
    ],
    [
      'a no-show',
      async (sharing) => {
        await startAppointment(sharing);
        await changeStatus(sharing.professional, sharing.appointment, 'no_show').expect(200);
      },
    ],
    ['the patient stops sharing', ({ changeDetails }) => changeDetails({ shareAnalysis: false })],
    ['a repeated booking without the opt-in', ({ patient, slot }) => bookSlot(patient, slot)],
    ['a revoked consent', ({ patient }) => patient.http.delete('/me/analysis-consent')],
    ['the deletion of the analysis', ({ patient }) => patient.http.delete('/analysis')],
  ])('is hidden after %s', async (_title, endAccess) => {
    const sharing = await startSharing();

    await endAccess(sharing);

    expect((await sharing.readAnalysis()).body.errorCode).toBe('analysis_not_shared');
  });
});

describe('the shared context', () => {
  it('is absent when the patient shared only the analysis', async () => {
    const { readAnalysis } = await startSharing();

    expect((await readAnalysis()).body.context).toBeNull();
  });

  it('holds the age and the sensitivities', async () => {
    const { readAnalysis } = await startSharing(WITH_CONTEXT);

    expect((await readAnalysis()).body.context).toMatchObject({
      age: 34,
      sensitivities: ['fragrance'],
    });
  });

  it('holds no analysis that is later or of another model version', async () => {
    const { server, patient, readAnalysis } = await startSharing(WITH_CONTEXT);
    createAnalysis(server, patient, { texture: 90 });

    expect((await readAnalysis()).body.context.analyses).toMatchObject([
      { texture: 71 },
      { texture: 40 },
    ]);
  });

  it('holds the products of the current routine, without the reasons for them', async () => {
    const { server, user } = await startWithRoutine();
    const professional = createProfessional(server);
    const { body } = await bookSlot(user, createSlot(server, professional.row), WITH_CONTEXT);
    const { period, category, weekdays, product } = (await getRoutine(user)).steps[0];

    const response = await professional.http.get(`/me/listing/visits/${body.id}/analysis`);

    expect(response.body.context.routineSteps[0]).toEqual({
      period,
      category,
      weekdays,
      name: product.name,
      brand: product.brand,
    });
  });

  it('ends 7 days after the appointment, while the analysis stays', async () => {
    const sharing = await startSharing(WITH_CONTEXT);
    await startAppointment(sharing);

    setCurrentTime(addDays(sharing.appointment.startsAt, 7));

    expect((await sharing.readAnalysis()).body).toMatchObject({ texture: 71, context: null });
  });
});

describe('PATCH /appointments/:id/details', () => {
  it('adds the context to the analysis that is already shared', async () => {
    const { server, patient, readAnalysis, changeDetails } = await startSharing();
    createAnalysis(server, patient, { texture: 90 });

    await changeDetails({ shareContext: true });

    expect((await readAnalysis()).body).toMatchObject({ texture: 71, context: { age: 34 } });
  });

  it('does not restore the context when the analysis is shared again', async () => {
    const { changeDetails } = await startSharing(WITH_CONTEXT);
    await changeDetails({ shareAnalysis: false });

    const { body } = await changeDetails({ shareAnalysis: true });

    expect(body).toMatchObject({ shareAnalysis: true, shareContext: false });
  });

  it('withdraws the analysis of a completed appointment', async () => {
    const sharing = await startSharing();
    await startAppointment(sharing);
    await changeStatus(sharing.professional, sharing.appointment, 'completed');

    expect((await sharing.changeDetails({ shareAnalysis: false })).body.shareAnalysis).toBe(false);
  });

  it('rejects sharing for a cancelled appointment', async () => {
    const { patient, appointment, changeDetails } = await startSharing();
    await changeStatus(patient, appointment, 'cancelled');

    expect((await changeDetails({ shareAnalysis: true })).body.errorCode).toBe(
      'invalid_transition',
    );
  });

  it('does not find the appointment for its professional', async () => {
    const { professional, appointment } = await startSharing();

    const response = await professional.http
      .patch(`/appointments/${appointment.id}/details`)
      .send({ shareContext: true });

    expect(response.status).toBe(404);
  });
});
