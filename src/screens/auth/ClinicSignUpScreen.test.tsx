import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '@/store/session';
import { createAccount, TEST_SESSION } from '../../../test/accounts';
import { createAnalysis } from '../../../test/analyses';
import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { fillField, pressButton } from '../../../test/forms';
import { renderScreen } from '../../../test/renderScreen';
import { ClinicSignUpScreen } from './ClinicSignUpScreen';

const CODE_LABEL = 'Código de 8 caracteres';

/** Presses the checkboxes at `checkboxIndexes`, then the button. */
async function signUp(checkboxIndexes = [0, 1]) {
  const analysis = createAnalysis({ source: 'clinic' });
  const requests = fakeApi({
    'POST /auth/clinic-code/check': { phoneSuffix: '5678' },
    'POST /auth/clinic-code': { token: TEST_SESSION.token, user: createAccount(), analysis },
  });
  renderScreen(ClinicSignUpScreen, { isSignedIn: false });
  fillField(CODE_LABEL, 'PETA2345');
  pressButton('Continuar');
  await screen.findByText(/celular de final 5678/);
  fillField('Senha', 'minha-senha');
  for (const index of checkboxIndexes) fireEvent.press(screen.getAllByRole('checkbox')[index]);
  pressButton('Criar conta');
  return requests;
}

describe('ClinicSignUpScreen', () => {
  it.each(['peta2345', ' PETA 2345 ', 'Peta-2345'])('shows "%s" as PETA-2345', (text) => {
    renderScreen(ClinicSignUpScreen, { isSignedIn: false });

    fillField(CODE_LABEL, text);

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('PETA-2345');
  });

  it('accepts a code whose hyphen the user has deleted', async () => {
    fakeApi({ 'POST /auth/clinic-code/check': { phoneSuffix: '5678' } });
    renderScreen(ClinicSignUpScreen, { isSignedIn: false });
    fillField(CODE_LABEL, 'PETA2345');
    fillField(CODE_LABEL, 'PETA2345');

    pressButton('Continuar');

    expect(await screen.findByText(/celular de final 5678/)).toBeOnTheScreen();
  });

  it('sends no request for an incomplete code', async () => {
    const requests = fakeApi({});
    renderScreen(ClinicSignUpScreen, { isSignedIn: false });
    fillField(CODE_LABEL, 'PETA234');

    pressButton('Continuar');

    await screen.findByText('Digite as 8 letras e números do código.');
    expect(requests).toEqual([]);
  });

  it('starts the session as soon as the account exists', async () => {
    await signUp();

    await waitFor(() => expect(useSessionStore.getState().session).toEqual(TEST_SESSION));
  });

  it('sends the analysis consent', async () => {
    const requests = await signUp();

    await waitFor(() => expect(requests[1]?.body).toMatchObject({ analysisConsentAccepted: true }));
  });

  it('creates no account without the analysis consent', async () => {
    const requests = await signUp([1]);

    await screen.findByText('Marque para trazer sua análise.');
    expect(requests).toHaveLength(1);
  });

  it('offers to continue with the phone after too_many_attempts', async () => {
    const response = createErrorResponse(429, 'too_many_attempts');
    const requests = fakeApi({ 'POST /auth/clinic-code/check': response });
    renderScreen(ClinicSignUpScreen, { isSignedIn: false });
    fillField(CODE_LABEL, 'PETA2345');
    pressButton('Continuar');
    await screen.findByRole('alert');

    fillField('Celular', '11912345678');
    pressButton('Continuar');

    await waitFor(() =>
      expect(requests[1]?.body).toEqual({ code: 'PETA-2345', phone: '(11) 91234-5678' }),
    );
  });
});
