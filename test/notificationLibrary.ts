import { jest } from '@jest/globals';
import type {
  NotificationChannelInput,
  NotificationHandler,
  NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

export function createNotificationState() {
  return {
    isGranted: false,
    isPromptAccepted: true,
    promptCount: 0,
    canCreateChannel: true,
    lastResponse: null as object | null,
    responseListeners: new Set<(response: object) => void>(),
    channels: new Map<string, NotificationChannelInput>(),
    scheduled: new Map<string | undefined, NotificationRequestInput>(),
  };
}

/** The system's state behind the fake of expo-notifications. */
export const notificationState = createNotificationState();

let foregroundHandler: NotificationHandler | undefined;

/** How the system presents a notification that fires while the app is in the foreground. */
export function getForegroundBehavior() {
  return foregroundHandler?.handleNotification({} as never);
}

/** The user taps the notification `identifier`. */
export function openNotification(identifier: string) {
  notificationState.lastResponse = { notification: { request: { identifier } } };
  for (const listener of notificationState.responseListeners)
    listener(notificationState.lastResponse);
}

export const fakeNotifications = {
  ...jest.requireActual<object>('expo-notifications/build/Notifications.types'),
  ...jest.requireActual<object>('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler(handler: NotificationHandler) {
    foregroundHandler = handler;
  },
  getPermissionsAsync: async () => ({ granted: notificationState.isGranted }),
  async requestPermissionsAsync() {
    // Android 13 shows no prompt until the app has a channel. Expo Go has its own.
    const { channels, canCreateChannel } = notificationState;
    if (Platform.OS === 'ios' || channels.size > 0 || !canCreateChannel) {
      notificationState.promptCount += 1;
      notificationState.isGranted = notificationState.isPromptAccepted;
    }
    return { granted: notificationState.isGranted };
  },
  async setNotificationChannelAsync(id: string, channel: NotificationChannelInput) {
    if (!notificationState.canCreateChannel) throw new Error('No channel manager.');
    notificationState.channels.set(id, channel);
  },
  async scheduleNotificationAsync(request: NotificationRequestInput) {
    notificationState.scheduled.set(request.identifier, request);
  },
  getAllScheduledNotificationsAsync: async () => [...notificationState.scheduled.values()],
  getLastNotificationResponse: () => notificationState.lastResponse,
  clearLastNotificationResponse() {
    notificationState.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    notificationState.responseListeners.add(listener);
    return { remove: () => notificationState.responseListeners.delete(listener) };
  },
  async cancelScheduledNotificationAsync(identifier: string) {
    notificationState.scheduled.delete(identifier);
  },
};
