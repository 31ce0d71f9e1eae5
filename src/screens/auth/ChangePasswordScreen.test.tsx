import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { fillField, pressButton } from '../../../test/forms';
import { renderScreen } from '../../../test/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';

function changePassword(newPassword = 'minha-nova-senha') {
  renderScreen(ChangePasswordScreen);
  fillField('Senha atual', 'minha-senha');
  fillField('Nova senha', newPassword);
  pressButton('Salvar nova senha');
}

describe('ChangePasswordScreen', () => {
  it('shows a toast after the change', async () => {
    fakeApi({ 'PUT /me/password': null });

    changePassword();

    expect(await screen.findByText('Senha alterada.')).toBeOnTheScreen();
  });

  it('shows a wrong current password beside its field', async () => {
    fakeApi({ 'PUT /me/password': createErrorResponse(400, 'invalid_credentials') });

    changePassword();

    expect(await screen.findByText('Essa não é a sua senha atual.')).toBeOnTheScreen();
  });

  it.each([
    [7, 'Use pelo menos 8 caracteres.'],
    [129, 'Use no máximo 128 caracteres.'],
  ])('rejects a new password of %i characters', async (length, message) => {
    changePassword('x'.repeat(length));

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
