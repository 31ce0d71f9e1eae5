import { beforeEach, describe, expect, it, jest } from '@jest/globals';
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

beforeEach(() => {
  jest.useFakeTimers();
});

describe('ClinicSignUpScreen', () => {
  it.each(['peta2345', ' PETA 2345 ', 'Peta-2345'])('shows "%s" as PETA-2345', (text) => {
    renderScreen(ClinicSignUpScreen, { isSignedIn: false });

    fillField(CODE_LABEL, text);

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('PETA-2345');
  });

  it('does not spend an attempt on an incomplete code', async () => {
    const requests = fakeApi({});
    renderScreen(ClinicSignUpScreen, { isSignedIn: false });
    fillField(CODE_LABEL, 'PETA234');

    pressButton('Continuar');

    await screen.findByText('Digite as 8 letras e números do código.');
    expect(requests).toEqual([]);
  });

  it('shows the analysis, then signs in', async () => {
    await signUp(createAnalysis({ source: 'clinic' }));
    await screen.findByText('Cravos e espinhas');

    pressButton('Continuar');

    expect(useSessionStore.getState().session).toEqual(TEST_SESSION);
  });

  it('signs a minor in at once, for the guardian step', async () => {
    await signUp(null);

    await waitFor(() => expect(useSessionStore.getState().session).toEqual(TEST_SESSION));
  });
});
