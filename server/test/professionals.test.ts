import { describe, expect, it } from 'vitest';
import { SeededRandom } from '../dev/seeded-random.js';
import {
  bookSlot,
  insertProfessional,
  createProfessional,
  createSlot,
  listIdsOfAllPages,
  listItems,
  RECIFE,
  startBookingScenario,
} from './support/booking.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const SAO_PAULO = { lat: -23.5475, lng: -46.63611 };

function toUnitVector({ lat, lng }: typeof RECIFE) {
  const [phi, lambda] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
  return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
}

/** The straight-line distance, which orders points as the great-circle distance does. */
function getChordLength(from: typeof RECIFE, to: typeof RECIFE) {
  const end = toUnitVector(to);
  return Math.hypot(...toUnitVector(from).map((value, axis) => value - (end[axis] ?? 0)));
}

describe('GET /professionals with an area', () => {
  const AREA = 'south=-24&north=-23&west=-47&east=-46';

  it('pages through the professionals inside it, from its centre outwards', async () => {
    const server = await startTestServer();
    const [edge, center] = [-23.01, -23.5, -22.99].map((lat) =>
      insertProfessional(server, { lat, lng: -46.5 }),
    );

    expect(await listIdsOfAllPages(createUser(server), `/professionals?${AREA}&limit=1`)).toEqual([
      center.id,
      edge.id,
    ]);
  });

  it('measures the distance from the origin', async () => {
    const server = await startTestServer();
    insertProfessional(server, SAO_PAULO);

    const [result] = await listItems(createUser(server), `/professionals?${AREA}&city=Recife, PE`);

    expect(result.distanceKm).toBeCloseTo(2130, -2);
  });

  it('rejects an incomplete area', async () => {
    const user = createUser(await startTestServer());

    expect((await user.http.get('/professionals?south=-24&north=-23')).status).toBe(400);
  });
});

describe('GET /professionals', () => {
  it("marks the user's own listing", async () => {
    const { professional, patient } = await startBookingScenario();

    expect(await listItems(professional, '/professionals')).toMatchObject([{ isOwnListing: true }]);
    expect(await listItems(patient, '/professionals')).toMatchObject([{ isOwnListing: false }]);
  });

  it.each([RECIFE, { lat: -15, lng: -60 }, { lat: 35.7, lng: 179.9 }])(
    'pages through every professional in the order of a full sort by distance from %o',
    async (origin) => {
      const server = await startTestServer();
      const random = new SeededRandom('listings');
      const rows = Array.from({ length: 60 }, () => {
        const spread = random.pickItem([0.01, 0.3, 20]);
        const getOffset = () => (random.getFloat() - 0.5) * spread;
        return insertProfessional(server, {
          lat: RECIFE.lat + getOffset(),
          lng: RECIFE.lng + getOffset(),
        });
      });
      rows.sort((left, right) => getChordLength(origin, left) - getChordLength(origin, right));

      const path = `/professionals?lat=${origin.lat}&lng=${origin.lng}&limit=7`;

      expect(await listIdsOfAllPages(createUser(server), path)).toEqual(rows.map(({ id }) => id));
    },
  );

  it('lists each of several professionals at one address once across pages', async () => {
    const server = await startTestServer();
    const ids = Array.from({ length: 5 }, () => insertProfessional(server, SAO_PAULO).id);

    expect(await listIdsOfAllPages(createUser(server), '/professionals?limit=2')).toEqual(
      ids.sort(),
    );
  });

  it('returns the nearest professional with its distance when none is nearby', async () => {
    const server = await startTestServer();
    insertProfessional(server, SAO_PAULO);

    const [item] = await listItems(createUser(server), '/professionals?city=Recife, PE');

    expect(item.distanceKm).toBeCloseTo(2130, -1);
  });

  it("searches from the profile's city when the request names no location", async () => {
    const server = await startTestServer();
    insertProfessional(server, RECIFE);
    const { id } = insertProfessional(server, SAO_PAULO);
    const user = createUser(server, { profile: { city: 'São Paulo, SP' } });

    expect((await listItems(user, '/professionals'))[0].id).toBe(id);
  });

  it.each([
    ['', 422, 'location_required'],
    ['city=Atlantis', 422, 'unknown_city'],
    ['lat=-8', 400, 'invalid_request'],
    ['lat=&lng=', 400, 'invalid_request'],
    ['lat=91&lng=0', 400, 'invalid_request'],
  ])('rejects the location "%s" without a profile city', async (query, statusCode, errorCode) => {
    const user = createUser(await startTestServer(), { profile: { city: null } });

    expect((await user.http.get(`/professionals?${query}`)).body).toMatchObject({
      statusCode,
      errorCode,
    });
  });

  it('filters by specialty', async () => {
    const server = await startTestServer();
    insertProfessional(server, { specialty: 'dermatology' });
    const { id } = insertProfessional(server, { specialty: 'allergy' });

    expect(await listItems(createUser(server), '/professionals?specialty=allergy')).toMatchObject([
      { id },
    ]);
  });

  it('filters by the rating as it is shown, with one decimal', async () => {
    const server = await startTestServer();
    insertProfessional(server, { ratingAvg: null });
    insertProfessional(server, { ratingAvg: 4.44 });
    const { id } = insertProfessional(server, { ratingAvg: 4.46 });

    expect(await listItems(createUser(server), '/professionals?minRating=4.5')).toMatchObject([
      { id },
    ]);
  });

  it('returns the next three slots that are free and in the future', async () => {
    const { server, professional, slot, patient } = await startBookingScenario();
    createSlot(server, professional.row, '2020-01-01T12:00:00.000Z');
    const laterSlots = Array.from({ length: 4 }, () => createSlot(server, professional.row));
    await bookSlot(patient, slot);

    const [item] = await listItems(patient, '/professionals');

    expect(item.nextSlots).toMatchObject(laterSlots.slice(0, 3).map(({ id }) => ({ id })));
  });

  it("does not reveal the professional's phone", async () => {
    const { professional, patient } = await startBookingScenario();

    expect((await patient.http.get('/professionals').expect(200)).text).not.toContain(
      professional.phone,
    );
  });
});

