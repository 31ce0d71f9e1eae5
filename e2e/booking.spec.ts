import type { Page } from '@playwright/test';
import { type ApiUser, callApi, createUser } from './support/api';
import { openApp, openTab, pressButton } from './support/app';
import {
  addSlot,
  bookSlot,
  createProfessional,
  createStartedAppointment,
  setAppointmentStatus,
  setDevicePosition,
  type TestProfessional,
} from './support/booking';
import { expect, test } from './support/fixtures';
import { waitUntilCached } from './support/offline';

async function openSearchNear(page: Page, user: ApiUser, professional: TestProfessional) {
  await setDevicePosition(page, professional.position);
  await openApp(page, user);
  await openTab(page, 'Médicos');
  await expect(page.getByText('Perto de você')).toBeVisible();
}

async function openProfessionalArea(page: Page, professional: TestProfessional) {
  await openApp(page, professional);
  await pressButton(page, 'Abrir perfil');
  await pressButton(page, /Área profissional/);
}

async function listStatuses(user: ApiUser): Promise<string[]> {
  const { items } = await callApi('GET /appointments', { user });
  return items.map(({ status }: { status: string }) => status);
}

test('acceptance check 8: Slot race', async ({ page, otherPage }) => {
  const professional = await createProfessional();
  await addSlot(professional, '09:30');
  await addSlot(professional, '14:00');
  const phones = [
    { page, user: await createUser() },
    { page: otherPage, user: await createUser() },
  ];
  for (const phone of phones) {
    await openSearchNear(phone.page, phone.user, professional);
    await pressButton(phone.page, /^Agendar .* 09:30 com/);
    await phone.page.getByLabel('Nome de quem vai à consulta').fill('Ana Modelo');
    await phone.page.getByLabel('Recado (opcional)').fill('Primeira consulta');
  }

  await Promise.all(phones.map((phone) => pressButton(phone.page, 'Confirmar pedido')));

  for (const phone of phones) {
    await expect(phone.page.getByText(/Pedido enviado|não está mais disponível/)).toBeVisible();
  }
  const statuses = await Promise.all(phones.map(({ user }) => listStatuses(user)));
  expect(statuses.flat()).toEqual(['pending']);
  const [winner, loser] = statuses[0]?.length ? [page, otherPage] : [otherPage, page];
  await expect(
    winner.getByText('Aguardando confirmação').filter({ visible: true }).last(),
  ).toBeVisible();
  await expect(loser.getByRole('alert')).toContainText('Este horário não está mais disponível');
  await expect(loser.getByRole('radio', { name: '14:00' })).toBeVisible();
  await expect(loser.getByRole('radio', { name: '09:30' })).toBeHidden();
  await expect(loser.getByLabel('Recado (opcional)')).toHaveValue('Primeira consulta');
});

test('acceptance check 9: Review gate', async ({ page, otherPage }) => {
  const [professional, patient] = [await createProfessional(), await createUser()];
  const appointmentId = await createStartedAppointment(professional, patient, '10:00');
  await setAppointmentStatus(professional, appointmentId, 'completed');
  const reviewText = 'Saí com a rotina mais simples.';

  await openSearchNear(page, patient, professional);
  await pressButton(page, 'Minhas consultas');
  await openTab(page, 'Anteriores');
  await pressButton(page, 'Avaliar');
  await page.getByRole('radio', { name: '4 estrelas' }).click();
  await page.getByLabel('Seu comentário (opcional)').fill(reviewText);
  await pressButton(page, 'Enviar avaliação');
  await expect(page.getByText('Avaliação aguardando confirmação')).toBeVisible();

  await pressButton(page, 'Agendar de novo');
  await expect(page.getByText(/^Ainda sem avaliações/)).toBeVisible();
  await expect(page.getByText(reviewText).filter({ visible: true })).toHaveCount(0);

  await openProfessionalArea(otherPage, professional);
  await expect(otherPage.getByText('Esta visita aconteceu?')).toBeVisible();
  await expect(otherPage.getByText(reviewText)).toHaveCount(0);
  await pressButton(otherPage, 'Sim, aconteceu');
  await expect(otherPage.getByText('Avaliação publicada.')).toBeVisible();

  await page.reload();
  await openTab(page, 'Médicos');
  await pressButton(page, /^Dra\. Clara Exemplo.*4,0.*Aldeota · 0,1/);
  await expect(page.getByText(reviewText)).toBeVisible();
  await expect(page.getByText('Confirmada por paciente e profissional')).toBeVisible();
});

test('a professional adds a weekly pattern of bookable slots', async ({ page }) => {
  const [professional, patient] = [await createProfessional(), await createUser()];
  await openProfessionalArea(page, professional);

  await pressButton(page, 'Adicionar horários');
  await page.getByRole('checkbox', { name: 'Qua' }).click();
  await pressButton(page, 'Adicionar');
  await expect(page.getByText(/\d+ horários adicionados/)).toBeVisible();

  const { items } = await callApi(`GET /professionals/${professional.professionalId}/slots`, {
    user: patient,
  });
  expect(items).toContainEqual(expect.objectContaining({ localTime: '09:00' }));
});

test('a professional confirms a pending appointment', async ({ page }) => {
  const [professional, patient] = [await createProfessional(), await createUser()];
  await bookSlot(patient, await addSlot(professional, '09:30'));
  await openProfessionalArea(page, professional);

  await pressButton(page, 'Confirmar');

  await expect(page.getByText('Tudo em dia')).toBeVisible();
  expect(await listStatuses(patient)).toEqual(['confirmed']);
});

test('the device position is never written to local storage', async ({ page }) => {
  const professional = await createProfessional();
  const position = { latitude: -3.98712, longitude: -38.45678 };
  await openSearchNear(page, await createUser(), { ...professional, position });
  await expect(page.getByText(professional.name).first()).toBeVisible();

  // A query that is cached after the search shows that the cache has been written since.
  await pressButton(page, 'Minhas consultas');
  await waitUntilCached(page, ['["appointments","past"]']);

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/3\.987|38\.45[67]/);
});
