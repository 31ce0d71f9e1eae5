import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAdapters } from '@/adapters/adapters';
import { findReminderPeriod } from './planReminders';

/** Opens the Routine tab on the period of a reminder that the user taps. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { reminders } = useAdapters();
  useEffect(
    () =>
      reminders.subscribeToOpen((id) => {
        const params = { period: findReminderPeriod(id) };
        navigation.navigate('Tabs', { screen: 'Routine', params }, { pop: true });
      }),
    [navigation, reminders],
  );
}
