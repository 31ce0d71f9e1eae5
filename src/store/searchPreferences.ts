import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { subscribeToSessionEnd } from './session';

interface SearchPreferences {
  /** Replaces the device position. */
  city: string | undefined;
  healthPlan: string | undefined;
}

const NO_PREFERENCES: SearchPreferences = { city: undefined, healthPlan: undefined };

/** What the user chose in the search for professionals. It lasts until the session ends. */
export const useSearchPreferences = create(
  persist(() => NO_PREFERENCES, {
    name: 'search-preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateSearchPreferences(changes: Partial<SearchPreferences>): void {
  useSearchPreferences.setState(changes);
}

subscribeToSessionEnd(() => updateSearchPreferences(NO_PREFERENCES));
