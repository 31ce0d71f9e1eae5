import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { createAnalysis } from '@test/analyses';
import { createPage, fakeApi } from '@test/fakeApi';
import { findAndPressButton } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { createRoutine } from '@test/routines';
import { RoutineSetupScreen } from './RoutineSetupScreen';

async function renderSetup(account = createAccount()) {
  const requests = fakeApi({
    'GET /me': account,
    'GET /analysis': createPage([createAnalysis()]),
    'GET /owned-products': { products: [] },
    'PATCH /me/profile': account,
    'POST /routine/build': createRoutine(),
  });
  const { queryClient } = renderScreen(RoutineSetupScreen);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return (route: string) => requests.find((request) => request.route === route)?.body;
}

const chooseGoal = (name: RegExp) => fireEvent.press(screen.getByRole('checkbox', { name }));

describe('RoutineSetupScreen', () => {
  it('saves the goals in the order of choice', async () => {
    const getBody = await renderSetup();
    chooseGoal(/Tom mais uniforme/);
    chooseGoal(/Menos cravos/);

    await findAndPressButton('Continuar');

    await screen.findByText('Só o essencial');
    expect(getBody('PATCH /me/profile')).toEqual({ goals: ['spots', 'acne'] });
  });

  it('rejects a third goal', async () => {
    await renderSetup();

    [/Tom mais uniforme/, /Menos cravos/, /Olheiras/].forEach(chooseGoal);

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('offers no goal for lines to a minor', async () => {
    await renderSetup(createAccount({ age: 16 }));

    await waitFor(() => expect(screen.queryByText('Linhas mais suaves')).toBeNull());
  });

  it('builds at the essential pace by default', async () => {
    const getBody = await renderSetup();
    await findAndPressButton('Seguir só a análise');

    await findAndPressButton('Montar rotina');

    await waitFor(() => expect(getBody('POST /routine/build')).toEqual({ pace: 'essential' }));
  });
});
