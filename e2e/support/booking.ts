import { randomInt } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { type ApiUser, callApi, createUser } from './api';
import { openApp, openTab } from './app';

export interface TestProfessional extends ApiUser {
  professionalId: string;
  name: string;
  position: { latitude: number; longitude: number };
}

/** The date `dayCount` days from today in Brasília time, as YYYY-MM-DD. */
function getFutureDate(dayCount: number): string {
  const instant = new Date(Date.now() + dayCount * 24 * 60 * 60 * 1000);
  return instant.toLocaleDateString('en-CA', { timeZone: 'America/Sao_Paulo' });
}

/** Creates a professional with an account, at a random position where no other one is nearer. */
export async function createProfessional(
  columns = {},
  userOptions = {},
): Promise<TestProfessional> {
  const user = await createUser(userOptions);
  const name = 'Dra. Clara Exemplo';
  const [lat, lng] = [-4.8 + randomInt(1000) / 1000, -39.5 + randomInt(1000) / 1000];
  const professional = await callApi('POST /dev/professionals', {
    body: {
      phone: user.phone,
      name,
      specialty: 'dermatology',
      registration: 'CRM-CE 000001',
      rqe: '00001',
      city: 'Fortaleza, CE',
      addressArea: 'Aldeota',
      lat,
      lng,
      timeZone: 'America/Fortaleza',
      ...columns,
    },
  });
  return {
    ...user,
    professionalId: professional.id,
    name,
    position: { latitude: lat, longitude: lng },
  };
}

export async function addSlot(professional: ApiUser, time: string, dayCount = 2): Promise<string> {
  const body = { date: getFutureDate(dayCount), time, minutes: 30 };
  return (await callApi('POST /me/listing/slots', { user: professional, body })).id;
}

export async function bookSlot(patient: ApiUser, slotId: string, details = {}): Promise<string> {
  const body = { slotId, patientName: 'Ana Modelo', ...details };
  return (await callApi('POST /appointments', { user: patient, body })).id;
}

export function setAppointmentStatus(user: ApiUser, appointmentId: string, status: string) {
  return callApi(`PATCH /appointments/${appointmentId}`, { user, body: { status } });
}

/** Books and confirms an appointment, and then backdates it. */
export async function createStartedAppointment(
  professional: ApiUser,
  patient: ApiUser,
  time: string,
) {
  const appointmentId = await bookSlot(patient, await addSlot(professional, time));
  await setAppointmentStatus(professional, appointmentId, 'confirmed');
  await callApi(`POST /dev/appointments/${appointmentId}/backdate`);
  return appointmentId;
}

export async function setDevicePosition(page: Page, position: TestProfessional['position']) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(position);
}

export async function openSearchNear(
  page: Page,
  user: ApiUser,
  { position }: Pick<TestProfessional, 'position'>,
) {
  await setDevicePosition(page, position);
  await openApp(page, user);
  await openTab(page, 'Médicos');
  await expect(page.getByText('Perto de você')).toBeVisible();
}

export async function listAppointments(user: ApiUser) {
  return (await callApi('GET /appointments', { user })).items;
}
