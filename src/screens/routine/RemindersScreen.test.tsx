import { afterEach, describe, expect, it } from '@jest/globals';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_SESSION } from '@test/accounts';
import { createFakeReminders } from '@test/adapters/reminders';
import { renderScreen } from '@test/renderScreen';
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
  it('starts switched off, without asking for permission', async () => {
    const { reminders } = await renderReminders();

    expect(getMorningSwitch()).not.toBeChecked();
    expect(reminders.promptCount).toBe(0);
    expect(screen.queryByText(BLOCKED_TITLE)).toBeNull();
  });

  it('asks for permission when a reminder is switched on', async () => {
    const { reminders } = await renderReminders();

    fireEvent(getMorningSwitch(), 'valueChange', true);

    await waitFor(() => expect(getMorningSwitch()).toBeChecked());
    expect(reminders.promptCount).toBe(1);
  });

  it('stays off and offers the settings when permission is denied', async () => {
    const { systemSettings } = await renderReminders({ isPromptAccepted: false });

    fireEvent(getMorningSwitch(), 'valueChange', true);
    fireEvent.press(await screen.findByRole('button', { name: 'Abrir ajustes' }));

    expect(getMorningSwitch()).not.toBeChecked();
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

  it('saves the chosen time', async () => {
    await renderReminders();

    fireEvent.press(screen.getByRole('button', { name: /^Lembrete da manhã: mudar horário/ }));
    fireEvent.press(await screen.findByRole('radio', { name: '06' }));
    fireEvent.press(screen.getByRole('radio', { name: '45' }));

    expect(screen.getAllByText('06:45')).toHaveLength(2);
  });
});
