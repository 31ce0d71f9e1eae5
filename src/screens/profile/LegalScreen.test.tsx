import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderScreen } from '@test/renderScreen';
import { LegalScreen } from './LegalScreen';

function renderDocument(document: string) {
  renderScreen(LegalScreen, { params: { document }, isSignedIn: false });
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_PRIVACY_CONTACT;
});

describe('LegalScreen', () => {
  it.each([
    ['privacy', /nunca fica guardada/],
    ['terms', /não substitui um dermatologista/],
    ['credits', /GeoNames/],
  ])('shows the %s document without a session', (document, text) => {
    renderDocument(document);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens a message to the configured contact', () => {
    process.env.EXPO_PUBLIC_PRIVACY_CONTACT = 'privacidade@example.com';
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    renderDocument('privacy');

    fireEvent.press(screen.getByRole('button', { name: /privacidade@example.com/ }));

    expect(Linking.openURL).toHaveBeenCalledWith('mailto:privacidade@example.com');
  });

  it('shows the fallback text when no contact is configured', () => {
    renderDocument('privacy');

    expect(screen.getByText(/loja de aplicativos/)).toBeOnTheScreen();
  });
});
