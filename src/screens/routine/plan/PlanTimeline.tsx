import type { TFunction } from 'i18next';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Routine } from '@/api/routine';
import {
  describePeriods,
  formatWeekdays,
  getProductId,
  getProductName,
} from '@/components/routine/describeStep';
import { Card } from '@/components/ui/Card';
import { LineBox } from '@/components/ui/LineBox';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getPlanEndDate } from '@/domain/plan';
import { getAllSteps, isDailyStep } from '@/domain/schedule';
import { formatDate } from '@/formatting/dates';
import { colors, radii, spacing } from '@/theme';

interface PlanEvent {
  date: string;
  title: string;
  description?: string;
  isDone: boolean;
}

/** The actives that start after the plan's first day, each once. */
function listProductEvents(t: TFunction, routine: Routine, today: string): PlanEvent[] {
  const steps = getAllSteps(routine);
  return steps.flatMap((step) => {
    const { startDate, active, weekdays } = step;
    const productSteps = steps.filter((other) => getProductId(other) === getProductId(step));
    if (!active || !startDate || startDate <= routine.plan.startDate || productSteps[0] !== step)
      return [];
    const frequency = isDailyStep(step)
      ? describePeriods(
          t,
          productSteps.map(({ period }) => period),
        )
      : t('routine.step.onNights', { days: formatWeekdays(t, weekdays) });
    const isDone = startDate <= today;
    const description = isDone
      ? t('routine.plan.timeline.started')
      : t('routine.plan.timeline.upcoming', { frequency });
    return { date: startDate, title: getProductName(t, step), description, isDone };
  });
}

function listEvents(t: TFunction, routine: Routine, today: string): PlanEvent[] {
  const { plan } = routine;
  const endDate = getPlanEndDate(plan);
  const analysisEvents = [...new Set([plan.nextAnalysisDate, endDate])].map((date) => ({
    date,
    title: t(
      date === endDate ? 'routine.plan.timeline.finalAnalysis' : 'routine.plan.timeline.analysis',
    ),
    description: t('routine.plan.timeline.analysisHint'),
    isDone: false,
  }));
  const startEvent = {
    date: plan.startDate,
    title: t('routine.plan.timeline.start'),
    isDone: true,
  };
  return [startEvent, ...analysisEvents, ...listProductEvents(t, routine, today)].sort(
    (left, right) => left.date.localeCompare(right.date),
  );
}

export function PlanTimeline({ routine, today }: { routine: Routine; today: string }) {
  const { t } = useTranslation();
  const events = listEvents(t, routine, today);
  return (
    <Card>
      {events.map(({ date, title, description, isDone }, index) => {
        const isLast = index === events.length - 1;
        return (
          <Row key={`${date} ${title}`} accessible gap="md" style={styles.event}>
            <View style={styles.rail}>
              <LineBox variant="captionStrong">
                <View style={[styles.dot, isDone && styles.doneDot]}>
                  {isDone && <CheckIcon size={11} weight="bold" color={colors.onDark} />}
                </View>
              </LineBox>
              {!isLast && <View style={styles.line} />}
            </View>
            <Column isFlexible style={!isLast && styles.spacedTexts}>
              <Text variant="captionStrong" color={isDone ? 'textSecondary' : 'accent'}>
                {formatDate(date, 'day')}
              </Text>
              <Text variant="smallStrong">{title}</Text>
              {description && (
                <Text variant="caption" color="textSecondary">
                  {description}
                </Text>
              )}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  event: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  doneDot: { backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.accentSoft },
  spacedTexts: { paddingBottom: spacing.lg },
});
