import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';
import { PERIOD_ICONS } from '@/components/routine/periodIcons';
import type { Checklist } from '@/components/routine/useRoutineChecklist';
import { Heading, Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { periodColors } from '@/theme';
import { PERIOD_STYLES } from '../PeriodArt';

export function GuidedEnd({ checklist }: { checklist: Checklist }) {
  const { t } = useTranslation();
  const { period, doneCount, dueCount, isComplete } = checklist;
  const { textColor } = PERIOD_STYLES[period];
  const { fill } = periodColors[period];
  const EndIcon = isComplete ? CheckCircleIcon : PERIOD_ICONS[period];
  const message = isComplete
    ? t(`routine.finished.message.${period}`)
    : t('routine.guided.partialMessage', { doneCount, dueCount });
  useAnnouncement(message);
  return (
    <>
      <EndIcon size={112} weight="duotone" color={fill} duotoneColor={fill} />
      <Heading color={textColor} isCentered>
        {t(isComplete ? `routine.headline.${period}.done` : 'routine.guided.partialTitle')}
      </Heading>
      <Text variant="lead" color={textColor} isCentered>
        {message}
      </Text>
    </>
  );
}