describe('GET /professionals/:id', () => {
  it.each([
    ['Dra. Helena', 'dermatology', 'feminine'],
    ['Dr. Caio', 'general_medicine', 'masculine'],
    ['Drica Lima', 'dermatology', 'neutral'],
    ['Dra. Bia', 'aesthetics', null],
  ] as const)(
    'returns for %s (%s) the physician title %s',
    async (name, specialty, physicianTitle) => {
      const server = await startTestServer();
      const { id } = insertProfessional(server, { name, specialty });

      expect((await createUser(server).http.get(`/professionals/${id}`)).body).toMatchObject({
        physicianTitle,
      });
    },
  );

  it('keeps a 19:30 slot in Rio Branco on its local date', async () => {
    setCurrentTime('2027-03-01T12:00:00Z');
    const server = await startTestServer();
    const professional = createProfessional(server, { timeZone: 'America/Rio_Branco' });
    await professional.http
      .post('/me/listing/slots')
      .send({ date: '2027-03-10', time: '19:30', minutes: 30 });
    const patient = createUser(server);
    const path = `/professionals/${professional.row.id}`;

    expect((await patient.http.get(path)).body.availableDates).toEqual(['2027-03-10']);
    expect(await listItems(patient, `${path}/slots?date=2027-03-11`)).toEqual([]);
    expect(await listItems(patient, `${path}/slots?date=2027-03-10`)).toMatchObject([
      {
        startsAt: '2027-03-11T00:30:00.000Z',
        localDate: '2027-03-10',
        localTime: '19:30',
        utcOffsetMinutes: -300,
      },
    ]);
  });

  it('pages through the free slots in order', async () => {
    const { server, professional, slot, patient } = await startBookingScenario();
    const laterIds = [1, 2].map(() => createSlot(server, professional.row).id);

    const ids = await listIdsOfAllPages(
      patient,
      `/professionals/${professional.row.id}/slots?limit=2`,
    );

    expect(ids).toEqual([slot.id, ...laterIds]);
  });
});
