import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';
import type { Routine } from '@/api/routine';
import { useDueSteps } from '@/api/stepLogs';
import { StepRow } from './StepRow';
import { useRoutineChecklist } from './useRoutineChecklist';
import { SectionHeader } from '@/components/ui/Headers';
import { ListCard } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** The steps that are due in the current period. */
export function TodayChecklist({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const { period, date, items, doneCount, dueCount, isComplete } = useRoutineChecklist(routine);
  const morning = useRoutineChecklist(routine, 'am');
  // Keeps the Routine tab's week in the offline cache even if the user has opened only Home.
  useDueSteps();
  const isDayComplete = period === 'pm' && morning.date === date && morning.isComplete;

  return (
    <Column gap="md">
      <SectionHeader title={t(`home.checklist.title.${period}`)}>
        <Text variant="smallStrong" color={isComplete ? 'success' : 'textSecondary'}>
          {t('home.checklist.count', { doneCount, dueCount })}
        </Text>
      </SectionHeader>
      <ListCard>
        {items
          .filter(({ isRestDay }) => !isRestDay)
          .map((item) => (
            <StepRow key={item.step.category} item={item} date={date} />
          ))}
      </ListCard>
      {isComplete && (
        <Notice
          tone="success"
          icon={CheckCircleIcon}
          title={t(isDayComplete ? 'home.checklist.dayComplete' : 'routine.finished.title')}
          message={t(`routine.finished.message.${period}`)}
        />
      )}
    </Column>
  );
}
