import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/adapters';
import type { Reminder } from '@/adapters/reminders';
import { useRoutine } from '@/api/routine';
import { useDoneStepLogs } from '@/api/stepLogs';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useReminderSettings } from '@/store/reminderSettings';
import { showToast } from '@/store/toast';
import { planReminders } from './planReminders';

function useScheduledReminders(plannedReminders: Reminder[]): void {
  const { t } = useTranslation();
  const { reminders } = useAdapters();
  const replaceReminders = useEffectEvent(() => {
    reminders.replaceAll(plannedReminders).catch(() => showToast(t('routine.reminders.failed')));
  });
  const planText = JSON.stringify(plannedReminders);
  useEffect(() => replaceReminders(), [planText]);
}

function EnabledReminders() {
  const { t } = useTranslation();
  const input = {
    settings: useReminderSettings(),
    routine: useRoutine().data,
    doneLogs: useDoneStepLogs(),
    now: useCurrentMinute(),
  };
  useScheduledReminders(planReminders(t, input));
  return null;
}

function DisabledReminders() {
  useScheduledReminders([]);
  return null;
}

/** Keeps the phone's reminders in step with the settings, the routine and today's step logs. */
export function ReminderSync() {
  const { am, pm } = useReminderSettings();
  // Without a reminder there may be no session, so nothing may be requested.
  return am.isEnabled || pm.isEnabled ? <EnabledReminders /> : <DisabledReminders />;
}
