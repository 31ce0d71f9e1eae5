import { describe, expect, it, jest } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createAccount, TEST_SESSION } from '@test/accounts';
import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { fillField, pressButton, pressCheckbox } from '../../../test/forms';
import { renderScreen } from '../../../test/renderScreen';
import { SignUpScreen } from './SignUpScreen';

const CODE_LABEL = 'Código de 6 dígitos';
const SESSION_RESPONSE = { token: TEST_SESSION.token, user: createAccount() };
const SIGN_UP_ROUTES = {
  'POST /auth/signup': { verificationId: 'verification-1' },
  'POST /auth/verify': SESSION_RESPONSE,
};

function getBirthDateText(age: number) {
  return `01/01/${new Date().getFullYear() - age}`;
}

function submitAccount({ birthDate = '20/03/1995', isConsentGiven = true } = {}) {
  renderScreen(SignUpScreen, { isSignedIn: false });
  fillField('Celular', '11912345678');
  fillField('Data de nascimento', birthDate);
  fillField('Senha', 'minha-senha');
  if (isConsentGiven) pressCheckbox();
  pressButton('Continuar');
}

async function submitGuardian(phone: string) {
  await screen.findByLabelText('Nome do responsável');
  fillField('Nome do responsável', 'Marta');
  fillField('Celular do responsável', phone);
  pressCheckbox();
  pressButton('Continuar');
}

describe('SignUpScreen', () => {
  it('sends the birth date as YYYY-MM-DD', async () => {
    const requests = fakeApi(SIGN_UP_ROUTES);

    submitAccount({ birthDate: '20031995' });

    await screen.findByLabelText(CODE_LABEL);
    expect(requests[0]?.body).toMatchObject({ birthDate: '1995-03-20' });
  });

  it('sends nothing for a 12-year-old', async () => {
    const requests = fakeApi(SIGN_UP_ROUTES);

    submitAccount({ birthDate: getBirthDateText(12) });

    expect(await screen.findByText(/Não criamos uma conta/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it.each([
    ['31/02/1995', /Informe uma data válida/],
    ['20/03/1850', /Informe uma data válida/],
    ['20/03/2999', /Essa data ainda não chegou/],
  ])('rejects the birth date %s', async (birthDate, message) => {
    submitAccount({ birthDate });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('requires the consent', async () => {
    submitAccount({ isConsentGiven: false });

    expect(await screen.findByText('Marque para criar sua conta.')).toBeOnTheScreen();
  });

  it('shows a toast when the consent is the only invalid field', async () => {
    submitAccount({ isConsentGiven: false });

    expect(await screen.findByText(/Falta marcar uma opção/)).toBeOnTheScreen();
  });

  it.each([
    ['Termos de uso', 'terms'],
    ['Aviso de privacidade', 'privacy'],
  ])('links to "%s"', (label, document) => {
    const { navigations } = renderScreen(SignUpScreen, { isSignedIn: false });

    pressButton(label);

    expect(navigations).toMatchObject([{ name: 'Legal', params: { document } }]);
  });

  it.each([
    [15, /recebe um código por SMS/],
    [16, /só acompanha sua conta se você convidar/],
  ])("shows the guardian step's description for age %i", async (age, description) => {
    submitAccount({ birthDate: getBirthDateText(age) });

    expect(await screen.findByText(description)).toBeOnTheScreen();
  });

  it("rejects the minor's own phone as the guardian's", async () => {
    submitAccount({ birthDate: getBirthDateText(14) });

    await submitGuardian('+55 11 91234-5678');

    expect(await screen.findByText(/precisa ser diferente do seu/)).toBeOnTheScreen();
  });

  it('retries after an SMS failure', async () => {
    const handleRequest = jest
      .fn()
      .mockReturnValueOnce(createErrorResponse(502, 'sms_failed'))
      .mockReturnValue({ verificationId: 'verification-1' });
    fakeApi({ 'POST /auth/signup': handleRequest });
    submitAccount();
    await screen.findByText('Não conseguimos enviar o SMS. Tente de novo.');

    pressButton('Continuar');

    expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
  });

  it('submits a pasted code without a button press', async () => {
    const requests = fakeApi(SIGN_UP_ROUTES);
    submitAccount();
    await screen.findByLabelText(CODE_LABEL);

    fillField(CODE_LABEL, '123 456');

    await waitFor(() =>
      expect(requests[1]?.body).toEqual({ verificationId: 'verification-1', code: '123456' }),
    );
  });

  it('offers a resend after 30 seconds', async () => {
    fakeApi(SIGN_UP_ROUTES);
    submitAccount();
    await screen.findByText('Reenviar em 30 s');

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByRole('button', { name: 'Reenviar código' })).toBeOnTheScreen();
  });

  it('sends the verificationId of the resent SMS', async () => {
    let smsCount = 0;
    const requests = fakeApi({
      'POST /auth/signup': () => ({ verificationId: `verification-${++smsCount}` }),
      'POST /auth/verify': SESSION_RESPONSE,
    });
    submitAccount();
    await screen.findByText('Reenviar em 30 s');
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    pressButton('Reenviar código');
    await screen.findByText('Reenviar em 30 s');
    fillField(CODE_LABEL, '123456');

    await waitFor(() =>
      expect(requests[2]?.body).toMatchObject({ verificationId: 'verification-2' }),
    );
  });
});
