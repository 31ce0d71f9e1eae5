import type { Reminders } from '@/adapters/reminders';

/**
 * A browser cannot schedule a notification, so the preview records reminders in localStorage.
 * A `reminder-open` event on `window`, whose `detail` is a reminder's id, stands for a tap on it.
 */
export const browserReminders: Reminders = {
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'notifications' })).state === 'granted',
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  replaceAll: async (reminders) => localStorage.setItem('reminders', JSON.stringify(reminders)),
  subscribeToOpen(listener) {
    const reportOpen = (event: Event) => listener((event as CustomEvent<string>).detail);
    window.addEventListener('reminder-open', reportOpen);
    return () => window.removeEventListener('reminder-open', reportOpen);
  },
};
