import type { Reminders } from '@/adapters/reminders';

/** A browser cannot schedule a notification, so the preview records reminders in localStorage. */
export const browserReminders: Reminders = {
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'notifications' })).state === 'granted',
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  schedule: async (reminder) =>
    localStorage.setItem(`reminder:${reminder.id}`, JSON.stringify(reminder)),
  cancel: async (id) => localStorage.removeItem(`reminder:${id}`),
};
