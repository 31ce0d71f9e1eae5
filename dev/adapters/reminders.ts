import type { Reminders } from '@/adapters/reminders';

export const browserReminders: Reminders = {};
