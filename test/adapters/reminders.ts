import type { DailyReminder, Reminders } from '@/adapters/reminders';

export function createFakeReminders({ isPromptAccepted = true } = {}) {
  const fake = {
    isGranted: false,
    promptCount: 0,
    scheduled: new Map<string, DailyReminder>(),
    hasPermission: async (): Promise<boolean> => fake.isGranted,
    async requestPermission() {
      fake.promptCount += 1;
      fake.isGranted = isPromptAccepted;
      return isPromptAccepted;
    },
    async schedule(reminder: DailyReminder) {
      fake.scheduled.set(reminder.id, reminder);
    },
    async cancel(id: string) {
      fake.scheduled.delete(id);
    },
  };
  return fake satisfies Reminders;
}
