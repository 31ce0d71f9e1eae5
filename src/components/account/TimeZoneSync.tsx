import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useAccount, useSaveTimeZone } from '@/api/account';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Stores the device's time zone in the account, so that the server dates steps as the app does. */
export function TimeZoneSync() {
  const [{ timeZone: deviceTimeZone }] = useCalendars();
  const accountTimeZone = useAccount().data?.timeZone;
  const isOnline = useIsOnline();
  const { mutate: saveTimeZone } = useSaveTimeZone();

  useEffect(() => {
    if (!isOnline || !deviceTimeZone || !accountTimeZone) return;
    if (deviceTimeZone !== accountTimeZone) saveTimeZone(deviceTimeZone);
  }, [isOnline, deviceTimeZone, accountTimeZone, saveTimeZone]);
  return null;
}
