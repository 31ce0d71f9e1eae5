import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { restoreProfessional, retireProfessional } from '../src/booking/management/retirement.js';
import { professionalsImporter } from '../src/booking/management/professionals.import.js';
import { professionals } from '../src/booking/professionals/professionals.tables.js';
import { Database } from '../src/database/database.js';
import {
  bookSlot,
  createAppointment,
  createProfessional,
  createReview,
  createSlot,
  listItems,
  startBookingScenario,
} from './support/booking.js';
import { importCsv } from './support/csv.js';
import { sendQueuedMessages, setCurrentTime, startTestServer } from './support/test-server.js';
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
  const text = Papa.unparse([{ ...REQUIRED_CELLS, ...cells }]);
  const summary = importCsv(database, professionalsImporter, text);
  return { database, summary, row: database.orm.select().from(professionals).get() };
}

describe('import-professionals', () => {
  it('imports the example file', () => {
    const text = readFileSync(EXAMPLE_PATH, 'utf8');

    const summary = importCsv(new Database(':memory:'), professionalsImporter, text);

    expect(summary).toMatchObject({ created: 3, notices: [] });
  });

  it('reads Portuguese headers', () => {
    const header = 'Telefone;Nome;Especialidade;CRM;Cidade;Bairro;Latitude;Longitude';
    const text = `${header}\n${Object.values(REQUIRED_CELLS).join(';')}`;

    const summary = importCsv(new Database(':memory:'), professionalsImporter, text);

    expect(summary).toMatchObject({ created: 1, ignoredColumns: [] });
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
    [{ 'Telefone do consultório': '(81) 3222-1234' }, { practicePhone: '+558132221234' }],
    [{ 'Valor da consulta': 'R$ 1.200,00' }, { feeCents: 120_000 }],
    [{ Convênios: 'Particular, AMIL e Sul América' }, { healthPlans: ['Amil', 'SulAmérica'] }],
    [{ Convênios: 'Não aceita convênio' }, { healthPlans: [] }],
    [{ 'Áreas de foco': 'Acne; Cabelos e unhas' }, { focusAreas: ['Acne', 'Cabelos e unhas'] }],
  ])('reads %o as %o', (cells, expected) => {
    expect(importRow(cells).row).toMatchObject(expected);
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
  ])('rejects the %s "%s" and names its cell', (column, value) => {
    expect(() => importRow({ [column]: value })).toThrow(`line 2, column ${column}: "${value}"`);
  });

  it('stores general_medicine for a specialist without an RQE', () => {
    expect(importRow({ specialty: 'dermatology' }).row?.specialty).toBe('general_medicine');
  });

  it('warns about a specialist without an RQE', () => {
    const { summary } = importRow({ specialty: 'dermatology' });

    expect(summary.notices).toMatchObject([{ line: 2, code: 'specialty_without_rqe' }]);
  });

  it('keeps the stored values of optional columns that a later file lacks', () => {
    const { database } = importRow({ rqe: '77', time_zone: 'America/Noronha' });

    expect(importRow({}, database).summary).toMatchObject({ unchanged: 1 });
  });

  it('updates a professional and keeps its id and rating', async () => {
    const { server, professional, patient } = await startBookingScenario();
    await createReview(server, professional, patient, { stars: 4, doctorVerified: true });

    const { row } = importRow({ phone: professional.phone }, server.database);

    expect(row).toMatchObject({
      id: professional.row.id,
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

  it('does not restore a retired professional', () => {
    const { database } = importRow({ rqe: '77' });
    retireProfessional(database, REQUIRED_CELLS.phone);

    expect(importRow({}, database).row?.retiredAt).not.toBeNull();
  });
});

describe('retire-professional', () => {
  async function startRetiredScenario() {
    const scenario = await startBookingScenario();
    retireProfessional(scenario.server.database, scenario.professional.phone);
    return scenario;
  }

  it('removes the professional from the search', async () => {
    const { patient } = await startRetiredScenario();

    expect(await listItems(patient, '/professionals')).toEqual([]);
  });

  it("returns 404 for the professional's detail", async () => {
    const { professional, patient } = await startRetiredScenario();

    expect((await patient.http.get(`/professionals/${professional.row.id}`)).status).toBe(404);
  });

  it('rejects a booking of an earlier slot', async () => {
    const { slot, patient } = await startRetiredScenario();

    expect((await bookSlot(patient, slot)).body.errorCode).toBe('slot_unavailable');
  });

  it('rejects requests to the professional area', async () => {
    const { professional } = await startRetiredScenario();

    expect((await professional.http.get('/me/listing')).body.errorCode).toBe('listing_required');
  });

  it('cancels upcoming appointments', async () => {
    const { server, professional, patient } = await startBookingScenario();
    createAppointment(server, professional, patient, 'confirmed');

    retireProfessional(server.database, professional.phone);

    expect(await listItems(patient, '/appointments')).toMatchObject([{ status: 'cancelled' }]);
  });

  it('queues an SMS that the running server sends without any request', async () => {
    const { server, professional, patient } = await startBookingScenario();
    createAppointment(server, professional, patient, 'confirmed');

    retireProfessional(server.database, professional.phone);

    await expect
      .poll(() => server.smsSender.messages, { timeout: 30_000 })
      .toMatchObject([{ to: patient.phone }]);
  });

  it('is undone by restore-professional', async () => {
    const { server, professional, patient } = await startBookingScenario();
    retireProfessional(server.database, professional.phone);

    restoreProfessional(server.database, professional.phone);

    expect(await listItems(patient, '/professionals')).toHaveLength(1);
  });

  it('names a phone that has no professional', () => {
    expect(() => retireProfessional(new Database(':memory:'), '+5581992000009')).toThrow(
      '+5581992000009',
    );
  });
});

describe('an import after the professional edited the biography', () => {
  async function startEdited() {
    const server = await startTestServer();
    const user = createUser(server, { phone: REQUIRED_CELLS.phone });
    importRow({ biography: 'Da planilha', fee: '200' }, server.database);
    await user.http.patch('/me/listing').send({ biography: 'Minha', feeCents: 20_000 }).expect(200);
    return server.database;
  }

  it.each([
    ['lacks the column', {}, 'Minha'],
    ['has an empty cell', { biography: '' }, 'Minha'],
    ['repeats the earlier cell', { biography: 'Da planilha' }, 'Minha'],
    ['has a new value', { biography: 'Corrigida' }, 'Corrigida'],
  ])('that %s with %o stores %j', async (_title, cells, biography) => {
    expect(importRow(cells, await startEdited()).row.biography).toBe(biography);
  });

  it('reports the cell that it did not apply', async () => {
    const { summary } = importRow({ biography: 'Da planilha' }, await startEdited());

    expect(summary.notices).toContainEqual(
      expect.objectContaining({ code: 'own_edit_kept', column: 'biography' }),
    );
  });

  it('clears a field that the professional saved unchanged', async () => {
    expect(importRow({ fee: '' }, await startEdited()).row.feeCents).toBeNull();
  });
});

describe('an import that changes the time zone', () => {
  async function startWithAppointment(timeZone: string) {
    setCurrentTime('2027-03-01T12:00:00Z');
    const server = await startTestServer();
    const [professional, patient] = [createProfessional(server), createUser(server)];
    await bookSlot(patient, createSlot(server, professional.row, '2027-03-10T12:00:00.000Z'));
    importRow({ phone: professional.phone, time_zone: timeZone }, server.database);
    const messages = (await sendQueuedMessages(server)).filter(({ to }) => to === patient.phone);
    return { professional, messages };
  }

  it('shows a slot and its appointment at the same time', async () => {
    const { professional } = await startWithAppointment('America/Noronha');

    const { body } = await professional.http.get('/me/listing/agenda?date=2027-03-10');

    expect(body.entries).toMatchObject([
      { slot: { localTime: '10:00' }, visit: { localTime: '10:00' } },
    ]);
  });

  it('sends the patient the new local time', async () => {
    const { messages } = await startWithAppointment('America/Noronha');

    expect(messages).toMatchObject([
      { text: expect.stringContaining('10:00 (horario local, GMT-2)') },
    ]);
  });

  it('sends nothing when the local time stays the same', async () => {
    expect((await startWithAppointment('America/Fortaleza')).messages).toEqual([]);
  });
});
