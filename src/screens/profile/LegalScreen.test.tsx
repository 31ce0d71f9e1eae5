import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { failToConnect, fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { LegalScreen } from './LegalScreen';

async function renderDocument(document: string, hostsResponse: object = { hosts: [] }) {
  fakeApi({ 'GET /product-images/hosts': hostsResponse });
  renderScreen(LegalScreen, { params: { document }, isSignedIn: false });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_PRIVACY_CONTACT;
});

describe('LegalScreen', () => {
  it.each([
    ['privacy', /nunca fica guardada/],
    ['terms', /não substitui um dermatologista/],
    ['credits', /GeoNames/],
  ])('shows the %s document without a session', async (document, text) => {
    await renderDocument(document);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    [{ hosts: ['cdn.example.com', 'img.example.org'] }, /estes: cdn.example.com, img.example.org/],
    [{ hosts: [] }, /todas as fotos de produtos vêm do nosso servidor/],
    [failToConnect, /podem vir de outros sites/],
  ])('shows who receives image requests when the server returns %j', async (response, text) => {
    await renderDocument('privacy', response);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('opens a message to the configured contact', async () => {
    process.env.EXPO_PUBLIC_PRIVACY_CONTACT = 'privacidade@example.com';
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await renderDocument('privacy');

    fireEvent.press(screen.getByRole('button', { name: /privacidade@example.com/ }));

    expect(Linking.openURL).toHaveBeenCalledWith('mailto:privacidade@example.com');
  });

  it('shows the fallback text when no contact is configured', async () => {
    await renderDocument('privacy');

    expect(screen.getByText(/loja de aplicativos/)).toBeOnTheScreen();
  });
});
