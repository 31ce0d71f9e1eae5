import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createAnalysis } from '@test/analyses';
import { createPage, fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { ClinicResultScreen } from './ClinicResultScreen';

function renderResult(analyses = [createAnalysis({ source: 'clinic' })]) {
  fakeApi({ 'GET /me': createAccount({ profile: null }), 'GET /analysis': createPage(analyses) });
  return renderScreen(ClinicResultScreen);
}

describe('ClinicResultScreen', () => {
  it('disables its button at first, against a second tap of the sign-up', async () => {
    renderResult();

    expect(await screen.findByRole('button', { name: 'Continuar' })).toBeDisabled();
  });

  it.each(['Continuar', 'Fechar'])('opens Profile setup on %s', async (name) => {
    const { navigations } = renderResult();

    await findAndPressButton(name);

    expect(navigations).toMatchObject([{ name: 'ProfileSetup' }]);
  });

  it('opens Profile setup when the account has no analysis', async () => {
    const { navigations } = renderResult([]);

    await waitFor(() => expect(navigations).toMatchObject([{ name: 'ProfileSetup' }]));
  });
});
