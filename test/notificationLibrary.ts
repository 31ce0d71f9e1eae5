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

export const fakeNotifications = {
  ...jest.requireActual<object>('expo-notifications/build/Notifications.types'),
  ...jest.requireActual<object>('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler(handler: NotificationHandler) {
    foregroundHandler = handler;
  },
  getPermissionsAsync: async () => ({ granted: notificationState.isGranted }),
  async requestPermissionsAsync() {
    // Android 13 shows no prompt until the app has a channel.
    if (Platform.OS === 'ios' || notificationState.channels.size > 0) {
      notificationState.promptCount += 1;
      notificationState.isGranted = notificationState.isPromptAccepted;
    }
    return { granted: notificationState.isGranted };
  },
  async setNotificationChannelAsync(id: string, channel: NotificationChannelInput) {
    notificationState.channels.set(id, channel);
  },
  async scheduleNotificationAsync(request: NotificationRequestInput) {
    notificationState.scheduled.set(request.identifier, request);
  },
  async cancelScheduledNotificationAsync(identifier: string) {
    notificationState.scheduled.delete(identifier);
  },
};
