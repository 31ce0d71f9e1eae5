import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FinishedMark } from '@/components/routine/FinishedMark';
import type { Checklist } from '@/components/routine/useRoutineChecklist';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { findFeaturedActive } from '@/domain/schedule';
import { radii, spacing } from '@/theme';
import { PERIOD_STYLES, PeriodBackground, StepSegments } from '../PeriodArt';

const MINUTES_PER_STEP = 0.75;
const MARK_WIDTH = 76;

function getHeadline(t: TFunction, { period, date, items, isComplete }: Checklist): string {
  if (isComplete) return t(`routine.headline.${period}.done`);
  const featured = findFeaturedActive(
    items.map(({ step }) => step),
    date,
  );
  if (!featured) return t(`routine.headline.${period}.basic`);
  if (featured.isResting) return t('routine.headline.rest');
  return t(`routine.headline.${period}.active`, {
    active: t(`products.active.${featured.active}.name`),
  });
}

function getCaption(t: TFunction, { period, doneCount, dueCount, isComplete }: Checklist): string {
  if (isComplete) return t(`routine.finished.message.${period}`);
  if (doneCount > 0) return t('routine.progress', { doneCount, dueCount });
  return t('routine.summary', {
    count: dueCount,
    minutes: Math.round(dueCount * MINUTES_PER_STEP),
  });
}

/** The top of the checklist: what sets today apart, the progress, and the guided mode's button. */
export function PeriodSummary({ checklist }: { checklist: Checklist }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { period, doneCount, isComplete } = checklist;
  const { textColor, secondaryColor, buttonVariant } = PERIOD_STYLES[period];
  const dueItems = checklist.items.filter(({ isRestDay }) => !isRestDay);

  return (
    <View style={styles.summary}>
      <PeriodBackground period={period} />
      <View style={styles.mark}>
        <FinishedMark key={period} isFinished={isComplete} width={MARK_WIDTH} />
      </View>
      <Row gap="sm" isWrapping>
        <Column style={styles.texts}>
          <Heading
            variant="section"
            color={textColor}
            style={isComplete && styles.finishedHeadline}
          >
            {getHeadline(t, checklist)}
          </Heading>
          <Text variant="caption" color={secondaryColor}>
            {getCaption(t, checklist)}
          </Text>
        </Column>
        {!isComplete && (
          <Button
            variant={buttonVariant}
            isCompact
            icon={PlayIcon}
            label={t(doneCount > 0 ? 'routine.guided.resume' : 'routine.guided.start')}
            accessibilityLabel={t(
              `routine.guided.${doneCount > 0 ? 'continue' : 'open'}.${period}`,
            )}
            onPress={() => navigation.navigate('GuidedRoutine', { period })}
          />
        )}
      </Row>
      <StepSegments period={period} items={dueItems} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    gap: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  mark: { position: 'absolute', top: spacing.xs, right: spacing.md },
  finishedHeadline: { marginRight: MARK_WIDTH },
  texts: { flexGrow: 1, flexBasis: 150, minHeight: 45, justifyContent: 'center' },
});
