import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import { PERIODS } from '@/api/routine';
import { syncStepLogs } from '@/api/stepLogSync';
import { useIsOnline } from '@/hooks/useIsOnline';
import { removeReminderSettings, useReminderSettings } from '@/store/reminderSettings';
import { subscribeToSessionEnd, useSessionStore } from '@/store/session';
import { clearStepLogQueue, useQueuedStepLogs } from '@/store/stepLogQueue';
import { showToast } from '@/store/toast';

const SYNC_RETRY_INTERVAL_MS = 30_000;

function useStepLogSync(): void {
  const queryClient = useQueryClient();
  const userId = useSessionStore((state) => state.session?.userId);
  const queue = useQueuedStepLogs();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!userId || !isOnline || queue.length === 0) return;
    const startSync = () => void syncStepLogs(userId, queryClient);
    startSync();
    const timer = setInterval(startSync, SYNC_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [userId, isOnline, queue, queryClient]);
}

/** Keeps the phone's scheduled reminders equal to the account's settings, in the app's language. */
function useReminderSync(): void {
  const { t } = useTranslation();
  const { reminders } = useAdapters();
  const settings = useReminderSettings();

  useEffect(() => {
    const updates = PERIODS.map((period) => {
      const id = `routine-${period}`;
      const { isEnabled, hour, minute } = settings[period];
      if (!isEnabled) return reminders.cancel(id);
      const title = t(`routine.reminders.notificationTitle.${period}`);
      const body = t(`routine.reminders.notificationBody.${period}`);
      return reminders.schedule({ id, hour, minute, title, body });
    });
    Promise.all(updates).catch(() => showToast(t('routine.reminders.failed')));
  }, [settings, reminders, t]);
}

function removeAccountData(userId: string): void {
  clearStepLogQueue(userId);
  removeReminderSettings(userId);
}

/** Runs the routine's background work. Mounted once, inside the account's query provider. */
export function RoutineSync() {
  useStepLogSync();
  useReminderSync();
  useEffect(
    () =>
      subscribeToSessionEnd((userId, reason) => {
        if (reason === 'account_deleted') removeAccountData(userId);
      }),
    [],
  );
  return null;
}
