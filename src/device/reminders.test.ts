import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { Platform } from 'react-native';
import {
  createNotificationState,
  getForegroundBehavior,
  notificationState,
} from '@test/notificationLibrary';
import { deviceReminders } from './reminders';

jest.mock(
  'expo-notifications',
  () =>
    jest.requireActual<typeof import('@test/notificationLibrary')>('@test/notificationLibrary')
      .fakeNotifications,
);

const MORNING = { id: 'routine-am', hour: 7, minute: 5, title: 'Bom dia', body: 'Hora da rotina' };

const listScheduled = () => [...notificationState.scheduled.values()];

beforeEach(() => {
  Object.assign(notificationState, createNotificationState());
});

describe('permission', () => {
  it('shows no prompt when the permission is read', async () => {
    await deviceReminders.hasPermission();

    expect(notificationState.promptCount).toBe(0);
  });

  it('has the permission after the user accepts the prompt', async () => {
    await deviceReminders.requestPermission();

    expect(await deviceReminders.hasPermission()).toBe(true);
  });

  it('returns false when the user denies the prompt', async () => {
    notificationState.isPromptAccepted = false;

    expect(await deviceReminders.requestPermission()).toBe(false);
  });

  it('creates a named channel on Android only', async () => {
    await deviceReminders.requestPermission();

    const channelNames = [...notificationState.channels.values()].map(({ name }) => name);
    expect(channelNames).toEqual(Platform.OS === 'android' ? ['Lembretes'] : []);
  });
});

describe('scheduling', () => {
  it("repeats daily at the reminder's time", async () => {
    await deviceReminders.schedule(MORNING);

    expect(listScheduled()).toMatchObject([
      {
        content: { title: 'Bom dia', body: 'Hora da rotina' },
        trigger: { type: 'daily', channelId: 'routine-reminders', hour: 7, minute: 5 },
      },
    ]);
  });

  it('replaces a reminder that has the same id', async () => {
    await deviceReminders.schedule(MORNING);

    await deviceReminders.schedule({ ...MORNING, hour: 8 });

    expect(listScheduled()).toMatchObject([{ trigger: { hour: 8 } }]);
  });

  it('cancels only the reminder with the given id', async () => {
    await deviceReminders.schedule(MORNING);
    await deviceReminders.schedule({ ...MORNING, id: 'routine-pm', hour: 21 });

    await deviceReminders.cancel('routine-am');

    expect(listScheduled()).toMatchObject([{ trigger: { hour: 21 } }]);
  });

  it('shows a banner while the app is in the foreground', async () => {
    expect(await getForegroundBehavior()).toMatchObject({ shouldShowBanner: true });
  });
});
