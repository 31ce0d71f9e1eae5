import { readFile } from 'node:fs/promises';
import { callApi, createPhone, createUser, getSmsCode } from '../support/api';
import { openApp, pressButton } from '../support/app';
import { addSlot, bookSlot, createProfessional, listAppointments } from '../support/booking';
import { createFamily, createMinor, openRow } from '../support/family';
import { getButton, submitWithLostResponse } from '../support/faults';
import { expect, test } from '../support/fixtures';

test("a guardian's decisions, controls, export and deletion survive lost responses", async ({
  page,
}) => {
  const { guardian, minor } = await createFamily();
  await bookSlot(minor, await addSlot(await createProfessional(), '09:30'));
  await openApp(page, guardian);

  await submitWithLostResponse(
    page,
    'POST /family/minors/{minorId}/appointments/{id}/decision',
    getButton(page, 'Aprovar'),
  );
  await expect(page.getByText('Aprovado. O pedido foi para o profissional.')).toBeVisible();
  expect(await listAppointments(minor)).toMatchObject([{ status: 'pending' }]);

  await openRow(page, 'Júlia');
  await submitWithLostResponse(page, 'PATCH /family/minors/{minorId}', () =>
    page.getByRole('switch', { name: 'Links das lojas' }).last().click(),
  );
  await expect(page.getByText('Abre o site das lojas')).toBeVisible();

  await openRow(page, 'Exportar os dados');
  const download = page.waitForEvent('download');
  await submitWithLostResponse(
    page,
    'POST /family/minors/{minorId}/export',
    getButton(page, 'Avisar e exportar'),
  );
  const records = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(records.user.id).toBe(minor.userId);
  const { events } = await callApi('GET /supervision', { user: minor });
  expect(events.filter(({ kind }) => kind === 'data_exported')).toHaveLength(1);

  await openRow(page, 'Excluir a conta');
  await page.getByRole('textbox').fill('DELETE');
  await submitWithLostResponse(
    page,
    'DELETE /family/minors/{minorId}/account',
    getButton(page, 'Excluir para sempre'),
  );
  await expect(page.getByText('Ninguém por aqui ainda')).toBeVisible();
});

test('the link of a minor of 17 survives lost responses on both sides', async ({
  page,
  otherPage: guardianPage,
}) => {
  const guardian = await createUser({ profile: null });
  const minor = await createMinor(guardian.phone, 17);
  const acceptInvitation = () =>
    callApi(`POST /family/invitations/${minor.userId}/answer`, {
      user: guardian,
      body: { isAccepted: true },
    });
  await openApp(page, minor);
  await pressButton(page, 'Abrir perfil');
  await openRow(page, 'Supervisão');

  await pressButton(page, 'Convidar para acompanhar');
  await submitWithLostResponse(
    page,
    'POST /supervision/invitation',
    getButton(page, 'Enviar convite'),
  );
  await expect(page.getByText('Convite enviado', { exact: true })).toBeVisible();

  await pressButton(page, 'Voltar');
  await acceptInvitation();
  await submitWithLostResponse(page, 'POST /supervision/seen-events', () =>
    openRow(page, 'Supervisão'),
  );
  await openRow(page, 'Encerrar acompanhamento');
  await submitWithLostResponse(page, 'DELETE /supervision/link', getButton(page, 'Encerrar'));
  await expect(page.getByText('Não acompanha sua conta')).toBeVisible();

  await callApi('POST /supervision/invitation', { user: minor });
  await openApp(guardianPage, guardian);
  await submitWithLostResponse(
    guardianPage,
    'POST /family/invitations/{minorId}/answer',
    getButton(guardianPage, 'Aceitar'),
  );
  await expect(guardianPage.getByText('Agora você acompanha essa conta.')).toBeVisible();
  await bookSlot(minor, await addSlot(await createProfessional(), '09:30'));
  await guardianPage.reload();
  await submitWithLostResponse(guardianPage, 'POST /family/minors/{minorId}/seen-events', () =>
    openRow(guardianPage, `Adolescente (final ${minor.phone.slice(-4)})`),
  );
  await openRow(guardianPage, 'Deixar de acompanhar');
  await submitWithLostResponse(
    guardianPage,
    'DELETE /family/minors/{minorId}/link',
    getButton(guardianPage.getByRole('dialog'), 'Deixar de acompanhar'),
  );
  await expect(guardianPage.getByText('Ninguém por aqui ainda')).toBeVisible();

  await page.reload();
  await expect(page.getByText(/^Seu responsável deixou de acompanhar/)).toBeVisible();
});

test('a change of guardian survives lost responses', async ({ page }) => {
  const { guardian, minor } = await createFamily();
  const newPhone = createPhone();
  await openApp(page, minor);
  await openRow(page, 'Supervisão');
  await openRow(page, 'Trocar de responsável');
  await page.getByLabel('Nome do responsável').fill('Paulo Souza');
  await page.getByLabel('Celular do responsável').fill(newPhone);
  await page.getByRole('checkbox', { name: /^Meu responsável sabe/ }).click();

  await submitWithLostResponse(page, 'POST /guardian/change', getButton(page, 'Continuar'));
  await page.getByLabel(/^Código de Marta/).fill(await getSmsCode(guardian.phone));
  await submitWithLostResponse(page, 'POST /guardian/change/confirm', async () =>
    page.getByLabel(/^Código de Paulo/).fill(await getSmsCode(newPhone)),
  );

  await expect(page.getByText('Ainda não entrou no Viço')).toBeVisible();
  expect((await callApi('GET /family', { user: guardian })).minors).toEqual([]);
});
