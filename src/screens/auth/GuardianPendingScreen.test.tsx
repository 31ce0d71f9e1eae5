import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import type { FakeRoutes } from '@test/fakeApi';
import { useSessionStore } from '@/store/session';
import { createAccount, TEST_SESSION } from '../../../test/accounts';
import { createErrorResponse, failToConnect, fakeApi } from '../../../test/fakeApi';
import { fillField, findAndPressButton, pressButton } from '../../../test/forms';
import { createEvent, createSupervision } from '@test/family';
import { renderScreen } from '../../../test/renderScreen';
import { GuardianPendingScreen } from './GuardianPendingScreen';

const CODE_LABEL = 'Código de 6 dígitos';

const minor = createAccount({
  age: 14,
  status: 'pending_guardian',
  profile: null,
  guardian: { name: 'Marta', phone: '+5521998765432', mode: 'supervision', confirmedAt: null },
});

async function renderPendingScreen(routes: FakeRoutes = {}) {
  const requests = fakeApi({
    'GET /me': minor,
    'GET /guardian/code': { isOpen: true },
    'GET /supervision': createSupervision({ linkStatus: 'none' }),
    ...routes,
  });
  const { navigations } = renderScreen(GuardianPendingScreen);
  await screen.findByText('Sair da conta');
  const findRequest = (route: string) => requests.find((request) => request.route === route);
  return { navigations, findRequest };
}

describe('GuardianPendingScreen', () => {
  it('explains that the guardian has left', async () => {
    await renderPendingScreen({
      'GET /me': { ...minor, guardian: null },
      'GET /supervision': createSupervision({ events: [createEvent({ kind: 'guardian_left' })] }),
    });

    expect(await screen.findByText(/deixou de acompanhar sua conta/)).toBeOnTheScreen();
  });

  it('opens the phone change from the notice about the phone that a clinic gave', async () => {
    const { navigations } = await renderPendingScreen({
      'GET /me': { ...minor, guardian: null, phoneStatus: 'unverified' },
    });

    await findAndPressButton(/^A clínica cadastrou você/);

    expect(navigations).toMatchObject([{ name: 'ChangePhone' }]);
  });

  it('shows the guardian form when the account has no guardian', async () => {
    await renderPendingScreen({ 'GET /me': { ...minor, guardian: null } });

    expect(screen.getByLabelText('Nome do responsável')).toBeOnTheScreen();
  });

  it('offers to send a code when none is open', async () => {
    const { findRequest } = await renderPendingScreen({
      'GET /guardian/code': { isOpen: false },
      'PUT /guardian': minor,
    });
    await screen.findByText(/Não há um código válido/);

    pressButton('Enviar código');

    await waitFor(() =>
      expect(findRequest('PUT /guardian')?.body).toMatchObject({ phone: '(21) 99876-5432' }),
    );
  });

  it('shows the error for a wrong code', async () => {
    await renderPendingScreen({
      'POST /guardian/confirm': createErrorResponse(400, 'invalid_code'),
    });

    fillField(CODE_LABEL, '123456');

    expect(await screen.findByText(/Código incorreto/)).toBeOnTheScreen();
  });

  it('clears a wrong code', async () => {
    await renderPendingScreen({
      'POST /guardian/confirm': createErrorResponse(400, 'invalid_code'),
    });

    fillField(CODE_LABEL, '123456');
    await screen.findByRole('alert');

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  it('keeps the code when there is no connection', async () => {
    await renderPendingScreen({ 'POST /guardian/confirm': failToConnect });

    fillField(CODE_LABEL, '123456');

    await screen.findByText(/precisa de conexão/);
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('123456');
  });

  it('keeps the correction form open when its SMS fails', async () => {
    await renderPendingScreen({ 'PUT /guardian': createErrorResponse(502, 'sms_failed') });
    pressButton('Corrigir os dados do responsável');
    fillField('Celular do responsável', '31988887777');

    pressButton('Continuar');

    await screen.findByText(/Não conseguimos enviar o SMS/);
    expect(screen.getByLabelText('Celular do responsável')).toHaveDisplayValue('(31) 98888-7777');
  });

  it('opens export and deletion', async () => {
    const { navigations } = await renderPendingScreen();

    pressButton('Exportar ou excluir dados');

    expect(navigations).toMatchObject([{ name: 'DataRights' }]);
  });

  it("revokes the session's token on sign-out", async () => {
    const { findRequest } = await renderPendingScreen({ 'POST /auth/logout': null });

    pressButton('Sair da conta');

    await waitFor(() => expect(findRequest('POST /auth/logout')).toBeDefined());
    expect(findRequest('POST /auth/logout')?.headers.get('Authorization')).toBe(
      `Bearer ${TEST_SESSION.token}`,
    );
  });

  it('signs out without a connection', async () => {
    await renderPendingScreen({ 'POST /auth/logout': failToConnect });

    pressButton('Sair da conta');

    await waitFor(() => expect(useSessionStore.getState().endReason).toBe('signed_out'));
  });
});
