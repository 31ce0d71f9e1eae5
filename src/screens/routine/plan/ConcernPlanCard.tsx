import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Routine } from '@/api/routine';
import type { ConcernCoverage } from '@/api/routineSuggestions';
import { CoverageNote, getCoveringSteps } from '@/components/routine/CoverageNote';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getFirstSignsDate } from '@/domain/plan';
import { getRoutineDate } from '@/domain/schedule';
import { formatDate } from '@/formatting/dates';
import { spacing } from '@/theme';
import { CONCERN_ICONS } from '../concernIcons';

/** One concern: what to expect and by when, and what the routine does about it. */
export function ConcernPlanCard({
  routine,
  coverage,
}: {
  routine: Routine;
  coverage: ConcernCoverage;
}) {
  const { t } = useTranslation();
  const { concern, isGoal } = coverage;
  const steps = getCoveringSteps(routine, coverage);
  const firstSignsDate = getFirstSignsDate(concern, steps, routine.plan);
  const firstSigns =
    firstSignsDate > getRoutineDate(new Date())
      ? t('routine.plan.firstSigns', { date: formatDate(firstSignsDate, 'day') })
      : t('routine.plan.firstSignsNow');

  return (
    <Card style={styles.card}>
      <Row gap="md" isWrapping>
        <IconTile icon={CONCERN_ICONS[concern]} size={40} />
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {t(`terms.concern.${concern}`)}
        </Text>
        {isGoal && <Badge tone="accent" label={t('routine.plan.goal')} />}
      </Row>
      {steps.length > 0 && (
        <>
          <Text variant="small">{t(`routine.plan.expect.${concern}`)}</Text>
          <Row>
            <Badge icon={HourglassMediumIcon} label={firstSigns} />
          </Row>
        </>
      )}
      <CoverageNote routine={routine} coverage={coverage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  title: { flexGrow: 1, flexBasis: 120 },
});
