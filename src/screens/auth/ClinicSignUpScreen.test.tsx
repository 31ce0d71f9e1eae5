import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import type { Analysis } from '@/api/analysis';
import { useSessionStore } from '@/store/session';
import { createAccount, TEST_SESSION } from '../../../test/accounts';
import { createAnalysis } from '../../../test/analyses';
import { fakeApi } from '../../../test/fakeApi';
import { fillField, pressButton, pressCheckbox } from '../../../test/forms';
import { renderScreen } from '../../../test/renderScreen';
import { ClinicSignUpScreen } from './ClinicSignUpScreen';

const CODE_LABEL = 'Código de 8 caracteres';

async function signUp(analysis: Analysis | null) {
  fakeApi({
    'GET /me': createAccount(),
    'POST /auth/clinic-code/check': { phoneSuffix: '5678' },
    'POST /auth/clinic-code': { token: TEST_SESSION.token, user: createAccount(), analysis },
  });
  renderScreen(ClinicSignUpScreen, { isSignedIn: false });
  fillField(CODE_LABEL, 'PETA2345');
  pressButton('Continuar');
  await screen.findByText(/celular de final 5678/);
  fillField('Senha', 'minha-senha');
  pressCheckbox();
  pressButton('Criar conta');
}

describe('ClinicSignUpScreen', () => {
  it.each(['peta2345', ' PETA 2345 ', 'Peta-2345'])('shows "%s" as PETA-2345', (text) => {
    renderScreen(ClinicSignUpScreen, { isSignedIn: false });

    fillField(CODE_LABEL, text);

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('PETA-2345');
  });

  it('sends no request for an incomplete code', async () => {
    const requests = fakeApi({});
    renderScreen(ClinicSignUpScreen, { isSignedIn: false });
    fillField(CODE_LABEL, 'PETA234');

    pressButton('Continuar');

    await screen.findByText('Digite as 8 letras e números do código.');
    expect(requests).toEqual([]);
  });

  it("shows the clinic's analysis after sign-up", async () => {
    await signUp(createAnalysis({ source: 'clinic' }));

    expect(await screen.findByText('Cravos e espinhas')).toBeOnTheScreen();
  });

  it('starts the session when the user continues from the analysis', async () => {
    await signUp(createAnalysis({ source: 'clinic' }));
    await screen.findByText('Cravos e espinhas');

    pressButton('Continuar');

    expect(useSessionStore.getState().session).toEqual(TEST_SESSION);
  });

  it('starts the session immediately when the response has no analysis', async () => {
    await signUp(null);

    await waitFor(() => expect(useSessionStore.getState().session).toEqual(TEST_SESSION));
  });
});
