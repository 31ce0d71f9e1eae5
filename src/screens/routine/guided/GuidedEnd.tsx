import { useTranslation } from 'react-i18next';
import type { Checklist } from '@/components/routine/useRoutineChecklist';
import { Illustration } from '@/components/ui/Illustration';
import { Heading, Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { PERIOD_STYLES } from '../PeriodArt';

export function GuidedEnd({ checklist }: { checklist: Checklist }) {
  const { t } = useTranslation();
  const { period, doneCount, dueCount, isComplete } = checklist;
  const { textColor } = PERIOD_STYLES[period];
  const message = isComplete
    ? t(`routine.finished.message.${period}`)
    : t('routine.guided.partialMessage', { doneCount, dueCount });
  useAnnouncement(message);
  return (
    <>
      <Illustration subject={period === 'am' ? 'morning' : 'night'} />
      <Heading color={textColor} isCentered>
        {t(isComplete ? `routine.headline.${period}.done` : 'routine.guided.partialTitle')}
      </Heading>
      <Text variant="lead" color={textColor} isCentered>
        {message}
      </Text>
    </>
  );
}
