import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSessionStore } from './session';

export interface ReminderSetting {
  isEnabled: boolean;
  hour: number;
  minute: number;
}

type ReminderSettings = Record<'am' | 'pm', ReminderSetting>;

const DEFAULT_SETTINGS: ReminderSettings = {
  am: { isEnabled: false, hour: 7, minute: 30 },
  pm: { isEnabled: false, hour: 21, minute: 30 },
};

const useSettingsStore = create(
  persist(() => ({ settingsByUserId: {} as Record<string, ReminderSettings> }), {
    name: 'reminder-settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The settings of the signed-in account. Without a session, both reminders are off. */
export function useReminderSettings(): ReminderSettings {
  const userId = useSessionStore((state) => state.session?.userId);
  const settings = useSettingsStore((state) => userId && state.settingsByUserId[userId]);
  return settings || DEFAULT_SETTINGS;
}

export function updateReminderSetting(
  period: keyof ReminderSettings,
  changes: Partial<ReminderSetting>,
): void {
  const userId = useSessionStore.getState().session?.userId;
  if (!userId) return;
  useSettingsStore.setState(({ settingsByUserId }) => {
    const settings = settingsByUserId[userId] ?? DEFAULT_SETTINGS;
    const updatedSettings = { ...settings, [period]: { ...settings[period], ...changes } };
    return { settingsByUserId: { ...settingsByUserId, [userId]: updatedSettings } };
  });
}

export function removeReminderSettings(userId: string): void {
  useSettingsStore.setState(({ settingsByUserId: { [userId]: _removed, ...otherSettings } }) => ({
    settingsByUserId: otherSettings,
  }));
}
