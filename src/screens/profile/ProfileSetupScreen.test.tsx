import { describe, expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createPage, failToConnect, fakeApi } from '@test/fakeApi';
import { createSupervision } from '@test/family';
import { findAndPressButton, findAndPressControl } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';

const CURITIBA = { name: 'Curitiba, PR', lat: -25.4, lng: -49.3, climate: 'cold' };

function renderSetup({ age = 30, routes = {} } = {}) {
  const requests = fakeApi({
    'GET /me': createAccount({ age, profile: null }),
    'GET /supervision': createSupervision(),
    'GET /cities': createPage([CURITIBA]),
    'PUT /me/profile': createAccount(),
    ...routes,
  });
  renderScreen(ProfileSetupScreen);
  return () => requests.findLast(({ route }) => route === 'PUT /me/profile')?.body;
}

async function openCityStep() {
  await findAndPressControl('radio', /Econômico/);
  await findAndPressButton('Continuar');
}

async function openSensitivitiesStep(sex = 'Feminino') {
  await openCityStep();
  await findAndPressButton('Continuar sem cidade');
  await findAndPressControl('radio', sex);
  await findAndPressButton('Continuar');
}

describe('ProfileSetupScreen', () => {
  it('requires a budget', async () => {
    renderSetup();

    expect(await screen.findByRole('button', { name: 'Continuar' })).toBeDisabled();
  });

  it("preselects the city's climate", async () => {
    renderSetup();
    await openCityStep();

    await findAndPressButton('Curitiba, PR');

    expect(await screen.findByRole('radio', { name: /Frio/ })).toBeChecked();
  });

  it('shows the empty state when no city matches', async () => {
    renderSetup({ routes: { 'GET /cities': createPage([]) } });

    await openCityStep();

    expect(await screen.findByText(/Nenhuma cidade/)).toBeOnTheScreen();
  });

  it('keeps an answer when the user goes back', async () => {
    renderSetup();
    await openCityStep();

    await findAndPressButton('Voltar');

    expect(await screen.findByRole('radio', { name: /Econômico/ })).toBeChecked();
  });

  it('saves every answer after the last step', async () => {
    const getSavedProfile = renderSetup();
    await openSensitivitiesStep();
    await findAndPressControl('checkbox', /Lanolina/);
    await findAndPressButton('Continuar');
    await findAndPressControl('radio', /^Sim/);

    await findAndPressButton('Concluir');

    await waitFor(() =>
      expect(getSavedProfile()).toMatchObject({
        budget: 'low',
        city: null,
        sex: 'female',
        sensitivities: ['lanolin'],
        isPregnantOrBreastfeeding: true,
      }),
    );
  });

  it('drops the climate of a city that the user removes', async () => {
    const getSavedProfile = renderSetup({ age: 17 });
    await openCityStep();
    await findAndPressButton('Curitiba, PR');
    await findAndPressButton('Trocar');
    await findAndPressButton('Continuar sem cidade');
    await findAndPressButton('Continuar');

    await findAndPressButton('Concluir');

    await waitFor(() => expect(getSavedProfile()).toMatchObject({ climate: 'temperate' }));
  });

  it('omits the pregnancy question for a minor', async () => {
    renderSetup({ age: 17 });

    await openSensitivitiesStep();

    expect(await screen.findByRole('button', { name: 'Concluir' })).toBeOnTheScreen();
  });

  it('drops the pregnancy answer once that question no longer applies', async () => {
    const getSavedProfile = renderSetup();
    await openSensitivitiesStep();
    await findAndPressButton('Continuar');
    await findAndPressControl('radio', /^Sim/);
    await findAndPressButton('Voltar');
    await findAndPressButton('Voltar');
    await findAndPressControl('radio', 'Masculino');
    await findAndPressButton('Continuar');

    await findAndPressButton('Concluir');

    await waitFor(() =>
      expect(getSavedProfile()).toMatchObject({ isPregnantOrBreastfeeding: false }),
    );
  });

  it('keeps the answers when the save fails', async () => {
    renderSetup({ age: 17, routes: { 'PUT /me/profile': failToConnect } });
    await openSensitivitiesStep();
    await findAndPressControl('checkbox', /Lanolina/);

    await findAndPressButton('Concluir');

    expect(await screen.findByRole('alert')).toHaveTextContent(/precisa de conexão/);
    expect(screen.getByRole('checkbox', { name: /Lanolina/ })).toBeChecked();
  });
});
