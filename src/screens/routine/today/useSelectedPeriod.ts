import { useState } from 'react';
import type { Period } from '@/api/routine';
import { getCurrentPeriod, getStepDate } from '@/domain/schedule';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';

/**
 * The current period, or the one that the user selected until the next period starts. Each new
 * `request` object, such as the route parameters of an opened reminder, counts as a selection.
 */
export function useSelectedPeriod(
  request: { period?: Period } | undefined,
): [Period, (period: Period) => void] {
  const now = useCurrentMinute();
  const currentPeriod = getCurrentPeriod(now);
  const periodKey = `${getStepDate(currentPeriod, now)} ${currentPeriod}`;
  const [selection, setSelection] = useState({ request, period: request?.period, periodKey });
  if (selection.request !== request) setSelection({ request, period: request?.period, periodKey });

  const period = (selection.periodKey === periodKey && selection.period) || currentPeriod;
  return [period, (selectedPeriod) => setSelection({ request, period: selectedPeriod, periodKey })];
}
