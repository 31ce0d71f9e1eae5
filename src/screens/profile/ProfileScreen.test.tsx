import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAccount } from '@test/accounts';
import { analysisKeys } from '@/api/analysis';
import { createErrorResponse, failToConnect, fakeApi } from '@test/fakeApi';
import { findAndPressButton, pressButton } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import type { Account } from '@/api/account';
import { useSessionStore } from '@/store/session';
import { ProfileScreen } from './ProfileScreen';

async function renderProfile(account: Partial<Account> = {}, routes = {}) {
  const requests = fakeApi({
    'GET /me': createAccount(account),
    'PUT /me/language': createAccount({ language: 'en' }),
    'POST /auth/logout': null,
    ...routes,
  });
  const { navigations, queryClient } = renderScreen(ProfileScreen);
  await screen.findByText('Mista · Estimado pela foto');
  return { requests, navigations, queryClient };
}

describe('ProfileScreen', () => {
  it.each([
    ['Minhas consultas', 'MyAppointments'],
    ['Lembretes', 'Reminders'],
    ['Usar código da clínica', 'RedeemClinicCode'],
    ['Alterar senha', 'ChangePassword'],
    [/Área profissional/, 'ProfessionalArea'],
  ])('opens %s', async (name, routeName) => {
    const { navigations } = await renderProfile({ role: 'professional' });

    fireEvent.press(screen.getByRole('button', { name }));

    expect(navigations).toMatchObject([{ name: routeName }]);
  });

  it('opens the question about the tone', async () => {
    const { navigations } = await renderProfile();

    pressButton(/Tom de pele/);

    expect(navigations).toEqual([{ name: 'SkinQuestions', params: { traitKey: 'tone' } }]);
  });

  it('hides the professional area from a consumer', async () => {
    await renderProfile({ role: 'consumer' });

    expect(screen.queryByText('Área profissional')).toBeNull();
  });

  it('hides the pregnancy answer from a minor', async () => {
    await renderProfile({ age: 17 });

    expect(screen.queryByText('Gravidez ou amamentação')).toBeNull();
  });

  it("shows a minor's guardian", async () => {
    const confirmedAt = '2027-01-05T15:00:00.000Z';
    await renderProfile({
      guardian: { name: 'Marta', phone: '+5511977770000', mode: 'supervision', confirmedAt },
    });

    expect(screen.getByText(/\(11\) 97777-0000.*5 de janeiro de 2027/s)).toBeOnTheScreen();
  });

  it('stores the chosen language on the server', async () => {
    const { requests } = await renderProfile();

    fireEvent.press(screen.getByRole('button', { name: 'English' }));

    await waitFor(() =>
      expect(requests).toContainEqual(
        expect.objectContaining({ route: 'PUT /me/language', body: { language: 'en' } }),
      ),
    );
  });

  it('shows the failure toast in the new language while offline', async () => {
    await renderProfile({}, { 'PUT /me/language': failToConnect });

    fireEvent.press(screen.getByRole('button', { name: 'English' }));

    expect(await screen.findByText(/SMS messages have not/)).toBeOnTheScreen();
  });

  it('invalidates the advice even if storing the language fails', async () => {
    const { queryClient } = await renderProfile(
      {},
      { 'PUT /me/language': createErrorResponse(500, 'internal_error') },
    );
    queryClient.setQueryData(analysisKeys.history, []);

    fireEvent.press(screen.getByRole('button', { name: 'English' }));
    await screen.findByText(/SMS messages have not/);

    expect(queryClient.getQueryState(analysisKeys.history)?.isInvalidated).toBe(true);
  });

  it('keeps the session until the user confirms the sign-out', async () => {
    await renderProfile();

    pressButton('Sair da conta');
    await screen.findByRole('button', { name: 'Sair' });

    expect(useSessionStore.getState().session).not.toBeNull();
  });

  it('ends the session when the user confirms the sign-out', async () => {
    await renderProfile();

    pressButton('Sair da conta');
    await findAndPressButton('Sair');

    await waitFor(() => expect(useSessionStore.getState().endReason).toBe('signed_out'));
  });
});
