import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { useTranslation } from 'react-i18next';
import type { Routine, RoutineStep } from '@/api/routine';
import { Notice } from '@/components/ui/Notice';
import { getAllSteps, getRoutineDate, isUpcoming } from '@/domain/schedule';
import { formatDate } from '@/formatting/dates';
import { describePeriods, getProductId } from './describeStep';

export function getProductSteps(
  routine: Routine | null | undefined,
  productId: string,
): RoutineStep[] {
  return routine ? getAllSteps(routine).filter((step) => getProductId(step) === productId) : [];
}

/** Says when the routine uses the product of `steps`. */
export function InRoutineNotice({ steps }: { steps: RoutineStep[] }) {
  const { t } = useTranslation();
  const startDate = steps.find((step) => isUpcoming(step, getRoutineDate(new Date())))?.startDate;
  const periods = describePeriods(
    t,
    steps.map(({ period }) => period),
  ).toLowerCase();
  const message = startDate
    ? t('routine.placement.inRoutineFrom', { date: formatDate(startDate, 'day') })
    : t('routine.placement.inRoutine', { periods });
  return <Notice icon={ListChecksIcon} message={message} />;
}
