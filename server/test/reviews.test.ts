import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';
import {
  createAppointment,
  createProfessional,
  createReview,
  listIdsOfAllPages,
  listItems,
  startBookingScenario,
} from './support/booking.js';
import { setCurrentTime } from './support/test-server.js';
import { createUser } from './support/users.js';

describe('POST /reviews', () => {
  it('saves a review that only the patient has verified', async () => {
    const { server, professional, patient } = await startBookingScenario();

    await createReview(server, professional, patient, { stars: 4 });

    expect(await listItems(patient, '/appointments')).toMatchObject([
      { review: { stars: 4, status: 'pending', patientVerified: true, doctorVerified: false } },
    ]);
  });

  it.each(['pending', 'confirmed', 'declined', 'cancelled'] as const)(
    'rejects a %s appointment',
    async (status) => {
      const { server, professional, patient } = await startBookingScenario();
      const appointmentId = createAppointment(server, professional, patient, status).id;

      const response = await patient.http.post('/reviews').send({ appointmentId, stars: 5 });

      expect(response.body.errorCode).toBe('visit_not_completed');
    },
  );

  it('rejects a second review, even after a rejection', async () => {
    const { server, professional, patient } = await startBookingScenario();
    const { appointmentId } = await createReview(server, professional, patient, {
      doctorVerified: false,
    });

    const response = await patient.http.post('/reviews').send({ appointmentId, stars: 1 });

    expect(response.body.errorCode).toBe('already_reviewed');
  });

  it("does not find another patient's appointment", async () => {
    const { server, professional, patient } = await startBookingScenario();
    const appointmentId = createAppointment(server, professional, patient, 'completed').id;

    expect(
      (await createUser(server).http.post('/reviews').send({ appointmentId, stars: 5 })).status,
    ).toBe(404);
  });

  it.each([
    [0, 400],
    [1, 201],
    [4.5, 400],
    [5, 201],
    [6, 400],
  ])('for %d stars returns %i', async (stars, status) => {
    const { server, professional, patient } = await startBookingScenario();
    const appointmentId = createAppointment(server, professional, patient, 'completed').id;

    const response = await patient.http.post('/reviews').send({ appointmentId, stars });

    expect(response.status).toBe(status);
  });
});

describe('PATCH /reviews/:id', () => {
  it.each([
    [undefined, 0],
    [false, 0],
    [true, 1],
  ])(
    'with doctorVerified %s, the professional has %i published reviews',
    async (doctorVerified, count) => {
      const { server, professional, patient } = await startBookingScenario();

      await createReview(server, professional, patient, { doctorVerified });

      expect(
        await listItems(patient, `/professionals/${professional.row.id}/reviews`),
      ).toHaveLength(count);
    },
  );

  it('rates the professional by published reviews only', async () => {
    const { server, professional, patient } = await startBookingScenario();
    await createReview(server, professional, patient, { stars: 5, doctorVerified: true });
    await createReview(server, professional, patient, { stars: 2, doctorVerified: true });
    await createReview(server, professional, patient, { stars: 1, doctorVerified: false });
    await createReview(server, professional, patient, { stars: 1 });

    const { body } = await patient.http.get(`/professionals/${professional.row.id}`);

    expect(body).toMatchObject({
      ratingAvg: 3.5,
      ratingCount: 2,
      ratingDistribution: [1, 0, 0, 1, 0].map((count, index) => ({ stars: 5 - index, count })),
    });
  });

  it('cannot reject a review after seeing it published', async () => {
    const { server, professional, patient } = await startBookingScenario();
    const { id } = await createReview(server, professional, patient, { doctorVerified: true });

    const response = await professional.http
      .patch(`/reviews/${id}`)
      .send({ doctorVerified: false });

    expect(response.body.errorCode).toBe('review_already_decided');
  });

  it.each([
    ['a user who is no professional', createUser, 403],
    ['another professional', createProfessional, 404],
  ])('rejects the decision of %s', async (_title, createOtherUser, status) => {
    const { server, professional, patient } = await startBookingScenario();
    const { id } = await createReview(server, professional, patient);

    const response = await createOtherUser(server)
      .http.patch(`/reviews/${id}`)
      .send({ doctorVerified: true });

    expect(response.status).toBe(status);
  });

  it('never returns unpublished stars or text to the professional', async () => {
    const { server, professional, patient } = await startBookingScenario();
    const { id } = await createReview(server, professional, patient, { text: 'Confidencial' });
    const [{ localDate }] = await listItems(professional, '/me/listing/pending-reviews');

    const responses = [
      await professional.http.get('/me/listing/pending-reviews').expect(200),
      await professional.http.get(`/me/listing/agenda?date=${localDate}`).expect(200),
      await professional.http.get('/me/export').expect(200),
      await professional.http.patch(`/reviews/${id}`).send({ doctorVerified: false }).expect(200),
      await professional.http.get('/me/export').expect(200),
    ];

    expect(responses.map(({ text }) => text).join()).not.toMatch(/Confidencial|stars/);
  });
});

describe('GET /professionals/:id/reviews', () => {
  it('pages newest first', async () => {
    const { server, professional, patient } = await startBookingScenario();
    const firstInstant = new Date();
    const ids: string[] = [];
    for (const minuteCount of [1, 2, 3]) {
      setCurrentTime(addMinutes(firstInstant, minuteCount));
      ids.unshift((await createReview(server, professional, patient, { doctorVerified: true })).id);
    }

    expect(
      await listIdsOfAllPages(patient, `/professionals/${professional.row.id}/reviews?limit=2`),
    ).toEqual(ids);
  });

  it('names neither the patient nor the appointment', async () => {
    const { server, professional, patient } = await startBookingScenario();
    await createReview(server, professional, patient, { doctorVerified: true });

    const [review] = await listItems(patient, `/professionals/${professional.row.id}/reviews`);

    expect(Object.keys(review).sort()).toEqual([
      'doctorVerified',
      'id',
      'month',
      'patientVerified',
      'stars',
      'status',
      'text',
    ]);
  });
});

describe("a review's month", () => {
  async function startWithLateReview() {
    // 31 March, 22:00 in Recife.
    setCurrentTime('2027-04-01T01:00:00Z');
    const { server, professional, patient } = await startBookingScenario();
    await createReview(server, professional, patient, { doctorVerified: true });
    const listReviews = () =>
      listItems(professional, `/professionals/${professional.row.id}/reviews`);
    return { patient, listReviews };
  }

  it("is in the professional's time zone", async () => {
    const { listReviews } = await startWithLateReview();

    expect(await listReviews()).toMatchObject([{ month: '2027-03' }]);
  });

  it('stays the same when the patient deletes the account', async () => {
    const { patient, listReviews } = await startWithLateReview();

    await patient.http.delete('/me').expect(204);

    expect(await listReviews()).toMatchObject([{ month: '2027-03' }]);
  });
});
