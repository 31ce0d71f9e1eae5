import ICAL from 'ical.js';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  bookSlot,
  changeStatus,
  createAppointment,
  createProfessional,
  createSlot,
  reschedule,
  startBookingScenario,
} from './support/booking.js';
import { setCurrentTime } from './support/test-server.js';

beforeEach(() => setCurrentTime('2027-03-01T12:00:00Z'));

async function startConfirmed(columns = {}) {
  const { server, patient } = await startBookingScenario();
  const professional = createProfessional(server, columns);
  const slot = createSlot(server, professional.row, '2027-03-11T00:30:00.000Z');
  const { body: appointment } = await bookSlot(patient, slot, { note: 'Mancha no rosto' });
  await changeStatus(professional, appointment, 'confirmed');
  const getFile = async () =>
    (await patient.http.get(`/appointments/${appointment.id}/calendar-file`).expect(200)).body;
  return { server, professional, patient, appointment, getFile };
}

function parseEvent({ content }) {
  return new ICAL.Event(new ICAL.Component(ICAL.parse(content)).getFirstSubcomponent('vevent'));
}

describe('GET /appointments/:id/calendar-file', () => {
  it('holds the instants of the appointment', async () => {
    const { getFile } = await startConfirmed({ timeZone: 'America/Rio_Branco' });

    const { startDate, endDate } = parseEvent(await getFile());

    expect([startDate.toJSDate(), endDate.toJSDate()]).toEqual([
      new Date('2027-03-11T00:30:00Z'),
      new Date('2027-03-11T01:00:00Z'),
    ]);
  });

  it("returns the file's event as fields", async () => {
    const { getFile } = await startConfirmed();

    const file = await getFile();

    const { summary, location, description } = parseEvent(file);
    expect(file.event).toEqual({
      title: summary,
      startsAt: '2027-03-11T00:30:00.000Z',
      endsAt: '2027-03-11T01:00:00.000Z',
      location,
      notes: description,
    });
  });

  it('holds the practice phone', async () => {
    const { getFile } = await startConfirmed({ practicePhone: '+558132221234' });

    expect(parseEvent(await getFile()).description).toContain('(81) 3222-1234');
  });

  it.each([
    'Av. Agamenon Magalhães, 4760; sala 3\\4: "Torre Sul"',
    'Rua A\nEND:VEVENT\nBEGIN:VEVENT',
    `${'ção🏥'.repeat(30)}`,
  ])('returns the address %j unchanged to another parser', async (streetAddress) => {
    const { getFile } = await startConfirmed({ streetAddress });

    expect(parseEvent(await getFile()).location).toBe(`${streetAddress}, Derby, Recife, PE`);
  });

  it('folds lines at 75 bytes without splitting a character', async () => {
    const { getFile } = await startConfirmed({ streetAddress: 'ção🏥'.repeat(30) });

    const lines: string[] = (await getFile()).content.split('\r\n');

    expect(lines.filter((line) => Buffer.byteLength(line) > 75 || !line.isWellFormed())).toEqual(
      [],
    );
  });

  it("omits the patient's note", async () => {
    const { getFile } = await startConfirmed();

    expect((await getFile()).content).not.toContain('Mancha');
  });

  it('keeps the event id and raises the sequence after a reschedule', async () => {
    const { server, professional, patient, appointment, getFile } = await startConfirmed();
    const { uid } = parseEvent(await getFile());

    await reschedule(patient, appointment, createSlot(server, professional.row));
    await changeStatus(professional, appointment, 'confirmed');

    expect(parseEvent(await getFile())).toMatchObject({ uid, sequence: 1 });
  });

  it('does not find the appointment for anyone but its patient', async () => {
    const { professional, appointment } = await startConfirmed();

    expect(
      (await professional.http.get(`/appointments/${appointment.id}/calendar-file`)).status,
    ).toBe(404);
  });

  it('rejects a pending appointment', async () => {
    const { server, professional, patient } = await startBookingScenario();
    const { id } = createAppointment(server, professional, patient, 'pending');

    const response = await patient.http.get(`/appointments/${id}/calendar-file`);

    expect(response.body.errorCode).toBe('visit_not_confirmed');
  });
});
