import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { failToConnect, fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { EditProfileScreen } from './EditProfileScreen';

async function saveChoice(questionKey: string, name: RegExp, response: object = createAccount()) {
  const requests = fakeApi({
    'GET /me': createAccount(),
    'PATCH /me/profile': response,
  });
  const { navigations } = renderScreen(EditProfileScreen, { params: { questionKey } });
  fireEvent.press(await screen.findByRole('radio', { name }));
  fireEvent.press(screen.getByRole('button', { name: 'Salvar' }));
  return { requests, navigations };
}

describe('EditProfileScreen', () => {
  it.each([
    ['budget', /Sem limite/, { budget: 'high' }],
    ['climate', /Seco/, { climate: 'dry' }],
    ['sex', /Outro/, { sex: 'other' }],
    ['pregnancy', /^Sim/, { isPregnantOrBreastfeeding: true }],
  ])('sends only the %s answer', async (questionKey, name, change) => {
    const { requests, navigations } = await saveChoice(questionKey, name);

    await waitFor(() => expect(navigations).toEqual(['GO_BACK']));
    const { body } = requests.find(({ route }) => route === 'PATCH /me/profile') ?? {};
    expect(body).toEqual(change);
  });

  it('keeps the choice when the save fails', async () => {
    await saveChoice('budget', /Sem limite/, failToConnect);

    expect(await screen.findByRole('alert')).toHaveTextContent(/precisa de conexão/);
    expect(screen.getByRole('radio', { name: /Sem limite/ })).toBeChecked();
  });
});
