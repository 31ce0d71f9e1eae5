import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Period, PERIODS, type Routine, type RoutineStep } from '@/api/routine';
import { PERIOD_ICONS } from '@/components/routine/periodIcons';
import { RoutineUpdateBanner } from '@/components/routine/RoutineUpdateBanner';
import { useRoutineChecklist } from '@/components/routine/useRoutineChecklist';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { getPeriodSteps, isUpcoming } from '@/domain/schedule';
import { headerTints, spacing } from '@/theme';
import { PausedNotices, RemovedSteps, UpcomingSteps } from './InactiveSteps';
import { PeriodSummary } from './PeriodSummary';
import { RoutineHeader } from './RoutineHeader';
import { RoutineLinks } from './RoutineLinks';
import { StepDetailsSheet } from './StepDetailsSheet';
import { StepList } from './StepList';
import { useStepMoves } from './useStepMoves';
import { WeekStrip } from './WeekStrip';

interface RoutineViewProps {
  routine: Routine;
  /** The routine predates a profile change, and could not be refreshed. */
  isOutdated: boolean;
  period: Period;
  onSelectPeriod: (period: Period) => void;
  onRefresh: () => Promise<unknown>;
}

export function RoutineView({
  routine,
  isOutdated,
  period,
  onSelectPeriod,
  onRefresh,
}: RoutineViewProps) {
  const { t } = useTranslation();
  const checklist = useRoutineChecklist(routine, period);
  const { date, doneCount, dueCount } = checklist;
  const steps = getPeriodSteps(routine, period, date);
  const upcomingSteps = routine.upcomingSteps.filter(
    (step) => step.period === period && isUpcoming(step, date),
  );
  const stepMoves = useStepMoves(steps);

  // The selection outlives `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [selectedStep, setSelectedStep] = useState<RoutineStep>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedIndex = steps.findIndex((step) => step.category === selectedStep?.category);
  const openDetails = (step: RoutineStep) => {
    setSelectedStep(step);
    setIsSheetOpen(true);
  };

  const header = (
    <Column gap="md">
      <OfflineBanner />
      {isOutdated && <Notice tone="warning" message={t('routine.outdated')} />}
      <RoutineUpdateBanner routine={routine} />
      <SegmentedControl<Period>
        options={PERIODS.map((value) => ({
          value,
          label: t(`terms.period.${value}`),
          icon: PERIOD_ICONS[value],
        }))}
        value={period}
        onChange={onSelectPeriod}
      />
      <PeriodSummary checklist={checklist} />
    </Column>
  );
  const footer = (
    <Column gap="lg" style={styles.footer}>
      <PausedNotices routine={routine} period={period} />
      <WeekStrip period={period} today={{ date, doneCount, dueCount }} />
      <UpcomingSteps steps={upcomingSteps} onOpenDetails={openDetails} />
      <RemovedSteps steps={routine.removedSteps.filter((step) => step.period === period)} />
      <RoutineLinks routine={routine} />
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      tint={headerTints[period]}
      header={<RoutineHeader routine={routine} />}
    >
      <StepList
        checklist={checklist}
        stepMoves={stepMoves}
        header={header}
        footer={footer}
        onOpenDetails={openDetails}
        onRefresh={onRefresh}
      />
      {selectedStep && (
        <StepDetailsSheet
          step={selectedStep}
          position={
            selectedIndex === -1
              ? undefined
              : {
                  order: selectedIndex + 1,
                  stepCount: steps.length,
                  moves: stepMoves.getMoves(selectedIndex),
                }
          }
          hasReasons={!isOutdated}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.lg } });
