import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FinishedMark } from '@/components/routine/FinishedMark';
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
      <View style={styles.picture}>
        <Illustration subject={period === 'am' ? 'morning' : 'night'} />
        <View style={styles.mark}>
          <FinishedMark isFinished={isComplete} width={120} isAnimatedOnMount />
        </View>
      </View>
      <Heading color={textColor} isCentered>
        {t(isComplete ? `routine.headline.${period}.done` : 'routine.guided.partialTitle')}
      </Heading>
      <Text variant="lead" color={textColor} isCentered>
        {message}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
  // The mark is centred on the illustration's sill.
  mark: { marginTop: -37 },
});
