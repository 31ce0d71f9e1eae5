import type { Reminders } from '@/adapters/reminders';

export const deviceReminders: Reminders = {};
