import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Reminders } from '@/adapters/reminders';

const CHANNEL_ID = 'routine-reminders';

// Without a handler, a reminder that fires while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('routine.reminders.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const deviceReminders: Reminders = {
  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await createAndroidChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async schedule({ id, hour, minute, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour,
        minute,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
};
