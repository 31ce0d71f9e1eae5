import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { accountKeys } from '@/api/account';
import { appointmentKeys } from '@/api/appointments';
import { productKeys } from '@/api/products';
import { routineKeys } from '@/api/routine';
import { type Supervision, syncUsage, useIsMinor, useSupervision } from '@/api/supervision';
import { toEpochMinute } from '@/domain/timeLimit';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { subscribeToSessionEnd, useSessionStore } from '@/store/session';
import { showToast } from '@/store/toast';
import { clearUsageQueue, enqueueMinute, useQueuedMinutes } from '@/store/usageQueue';
import { useRemainingMinutes } from './useRemainingMinutes';

const WARNING_MINUTES = [5, 1];

/** Past the limit no minute is reported, so nothing else would bring a raised limit. */
const LIMIT_POLL_INTERVAL_MS = 30_000;

/** What the guardian's changes and decisions affect. */
const DEPENDENT_RESOURCES = [accountKeys, appointmentKeys, productKeys, routineKeys];

function useMinuteCounter(isCounting: boolean): void {
  const queryClient = useQueryClient();
  const userId = useSessionStore((state) => state.session?.userId);
  const minute = toEpochMinute(useCurrentMinute());
  const queuedMinutes = useQueuedMinutes();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isCounting && isForeground) enqueueMinute(minute);
  }, [isCounting, isForeground, minute]);
  useEffect(() => {
    if (userId && isOnline && queuedMinutes.length > 0) void syncUsage(userId, queryClient);
  }, [userId, isOnline, queuedMinutes, queryClient]);
}

function useRefreshOnChange(supervision: Supervision | undefined): void {
  const queryClient = useQueryClient();
  const version = supervision && JSON.stringify([supervision.controls, supervision.events[0]?.id]);
  const previousVersionRef = useRef(version);

  useEffect(() => {
    const previousVersion = previousVersionRef.current;
    previousVersionRef.current = version;
    if (previousVersion === undefined || previousVersion === version) return;
    for (const { all } of DEPENDENT_RESOURCES)
      void queryClient.invalidateQueries({ queryKey: all });
  }, [version, queryClient]);
}

function MinorSync() {
  const { t } = useTranslation();
  const remainingMinutes = useRemainingMinutes();
  const hasTimeLeft = remainingMinutes !== 0;
  const { data } = useSupervision({
    refetchInterval: hasTimeLeft ? undefined : LIMIT_POLL_INTERVAL_MS,
  });
  useMinuteCounter(data?.linkStatus === 'linked' && hasTimeLeft);
  useRefreshOnChange(data);

  const showWarning = useEffectEvent((count: number) =>
    showToast(t('family.timeLimit.warning', { count })),
  );
  useEffect(() => {
    if (remainingMinutes && WARNING_MINUTES.includes(remainingMinutes))
      showWarning(remainingMinutes);
  }, [remainingMinutes]);
  return null;
}

/** Counts a minor's time and follows the controls. Mounted once, inside the account's query provider. */
export function SupervisionSync() {
  useEffect(
    () =>
      subscribeToSessionEnd((userId, reason) => {
        if (reason === 'account_deleted') clearUsageQueue(userId);
      }),
    [],
  );
  return useIsMinor() ? <MinorSync /> : null;
}
