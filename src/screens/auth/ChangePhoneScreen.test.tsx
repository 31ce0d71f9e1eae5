import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createErrorResponse, fakeApi } from '@test/fakeApi';
import { fillField, findAndPressButton } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { ChangePhoneScreen } from './ChangePhoneScreen';

async function requestCode(response: object = { verificationId: 'verification-1' }) {
  const requests = fakeApi({
    'GET /me': createAccount(),
    'POST /me/phone': response,
    'POST /me/phone/confirm': createAccount({ phone: '+5571912345678' }),
  });
  const { navigations } = renderScreen(ChangePhoneScreen);
  await screen.findByLabelText('Novo celular');
  fillField('Novo celular', '71912345678');
  fillField('Senha atual', 'minha-senha');
  await findAndPressButton('Enviar código');
  return { requests, navigations };
}

describe('ChangePhoneScreen', () => {
  it('confirms the code and closes', async () => {
    const { requests, navigations } = await requestCode();
    await screen.findByLabelText('Código de 6 dígitos');

    fillField('Código de 6 dígitos', '123456');

    await waitFor(() => expect(navigations).toEqual(['GO_BACK']));
    expect(requests.at(-1)?.body).toEqual({ verificationId: 'verification-1', code: '123456' });
  });

  it('shows a wrong password beside its field', async () => {
    await requestCode(createErrorResponse(400, 'invalid_credentials'));

    expect(await screen.findByText('Essa não é a sua senha atual.')).toBeOnTheScreen();
  });

  it('shows the wait for the next SMS budget in hours', async () => {
    await requestCode(createErrorResponse(503, 'sms_budget_spent', { 'Retry-After': '10800' }));

    expect(await screen.findByText(/Tente de novo em 3 horas/)).toBeOnTheScreen();
  });

  it.each([
    ['unverified', '(81) 99123-4567'],
    ['displaced', ''],
  ])('for the status %s starts with "%s"', async (phoneStatus, expectedText) => {
    fakeApi({ 'GET /me': createAccount({ phoneStatus }) });

    renderScreen(ChangePhoneScreen);

    expect(await screen.findByLabelText('Celular')).toHaveDisplayValue(expectedText);
  });
});
