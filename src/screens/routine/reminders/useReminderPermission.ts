import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useAdapters } from '@/adapters/adapters';

const PERMISSION_QUERY_KEY = ['reminderPermission'];

/** The permission is read again when the app returns to the foreground, as from Settings. */
export function useReminderPermission() {
  const { reminders } = useAdapters();
  const queryClient = useQueryClient();
  const [wasRequested, setWasRequested] = useState(false);
  const { data: isGranted } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => reminders.hasPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<boolean> {
    const isAccepted = await reminders.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, isAccepted);
    setWasRequested(true);
    return isAccepted;
  }

  return { isGranted, wasRequested, requestPermission };
}
