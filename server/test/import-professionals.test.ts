import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { restoreListing, retireListing } from '../src/booking/agenda/retirement.js';
import { AppointmentsService } from '../src/booking/appointments/appointments.service.js';
import { createProfessionalsImport } from '../src/booking/professionals/professionals.import.js';
import { professionals } from '../src/booking/professionals/professionals.tables.js';
import { readCsvText } from '../src/csv/read-csv-text.js';
import { runCsvImport } from '../src/csv/run-csv-import.js';
import { Database } from '../src/database/database.js';
import {
  bookSlot,
  createAppointment,
  createReview,
  listItems,
  startBookingScenario,
} from './support/booking.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const EXAMPLE_PATH = fileURLToPath(
  new URL('../../docs/examples/professionals.csv', import.meta.url),
);

const REQUIRED_CELLS = {
  phone: '+5581992000001',
  name: 'Dra. Lúcia Exemplo',
  specialty: 'dermatology',
  registration: 'CRM-PE 12345',
  city: 'Recife, PE',
  address_area: 'Graças',
  lat: '-8.0452',
  lng: '-34.9011',
};

function importRow(cells: Record<string, string>, database = new Database(':memory:')) {
  const warnings: string[] = [];
  const csvImport = createProfessionalsImport((message) => warnings.push(message));
  const summary = runCsvImport(
    database,
    csvImport,
    Papa.unparse([{ ...REQUIRED_CELLS, ...cells }]),
  );
  return { database, summary, warnings, listing: database.orm.select().from(professionals).get() };
}

describe('import-professionals', () => {
  it('imports the example file', () => {
    const csvImport = createProfessionalsImport(expect.unreachable);

    expect(
      runCsvImport(new Database(':memory:'), csvImport, readCsvText(EXAMPLE_PATH)).created,
    ).toBe(3);
  });

  it.each([
    [{ phone: '(81) 99200-0001' }, { phone: '+5581992000001' }],
    [{ phone: '5581992000001' }, { phone: '+5581992000001' }],
    [
      { specialty: 'Dermatologista', rqe: 'RQE 1.234' },
      { specialty: 'dermatology', rqe: '1234' },
    ],
    [{ registration: 'crm/pe 12.345' }, { registration: 'CRM-PE 12345' }],
    [{ registration: 'CRM 12345-PE' }, { registration: 'CRM-PE 12345' }],
    [{ specialty: 'Estética', registration: 'CRBM 77' }, { registration: 'CRBM 77' }],
    [{ city: 'recife - pe' }, { city: 'Recife, PE' }],
    [{ lat: '-8,0452' }, { lat: -8.0452 }],
    [{ lng: '-3,49011E+01' }, { lng: -34.9011 }],
    [{ city: 'Rio Branco, AC', lat: '-9.96', lng: '-67.81' }, { timeZone: 'America/Rio_Branco' }],
    [{ time_zone: 'america/noronha' }, { timeZone: 'America/Noronha' }],
  ])('reads %o as %o', (cells, expected) => {
    expect(importRow(cells).listing).toMatchObject(expected);
  });

  it.each([
    ['phone', '(81) 3222-1000'],
    ['phone', '5,58199E+12'],
    ['specialty', 'Ortopedia'],
    ['registration', 'CRM 12345'],
    ['registration', 'CRM-XX 12345'],
    ['city', 'Recife'],
    ['lat', '8.0452'],
    ['lng', '-349.011'],
    ['rqe', 'pendente'],
    ['time_zone', 'GMT-3'],
  ])('refuses the %s "%s" and names its cell', (column, value) => {
    expect(() => importRow({ [column]: value })).toThrow(`line 2, column ${column}: "${value}"`);
  });

  it('gives no specialist label without an RQE, and says so', () => {
    const { listing, warnings } = importRow({ specialty: 'dermatology' });

    expect(listing?.specialty).toBe('general_medicine');
    expect(warnings).toEqual([expect.stringContaining('has no rqe')]);
  });

  it('keeps the stored values of optional columns that a later file lacks', () => {
    const { database } = importRow({ rqe: '77', time_zone: 'America/Noronha' });

    expect(importRow({}, database).summary).toMatchObject({ unchanged: 1 });
  });

  it('updates a listing and keeps its id and rating', async () => {
    const { server, professional, patient } = await startBookingScenario();
    await createReview(server, professional, patient, { stars: 4, doctorVerified: true });

    const { listing } = importRow({ phone: professional.phone }, server.database);

    expect(listing).toMatchObject({
      id: professional.listing.id,
      addressArea: 'Graças',
      ratingAvg: 4,
    });
  });

  it('gives the professional role to the account that has verified the phone', async () => {
    const server = await startTestServer();
    const user = createUser(server);

    importRow({ phone: user.phone }, server.database);

    expect((await user.http.get('/me')).body.role).toBe('professional');
  });

  it('does not bring back a retired listing', () => {
    const { database } = importRow({ rqe: '77' });
    retireListing(database, REQUIRED_CELLS.phone);

    expect(importRow({}, database).listing?.retiredAt).not.toBeNull();
  });
});

describe('retire-professional', () => {
  it('closes the listing to patients and to its owner', async () => {
    const { server, professional, slot, patient } = await startBookingScenario();

    retireListing(server.database, professional.phone);

    expect(await listItems(patient, '/professionals')).toEqual([]);
    await patient.http.get(`/professionals/${professional.listing.id}`).expect(404);
    await bookSlot(patient, slot).expect(409);
    await professional.http.get('/me/listing').expect(403);
  });

  it("cancels upcoming appointments, and the server's next maintenance tells the patients", async () => {
    const { server, professional, patient } = await startBookingScenario();
    createAppointment(server, professional, patient, 'confirmed');

    retireListing(server.database, professional.phone);
    server.app.get(AppointmentsService).runMaintenance();

    expect(await listItems(patient, '/appointments')).toMatchObject([{ status: 'cancelled' }]);
    expect(server.smsSender.messages).toMatchObject([{ to: patient.phone }]);
  });

  it('is undone by restore-professional', async () => {
    const { server, professional, patient } = await startBookingScenario();
    retireListing(server.database, professional.phone);

    restoreListing(server.database, professional.phone);

    expect(await listItems(patient, '/professionals')).toHaveLength(1);
  });

  it('names a phone that has no listing', () => {
    expect(() => retireListing(new Database(':memory:'), '+5581992000009')).toThrow(
      '+5581992000009',
    );
  });
});
