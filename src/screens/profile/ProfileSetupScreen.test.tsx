import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { failToConnect, fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';

const CURITIBA = { name: 'Curitiba, PR', lat: -25.4, lng: -49.3, climate: 'cold' };

function renderSetup({ age = 30, routes = {} } = {}) {
  const requests = fakeApi({
    'GET /me': createAccount({ age, profile: null }),
    'GET /cities': { items: [CURITIBA], nextCursor: null },
    'PUT /me/profile': createAccount(),
    ...routes,
  });
  renderScreen(ProfileSetupScreen);
  return () => requests.findLast(({ route }) => route === 'PUT /me/profile')?.body;
}

async function pressControl(role: 'button' | 'radio' | 'checkbox', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function openCityStep() {
  await pressControl('radio', /Econômico/);
  await pressControl('button', 'Continuar');
}

async function openSensitivitiesStep(sex = 'Feminino') {
  await openCityStep();
  await pressControl('button', 'Continuar sem cidade');
  await pressControl('radio', sex);
  await pressControl('button', 'Continuar');
}

describe('ProfileSetupScreen', () => {
  it('requires a budget', async () => {
    renderSetup();

    expect(await screen.findByRole('button', { name: 'Continuar' })).toBeDisabled();
  });

  it("preselects the city's climate", async () => {
    renderSetup();
    await openCityStep();

    await pressControl('button', 'Curitiba, PR');

    expect(await screen.findByRole('radio', { name: /Frio/ })).toBeChecked();
  });

  it('says when no city matches', async () => {
    renderSetup({ routes: { 'GET /cities': { items: [], nextCursor: null } } });

    await openCityStep();

    expect(await screen.findByText(/Nenhuma cidade/)).toBeOnTheScreen();
  });

  it('keeps an answer when the user goes back', async () => {
    renderSetup();
    await openCityStep();

    await pressControl('button', 'Voltar');

    expect(await screen.findByRole('radio', { name: /Econômico/ })).toBeChecked();
  });

  it('saves every answer after the last step', async () => {
    const getSavedProfile = renderSetup();
    await openSensitivitiesStep();
    await pressControl('checkbox', /Lanolina/);
    await pressControl('button', 'Continuar');
    await pressControl('radio', /^Sim/);

    await pressControl('button', 'Concluir');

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

  it('does not ask a minor about pregnancy', async () => {
    renderSetup({ age: 17 });

    await openSensitivitiesStep();

    expect(await screen.findByRole('button', { name: 'Concluir' })).toBeOnTheScreen();
  });

  it('drops the pregnancy answer once that question no longer applies', async () => {
    const getSavedProfile = renderSetup();
    await openSensitivitiesStep();
    await pressControl('button', 'Continuar');
    await pressControl('radio', /^Sim/);
    await pressControl('button', 'Voltar');
    await pressControl('button', 'Voltar');
    await pressControl('radio', 'Masculino');
    await pressControl('button', 'Continuar');

    await pressControl('button', 'Concluir');

    await waitFor(() =>
      expect(getSavedProfile()).toMatchObject({ isPregnantOrBreastfeeding: false }),
    );
  });

  it('keeps the answers when the save fails', async () => {
    renderSetup({ age: 17, routes: { 'PUT /me/profile': failToConnect } });
    await openSensitivitiesStep();
    await pressControl('checkbox', /Lanolina/);

    await pressControl('button', 'Concluir');

    expect(await screen.findByRole('alert')).toHaveTextContent(/precisa de conexão/);
    expect(screen.getByRole('checkbox', { name: /Lanolina/ })).toBeChecked();
  });
});
