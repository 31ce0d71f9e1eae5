// The library's current API needs calendar access to open the editor, and Expo Go lacks it.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from '@/adapters/calendar';

/** From this version on, and on Android, the editor runs outside the app and needs no permission. */
const FIRST_IOS_WITHOUT_PERMISSION = 17;

export const deviceCalendar: Calendar = {
  async openEventEditor({ title, startsAt, endsAt, location, notes }) {
    if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_WITHOUT_PERMISSION) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync({
      title,
      // Android parses only the format of `toISOString`, which the library applies to a `Date`.
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      location,
      notes,
    });
  },
};
