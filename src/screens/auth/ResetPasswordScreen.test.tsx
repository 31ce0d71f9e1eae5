import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { fillField, pressButton } from '../../../test/forms';
import { renderScreen } from '../../../test/renderScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

async function requestCode(codeLength = 6) {
  const requests = fakeApi({
    'POST /auth/reset': { verificationId: 'verification-1', codeLength },
    'POST /auth/reset/confirm': createErrorResponse(422, 'birth_date_required'),
  });
  renderScreen(ResetPasswordScreen, { isSignedIn: false, params: { phone: '(11) 91234-5678' } });
  pressButton('Enviar código');
  await screen.findByLabelText('Nova senha');
  return requests;
}

describe('ResetPasswordScreen', () => {
  it('shows that a code arrives only if the phone has an account', async () => {
    await requestCode();

    expect(screen.getByText(/^Se .+ tiver conta no Viço, vai receber/)).toBeOnTheScreen();
  });

  it('sends the digits of a recovery code', async () => {
    const requests = await requestCode(12);
    fillField('Código de 12 dígitos', '123456789012');
    fillField('Nova senha', 'minha-nova-senha');

    pressButton('Salvar e entrar');

    await waitFor(() => expect(requests[1]?.body).toMatchObject({ code: '123456789012' }));
  });

  it('resends the code and password with the birth date after birth_date_required', async () => {
    const requests = await requestCode();
    fillField('Código de 6 dígitos', '123456');
    fillField('Nova senha', 'minha-nova-senha');
    pressButton('Salvar e entrar');
    await screen.findByLabelText('Data de nascimento');

    fillField('Data de nascimento', '17051990');
    pressButton('Salvar e entrar');

    await waitFor(() =>
      expect(requests[2]?.body).toEqual({
        verificationId: 'verification-1',
        code: '123456',
        password: 'minha-nova-senha',
        birthDate: '1990-05-17',
      }),
    );
  });
});
