import { useSupervision } from '@/api/supervision';
import { getRemainingMinutes } from '@/domain/timeLimit';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useQueuedMinutes } from '@/store/usageQueue';

/** The minor's minutes left today, also offline; `undefined` without a limit. */
export function useRemainingMinutes(): number | undefined {
  const supervision = useSupervision().data;
  const queuedMinutes = useQueuedMinutes();
  const now = useCurrentMinute();
  if (!supervision?.controls.dailyLimitMinutes) return undefined;
  const epochMinutes = [...supervision.epochMinutesToday, ...queuedMinutes];
  return getRemainingMinutes(supervision.controls.dailyLimitMinutes, epochMinutes, now);
}
