import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { Platform } from 'react-native';
import {
  createNotificationState,
  getForegroundBehavior,
  notificationState,
  openNotification,
} from '@test/notificationLibrary';
import { deviceReminders } from './reminders';

jest.mock(
  'expo-notifications',
  () =>
    jest.requireActual<typeof import('@test/notificationLibrary')>('@test/notificationLibrary')
      .fakeNotifications,
);

const MONDAY = {
  id: 'routine-am-1',
  title: 'Bom dia',
  body: 'Hora da rotina',
  firstTime: new Date('2027-01-11T07:05'),
  isWeekly: true,
};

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

  it('requests the permission although the channel cannot be created', async () => {
    notificationState.canCreateChannel = false;

    expect(await deviceReminders.requestPermission()).toBe(true);
  });

  it('creates a named channel on Android only', async () => {
    await deviceReminders.requestPermission();

    const channelNames = [...notificationState.channels.values()].map(({ name }) => name);
    expect(channelNames).toEqual(Platform.OS === 'android' ? ['Lembretes'] : []);
  });
});

describe('scheduling', () => {
  it('repeats a weekly reminder on the weekday and at the time of its first', async () => {
    await deviceReminders.replaceAll([MONDAY]);

    expect(listScheduled()).toMatchObject([
      {
        content: { title: 'Bom dia', body: 'Hora da rotina' },
        trigger: { type: 'weekly', channelId: 'routine-reminders', weekday: 2, hour: 7, minute: 5 },
      },
    ]);
  });

  it('schedules a dated reminder unless its time has passed', async () => {
    const pastReminder = { ...MONDAY, id: 'past', firstTime: new Date(), isWeekly: false };

    await deviceReminders.replaceAll([pastReminder, { ...MONDAY, isWeekly: false }]);

    expect(listScheduled()).toMatchObject([{ trigger: { type: 'date', date: MONDAY.firstTime } }]);
  });

  it("cancels the first release's daily reminder", async () => {
    notificationState.scheduled.set('routine-am', { identifier: 'routine-am' });

    await deviceReminders.replaceAll([MONDAY]);

    expect(listScheduled()).toMatchObject([{ identifier: MONDAY.id }]);
  });

  it('keeps only the last of two overlapping replacements', async () => {
    await Promise.all([deviceReminders.replaceAll([MONDAY]), deviceReminders.replaceAll([])]);

    expect(listScheduled()).toEqual([]);
  });

  it('shows a banner while the app is in the foreground', async () => {
    expect(await getForegroundBehavior()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('opening', () => {
  it('reports a reminder that is tapped while the app runs', () => {
    const listener = jest.fn();
    deviceReminders.subscribeToOpen(listener);

    openNotification('routine-pm-3');

    expect(listener).toHaveBeenCalledWith('routine-pm-3');
  });

  it('reports the reminder that launched the app to the first subscriber only', () => {
    const listener = jest.fn();
    openNotification('routine-pm-3');

    deviceReminders.subscribeToOpen(listener);
    deviceReminders.subscribeToOpen(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
