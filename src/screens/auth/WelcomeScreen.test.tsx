import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { endSession, type SessionEndReason } from '@/store/session';
import { pressButton, pressCheckbox } from '../../../test/forms';
import { renderScreen } from '../../../test/renderScreen';
import { WelcomeScreen } from './WelcomeScreen';

const CHOICES = [
  ['Criar conta', 'SignUp'],
  ['Entrar com celular', 'SignIn'],
  ['Tenho um código de clínica', 'ClinicSignUp'],
];

describe('WelcomeScreen', () => {
  it.each(CHOICES)('requires the disclaimer before "%s"', (label) => {
    const { navigations } = renderScreen(WelcomeScreen, { isSignedIn: false });

    pressButton(label);

    expect(screen.getByText('Marque o aviso acima para continuar.')).toBeOnTheScreen();
    expect(navigations).toEqual([]);
  });

  it.each(CHOICES)('navigates from "%s" to %s once the disclaimer is accepted', (label, name) => {
    const { navigations } = renderScreen(WelcomeScreen, { isSignedIn: false });
    pressCheckbox();

    pressButton(label);

    expect(navigations).toMatchObject([{ name }]);
  });

  it.each<[SessionEndReason, string]>([
    ['expired', 'Sua sessão expirou. Entre de novo para continuar.'],
    ['account_deleted', 'Sua conta e seus dados foram excluídos.'],
  ])('shows a notice for the end reason %s', (reason, message) => {
    endSession(reason);

    renderScreen(WelcomeScreen, { isSignedIn: false });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
