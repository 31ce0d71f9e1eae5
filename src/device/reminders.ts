import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Reminder, Reminders } from '@/adapters/reminders';

const CHANNEL_ID = 'routine-reminders';

/** iOS turns a date into a whole number of seconds from now, and throws unless it is positive. */
const MIN_LEAD_MS = 2000;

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
  try {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('routine.reminders.title'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  } catch {
    // Expo Go cannot create one. The library then posts to its own fallback channel.
  }
}

function toTrigger({ firstTime, isWeekly }: Reminder): Notifications.NotificationTriggerInput {
  const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if (!isWeekly) return { type: DATE, channelId: CHANNEL_ID, date: firstTime };
  return {
    type: WEEKLY,
    channelId: CHANNEL_ID,
    // The library counts from 1 for Sunday.
    weekday: firstTime.getDay() + 1,
    hour: firstTime.getHours(),
    minute: firstTime.getMinutes(),
  };
}

/** Cancels first, so that the old and the new reminders together never pass the limit of iOS. */
async function replaceScheduled(reminders: Reminder[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    const isKept = reminders.some(({ id }) => id === identifier);
    if (!isKept) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (reminders.length > 0) await createAndroidChannel();
  for (const reminder of reminders) {
    const { id, title, body, firstTime, isWeekly } = reminder;
    if (!isWeekly && firstTime.getTime() < Date.now() + MIN_LEAD_MS) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: toTrigger(reminder),
    });
  }
}

let lastReplacement: Promise<unknown> = Promise.resolve();

export const deviceReminders: Reminders = {
  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await createAndroidChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  replaceAll(reminders) {
    // Two interleaved replacements would leave reminders of both.
    const replacement = lastReplacement.then(() => replaceScheduled(reminders));
    lastReplacement = replacement.catch(() => undefined);
    return replacement;
  },

  subscribeToOpen(listener) {
    const reportResponse = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      // Otherwise the next subscriber, as after a new sign-in, would receive it again.
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    reportResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },
};
