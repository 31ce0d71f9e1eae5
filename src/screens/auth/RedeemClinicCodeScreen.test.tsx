import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createAnalysis } from '@test/analyses';
import { fakeApi } from '@test/fakeApi';
import { fillField, findAndPressButton, pressCheckbox } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { RedeemClinicCodeScreen } from './RedeemClinicCodeScreen';

/** Returns a function that lists the bodies of the redemptions. */
function renderWithCode(account = createAccount({ analysisConsentAt: null })) {
  const requests = fakeApi({ 'GET /me': account, 'POST /me/clinic-code': createAnalysis() });
  renderScreen(RedeemClinicCodeScreen);
  fillField('Código de 8 caracteres', 'PETA2345');
  return () => requests.filter(({ route }) => route !== 'GET /me').map(({ body }) => body);
}

describe('RedeemClinicCodeScreen', () => {
  it('sends nothing until the missing consent is given', async () => {
    const listBodies = renderWithCode();

    await findAndPressButton('Trazer minha análise');

    await screen.findByText('Marque para trazer sua análise.');
    expect(listBodies()).toEqual([]);
  });

  it('sends the consent with the code', async () => {
    const listBodies = renderWithCode();
    pressCheckbox();

    await findAndPressButton('Trazer minha análise');

    await waitFor(() =>
      expect(listBodies()).toEqual([{ code: 'PETA-2345', analysisConsentAccepted: true }]),
    );
  });

  it('shows no checkbox to a user who has consented', async () => {
    renderWithCode(createAccount());

    await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull());
  });
});
