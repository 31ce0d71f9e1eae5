import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_SESSION } from '@test/accounts';
import { createFakeReminders } from '@test/adapters/reminders';
import { findAndPressButton } from '@test/forms';
import { renderScreen } from '@test/renderScreen';
import { Platform } from 'react-native';
import { removeReminderSettings } from '@/store/reminderSettings';
import { RemindersScreen } from './RemindersScreen';

const BLOCKED_TITLE = 'As notificações estão bloqueadas';

const getMorningSwitch = () => screen.getByRole('switch', { name: 'Lembrete da manhã' });

async function renderReminders(options?: Parameters<typeof createFakeReminders>[0]) {
  const reminders = createFakeReminders(options);
  const { adapters, queryClient } = renderScreen(RemindersScreen, { adapters: { reminders } });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { reminders, systemSettings: adapters.systemSettings };
}

afterEach(() => {
  act(() => removeReminderSettings(TEST_SESSION.userId));
});

describe('RemindersScreen', () => {
  it('starts with the reminder off', async () => {
    await renderReminders();

    expect(getMorningSwitch()).not.toBeChecked();
  });

  it('requests no permission on opening', async () => {
    const { reminders } = await renderReminders();

    expect(reminders.promptCount).toBe(0);
  });

  it('shows no warning before the permission is requested', async () => {
    await renderReminders();

    expect(screen.queryByText(BLOCKED_TITLE)).toBeNull();
  });

  it('requests the permission when a reminder is enabled', async () => {
    const { reminders } = await renderReminders();

    fireEvent(getMorningSwitch(), 'valueChange', true);

    await waitFor(() => expect(getMorningSwitch()).toBeChecked());
    expect(reminders.promptCount).toBe(1);
  });

  it('keeps the reminder off when the permission is denied', async () => {
    await renderReminders({ isPromptAccepted: false });

    fireEvent(getMorningSwitch(), 'valueChange', true);
    await screen.findByText(BLOCKED_TITLE);

    expect(getMorningSwitch()).not.toBeChecked();
  });

  it('shows a message when the request for the permission fails', async () => {
    const { reminders } = await renderReminders();
    reminders.requestPermission = () => Promise.reject(new Error('Unavailable.'));

    fireEvent(getMorningSwitch(), 'valueChange', true);

    expect(await screen.findByText(/Não deu para ativar as notificações/)).toBeOnTheScreen();
  });

  it('links to the system settings when the permission is denied', async () => {
    const { systemSettings } = await renderReminders({ isPromptAccepted: false });
    fireEvent(getMorningSwitch(), 'valueChange', true);

    await findAndPressButton('Abrir ajustes');

    expect(systemSettings.open).toHaveBeenCalled();
  });

  it('warns when permission was withdrawn while a reminder is on', async () => {
    const { reminders } = await renderReminders();
    fireEvent(getMorningSwitch(), 'valueChange', true);
    await waitFor(() => expect(getMorningSwitch()).toBeChecked());

    act(() => focusManager.setFocused(false));
    reminders.isGranted = false;
    act(() => focusManager.setFocused(true));

    expect(await screen.findByText(BLOCKED_TITLE)).toBeOnTheScreen();
  });

  it('warns on Android that a reminder may be late', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    await renderReminders();
    const warning = screen.queryByText(/Android pode atrasar/);
    platform.restore();

    expect(warning).toBeOnTheScreen();
  });

  it('saves the chosen time', async () => {
    await renderReminders();

    fireEvent.press(screen.getByRole('button', { name: /^Lembrete da manhã: mudar horário/ }));
    fireEvent.press(await screen.findByRole('radio', { name: '06' }));
    fireEvent.press(screen.getByRole('radio', { name: '45' }));

    expect(screen.getAllByText('06:45')).toHaveLength(2);
  });
});
