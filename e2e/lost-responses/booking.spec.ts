import { callApi, createAnalysis, createUser } from '../support/api';
import { openApp, openTab, pressButton } from '../support/app';
import {
  addSlot,
  bookSlot,
  createProfessional,
  listAppointments,
  openSearchNear,
} from '../support/booking';
import { getButton, submitAndDisconnect, submitWithLostResponse } from '../support/faults';
import { expect, test } from '../support/fixtures';

test('a booking that the user edits after a lost response ends as one appointment with the edits', async ({
  page,
}) => {
  const [professional, patient] = [await createProfessional(), await createUser()];
  await createAnalysis(patient);
  for (const time of ['09:30', '14:00']) await addSlot(professional, time);
  await openSearchNear(page, patient, professional);
  await pressButton(page, /^Agendar .* 09:30 com/);
  await page.getByLabel('Nome de quem vai à consulta').fill('Ana Modelo');
  const sharingCheckbox = page.getByRole('checkbox', { name: /^Compartilhar minha análise/ });
  await sharingCheckbox.click();
  await pressButton(page, 'Trocar horário');
  await page.getByRole('radio', { name: '09:30' }).click();

  const reconnect = await submitAndDisconnect(
    page,
    'POST /appointments',
    getButton(page, 'Confirmar pedido'),
  );
  await sharingCheckbox.click();
  await page.getByLabel('Recado (opcional)').fill('Uso ácido à noite.');
  await pressButton(page, 'Trocar horário');
  await page.getByRole('radio', { name: '14:00' }).click();
  await reconnect();
  await pressButton(page, 'Enviar minhas alterações');

  await expect(page.getByText(/^O horário fica reservado/)).toBeVisible();
  expect(await listAppointments(patient)).toMatchObject([
    { localTime: '14:00', note: 'Uso ácido à noite.', shareAnalysis: false },
  ]);
});

test("a patient's changes survive a lost response", async ({ page }) => {
  const [professional, patient] = [await createProfessional(), await createUser()];
  await createAnalysis(patient);
  await bookSlot(patient, await addSlot(professional, '09:30'), { shareAnalysis: true });
  await addSlot(professional, '14:00');
  await openSearchNear(page, patient, professional);
  await pressButton(page, 'Minhas consultas');

  await pressButton(page, /^Análise compartilhada/);
  await page.getByRole('checkbox', { name: /^Minha análise/ }).click();
  await submitWithLostResponse(page, 'PATCH /appointments/{id}/details', getButton(page, 'Salvar'));
  await pressButton(page, 'Remarcar');
  await page.getByRole('radio', { name: '14:00' }).click();
  await submitWithLostResponse(page, 'PUT /appointments/{id}/slot', getButton(page, 'Remarcar'));
  await expect(page.getByText(/^Você pediu um novo horário/)).toBeVisible();
  await pressButton(page, 'Cancelar');
  await submitWithLostResponse(
    page,
    'PATCH /appointments/{id}',
    getButton(page, 'Cancelar consulta'),
  );

  await expect(page.getByText('Nada marcado')).toBeVisible();
  expect(await listAppointments(patient)).toMatchObject([
    { localTime: '14:00', status: 'cancelled' },
  ]);
});

test("a professional's changes survive a lost response", async ({ page }) => {
  const professional = await createProfessional();
  const expectToast = (text: RegExp) => expect(page.getByText(text)).toBeVisible();
  await openApp(page, professional);
  await pressButton(page, 'Abrir agenda');

  await pressButton(page, 'Editar meu perfil');
  await page.getByLabel('Endereço').fill('Rua das Flores, 1');
  await submitWithLostResponse(page, 'PATCH /me/listing', getButton(page, 'Salvar perfil'));
  await expectToast(/^Perfil atualizado/);

  await pressButton(page, 'Próxima semana');
  await pressButton(page, 'Adicionar horários');
  await page.getByRole('checkbox', { name: 'Seg' }).click();
  await pressButton(page, 'Conferir horários');
  await submitWithLostResponse(
    page,
    'POST /me/listing/slot-patterns',
    getButton(page, 'Adicionar 24 horários'),
  );
  await expectToast(/^24 horários adicionados/);

  await pressButton(page, 'Adicionar horários');
  await openTab(page, 'Um horário');
  await page.getByLabel('Hora', { exact: true }).fill('1200');
  await submitWithLostResponse(page, 'POST /me/listing/slots', getButton(page, 'Adicionar'));
  await expectToast(/^1 horário adicionado/);

  await pressButton(page, 'Bloquear dias');
  await submitWithLostResponse(
    page,
    'POST /me/listing/blocked-days',
    getButton(page, 'Bloquear 1 dia'),
  );
  await submitWithLostResponse(
    page,
    'DELETE /me/listing/blocked-days',
    getButton(page, 'Desbloquear este dia'),
  );
  await expectToast(/^1 dia desbloqueado/);

  await pressButton(page, /^09:00 – 12:30/);
  await page.getByRole('checkbox', { name: 'Todos' }).click();
  await submitWithLostResponse(
    page,
    'POST /me/listing/slot-removals',
    getButton(page, 'Remover 7 horários'),
  );
  await expectToast(/^7 horários removidos\.$/);

  const { items } = await callApi(`GET /professionals/${professional.professionalId}/slots`, {
    user: professional,
  });
  expect(items).toHaveLength(18);
});
