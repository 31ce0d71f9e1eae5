import { useState } from 'react';
import type { Period } from '@/api/routine';
import { getCurrentPeriod, getStepDate } from '@/domain/schedule';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';

/** The current period, or the one that the user selected until the next period starts. */
export function useSelectedPeriod(): [Period, (period: Period) => void] {
  const now = useCurrentMinute();
  const currentPeriod = getCurrentPeriod(now);
  const periodKey = `${getStepDate(currentPeriod, now)} ${currentPeriod}`;
  const [selection, setSelection] = useState<{ period: Period; periodKey: string }>();

  const period = selection?.periodKey === periodKey ? selection.period : currentPeriod;
  return [period, (selectedPeriod) => setSelection({ period: selectedPeriod, periodKey })];
}
