import { type ApiUser, callApi, createUser } from './support/api';
import { openApp, openTab, pressButton } from './support/app';
import {
  addSlot,
  bookSlot,
  createProfessional,
  createStartedAppointment,
  listAppointments,
  openSearchNear,
  setAppointmentStatus,
  setDevicePosition,
} from './support/booking';
import { getButton, submitWithLostResponse } from './support/faults';
import { expect, test } from './support/fixtures';
import { waitUntilCached } from './support/offline';

async function listStatuses(user: ApiUser): Promise<string[]> {
  return (await listAppointments(user)).map(({ status }: { status: string }) => status);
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
  await submitWithLostResponse(page, 'POST /reviews', getButton(page, 'Enviar avaliação'));
  await expect(page.getByText('Avaliação aguardando confirmação')).toBeVisible();

  await pressButton(page, 'Agendar de novo');
  await expect(page.getByText(/^Ainda sem avaliações/)).toBeVisible();
  await expect(page.getByText(reviewText).filter({ visible: true })).toHaveCount(0);

  await openApp(otherPage, professional);
  await pressButton(otherPage, '1 pendência para resolver');
  await expect(otherPage.getByText('Esta consulta aconteceu?')).toBeVisible();
  await expect(otherPage.getByText(reviewText)).toHaveCount(0);
  await submitWithLostResponse(
    otherPage,
    'PATCH /reviews/{id}',
    getButton(otherPage, 'Sim, aconteceu'),
  );
  await expect(otherPage.getByText('Avaliação de Ana Modelo publicada.')).toBeVisible();

  await page.reload();
  await openTab(page, 'Médicos');
  await pressButton(page, /^Dra\. Clara Exemplo.*4,0.*Aldeota · 0,1/);
  await expect(page.getByText(reviewText)).toBeVisible();
  await expect(page.getByText('Confirmada por paciente e profissional')).toBeVisible();
});

test('a professional corrects a time in the middle of its text, and adds the previewed slots', async ({
  page,
}) => {
  const professional = await createProfessional();
  await openApp(page, professional);
  await pressButton(page, 'Abrir agenda');
  await pressButton(page, 'Adicionar horários');
  await page.getByRole('checkbox', { name: 'Qua' }).click();
  await page.getByLabel('Até', { exact: true }).fill('1600');
  const startField = page.getByLabel('Das', { exact: true });
  await startField.fill('1400');

  for (const key of ['Home', 'ArrowRight', 'Delete', '5']) await startField.press(key);
  await pressButton(page, 'Conferir horários');
  await pressButton(page, /^Adicionar \d horários$/);
  await expect(page.getByText(/\d horários adicionados/)).toBeVisible();

  const { items } = await callApi(`GET /professionals/${professional.professionalId}/slots`, {
    user: professional,
  });
  expect(new Set(items.map(({ localTime }) => localTime))).toEqual(new Set(['15:00', '15:30']));
});

test('repeated taps on Confirmar confirm only the first of two requests', async ({ page }) => {
  const [professional, patient] = [await createProfessional(), await createUser()];
  for (const time of ['09:30', '10:00']) await bookSlot(patient, await addSlot(professional, time));
  await openApp(page, professional);
  await pressButton(page, '2 pendências para resolver');
  const box = await page.getByRole('button', { name: 'Confirmar' }).first().boundingBox();

  for (let count = 0; count < 8; count++) {
    await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2, { delay: 250 });
  }

  await expect(page.getByText(/^Consulta de Ana Modelo confirmada/)).toBeVisible();
  expect(await listStatuses(patient)).toEqual(['pending', 'confirmed']);
});

test('each tab shows what changed while the user was on another', async ({ page }) => {
  const [professional, patient] = [await createProfessional(), await createUser()];
  const appointmentId = await bookSlot(patient, await addSlot(professional, '08:00'));
  const slotId = await addSlot(professional, '09:30');
  await openSearchNear(page, patient, professional);
  const slotChip = page.getByRole('button', { name: /^Agendar .* 09:30 com/ });
  await expect(slotChip).toBeVisible();

  await setAppointmentStatus(professional, appointmentId, 'confirmed');
  await callApi(`DELETE /me/listing/slots/${slotId}`, { user: professional });
  await openTab(page, 'Início');
  await expect(page.getByText('Confirmada')).toBeVisible();
  await openTab(page, 'Médicos');
  await expect(page.getByText('Sem horários livres no momento')).toBeVisible();

  await openTab(page, 'Início');
  await setDevicePosition(page, { latitude: -8.0575, longitude: -34.8865 });
  await openTab(page, 'Médicos');
  await expect(page.getByText(/Boa Vista · 0,1/)).toBeVisible();
});

test('the device position is never written to local storage', async ({ page }) => {
  const professional = await createProfessional();
  const position = { latitude: -3.98712, longitude: -38.45678 };
  await openSearchNear(page, await createUser(), { position });
  await expect(page.getByText(professional.name).first()).toBeVisible();

  // A query that is cached after the search shows that the cache has been written since.
  await pressButton(page, 'Minhas consultas');
  await waitUntilCached(page, ['["appointments","past"]']);

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/3\.987|38\.45[67]/);
});
