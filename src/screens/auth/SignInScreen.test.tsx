import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { normalizePhone } from '@/domain/phone';
import { useConnectionStore } from '@/store/connection';
import { useSessionStore } from '@/store/session';
import { createAccount, TEST_SESSION } from '../../../test/accounts';
import { createErrorResponse, failToConnect, fakeApi } from '../../../test/fakeApi';
import { fillField, pressButton } from '../../../test/forms';
import { renderScreen } from '../../../test/renderScreen';
import { SignInScreen } from './SignInScreen';

function signIn(phone = '11912345678') {
  renderScreen(SignInScreen, { isSignedIn: false });
  fillField('Celular', phone);
  fillField('Senha', 'minha-senha');
  pressButton('Entrar');
}

/** Types `text` key by key into the empty field, and returns what the field then shows. */
function typePhone(text: string) {
  const readField = () => screen.getByLabelText('Celular').props.value;
  fillField('Celular', '');
  for (const character of text) fillField('Celular', readField() + character);
  return readField();
}

describe('the phone field', () => {
  const PHONE_TEXTS = [
    ['(11) 91234-5678', '(11) 91234-5678'],
    ['+55 11 91234 5678', '(11) 91234-5678'],
    ['5511912345678', '(11) 91234-5678'],
    ['0 21 11 91234-5678', '(11) 91234-5678'],
    ['0 15 71 91234-5678', '(71) 91234-5678'],
    ['0 21 91 99123-4567', '(91) 99123-4567'],
    ['55 71 91234-5678', '(71) 91234-5678'],
    ['+55 71 91234-5678', '(71) 91234-5678'],
    ['\u202A+55 11 91234\u20115678\u202C', '(11) 91234-5678'],
    ['55991234567', '(55) 99123-4567'],
    ['+55 91 99123-4567', '(91) 99123-4567'],
    ['5591991234567', '(91) 99123-4567'],
    ['+351 912 345 678', '+351912345678'],
  ];

  it.each([...PHONE_TEXTS, ['011912345678', '(11) 91234-5678']])(
    'shows the pasted %s as %s',
    (text, expected) => {
      renderScreen(SignInScreen, { isSignedIn: false });

      fillField('Celular', text);

      expect(screen.getByLabelText('Celular')).toHaveDisplayValue(expected);
    },
  );

  it.each(PHONE_TEXTS)('shows the typed %s as %s', (text, expected) => {
    renderScreen(SignInScreen, { isSignedIn: false });

    expect(typePhone(text)).toBe(expected);
  });

  it('keeps the digits of any typed number, with any prefix', () => {
    const numbers = ['11', '21', '55', '71', '91', '99'].flatMap((areaCode) =>
      ['912345678', '991234567', '977654321'].map((subscriber) => areaCode + subscriber),
    );
    renderScreen(SignInScreen, { isSignedIn: false });

    const corruptedTexts = ['', '0', '015', '021', '55', '+55'].flatMap((prefix) =>
      numbers.filter((number) => normalizePhone(typePhone(prefix + number)) !== `+55${number}`),
    );

    expect(corruptedTexts).toEqual([]);
  });

  it('rejects a landline', async () => {
    signIn('1131234567');

    expect(await screen.findByText(/Informe um celular com DDD/)).toBeOnTheScreen();
  });
});

describe('SignInScreen', () => {
  it('starts the session', async () => {
    fakeApi({ 'POST /auth/login': { token: TEST_SESSION.token, user: createAccount() } });

    signIn();

    await waitFor(() => expect(useSessionStore.getState().session).toEqual(TEST_SESSION));
  });

  it('shows the connection error while offline', async () => {
    fakeApi({ 'POST /auth/login': failToConnect });

    signIn();

    expect(await screen.findByText(/precisa de conexão/)).toBeOnTheScreen();
  });

  it("does not blame the user's internet for a proxy's 502", async () => {
    const response = new Response('Bad Gateway', { status: 502 });
    fakeApi({ 'POST /auth/login': response, 'POST /writes/resolve': response });

    signIn();

    expect(await screen.findByText(/o problema não é a sua internet/)).toBeOnTheScreen();
  });

  it('asks the user to check the internet only when the phone has no network', async () => {
    fakeApi({ 'POST /auth/login': failToConnect, 'POST /writes/resolve': failToConnect });
    useConnectionStore.setState({ hasNetwork: false });

    signIn();

    expect(await screen.findByText(/Confira sua internet/)).toBeOnTheScreen();
  });

  it('keeps the password after a connection error', async () => {
    fakeApi({ 'POST /auth/login': failToConnect });

    signIn();
    await screen.findByRole('alert');

    expect(screen.getByLabelText('Senha')).toHaveDisplayValue('minha-senha');
  });

  it('shows the Retry-After delay for too_many_attempts', async () => {
    const response = createErrorResponse(429, 'too_many_attempts', { 'Retry-After': '540' });
    fakeApi({ 'POST /auth/login': response });

    signIn();

    expect(await screen.findByText(/Tente de novo em 9 minutos/)).toBeOnTheScreen();
  });
});
