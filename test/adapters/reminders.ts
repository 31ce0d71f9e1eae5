import type { Reminder, Reminders } from '@/adapters/reminders';

export function createFakeReminders({ isPromptAccepted = true } = {}) {
  const fake = {
    isGranted: false,
    promptCount: 0,
    scheduled: [] as Reminder[],
    hasPermission: async (): Promise<boolean> => fake.isGranted,
    async requestPermission() {
      fake.promptCount += 1;
      fake.isGranted = isPromptAccepted;
      return isPromptAccepted;
    },
    async replaceAll(reminders: Reminder[]) {
      fake.scheduled = reminders;
    },
    subscribeToOpen: () => () => undefined,
  };
  return fake satisfies Reminders;
}
