import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createAnalysis } from '@test/analyses';
import { createPage, failToConnect, fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { PrivacyScreen } from './PrivacyScreen';

function renderPrivacy(routes = {}) {
  const requests = fakeApi({
    'GET /me': createAccount(),
    'GET /analysis': createPage([createAnalysis()]),
    'DELETE /me/analysis-consent': createAccount({ analysisConsentAt: null }),
    'DELETE /analysis': null,
    ...routes,
  });
  renderScreen(PrivacyScreen);
  return () => requests.map(({ route }) => route).filter((route) => route.startsWith('DELETE'));
}

async function revokeWithDeletion() {
  await findAndPressButton('Retirar autorização');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Apagar também/ }));
  await findAndPressButton('Retirar');
}

describe('PrivacyScreen', () => {
  it("shows a minor that a professional gets the guardian's contact", async () => {
    renderPrivacy({ 'GET /me': createAccount({ age: 15 }) });

    expect(
      await screen.findByText(/^O profissional vê .* contato do responsável/),
    ).toBeOnTheScreen();
  });

  it('keeps the analyses by default when the consent is revoked', async () => {
    const listDeletions = renderPrivacy();

    await findAndPressButton('Retirar autorização');
    await findAndPressButton('Retirar');

    await screen.findByText('Autorização retirada.');
    expect(listDeletions()).toEqual(['DELETE /me/analysis-consent']);
  });

  it('deletes the analyses with the revocation when that option is checked', async () => {
    const listDeletions = renderPrivacy();

    await revokeWithDeletion();

    await screen.findByText('Autorização retirada.');
    expect(listDeletions()).toEqual(['DELETE /me/analysis-consent', 'DELETE /analysis']);
  });

  it('shows the error when the deletion fails after the revocation', async () => {
    renderPrivacy({ 'DELETE /analysis': failToConnect });

    await revokeWithDeletion();

    expect(await screen.findByRole('alert')).toHaveTextContent(/precisa de conexão/);
  });

  it('still deletes the analyses after an earlier revocation', async () => {
    const listDeletions = renderPrivacy({ 'GET /me': createAccount({ analysisConsentAt: null }) });

    await findAndPressButton('Apagar minhas análises');
    await findAndPressButton('Apagar tudo');

    await screen.findByText('Análises apagadas.');
    expect(listDeletions()).toEqual(['DELETE /analysis']);
  });
});
