import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { deviceReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual<object>('expo-notifications/build/Notifications.types'),
  ...jest.requireActual<object>('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

const [foregroundHandler] = jest.mocked(Notifications.setNotificationHandler).mock.calls[0];

beforeEach(() => {
  jest.clearAllMocks();
});

describe('deviceReminders', () => {
  it('reads the permission without prompting', async () => {
    expect(await deviceReminders.hasPermission()).toBe(true);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('shows a reminder that fires while the app is open', async () => {
    expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('reports a refused prompt', async () => {
    expect(await deviceReminders.requestPermission()).toBe(false);
  });

  it('creates a named channel for the prompt, on Android only', async () => {
    await deviceReminders.requestPermission();

    const channels = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls;
    const expectedNames = Platform.OS === 'android' ? ['Lembretes'] : [];
    expect(channels.map(([, channel]) => channel.name)).toEqual(expectedNames);
  });

  it("schedules a daily notification under the reminder's id", async () => {
    await deviceReminders.schedule({ id: 'routine-am', hour: 7, minute: 5, title: 'A', body: 'B' });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'routine-am',
      content: { title: 'A', body: 'B' },
      trigger: { type: 'daily', channelId: 'routine-reminders', hour: 7, minute: 5 },
    });
  });

  it('cancels by id', async () => {
    await deviceReminders.cancel('routine-am');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('routine-am');
  });
});
