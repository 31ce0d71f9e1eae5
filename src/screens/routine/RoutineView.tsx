import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Period, PERIODS, type Routine, type RoutineStep } from '@/api/routine';
import { RoutineUpdateBanner } from '@/components/routine/RoutineUpdateBanner';
import { useRoutineChecklist } from '@/components/routine/useRoutineChecklist';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { headerTints, spacing } from '@/theme';
import { PERIOD_ICONS } from './periodIcons';
import { RoutineHeader } from './RoutineHeader';
import { RoutineTotal } from './RoutineTotal';
import { StepCard } from './StepCard';
import { StepDetailsSheet } from './StepDetailsSheet';
import { StepList } from './StepList';
import { SwapSheet } from './SwapSheet';
import { useSelectedPeriod } from './useSelectedPeriod';
import { useStepMoves } from './useStepMoves';
import { WeekStrip } from './WeekStrip';

interface RoutineViewProps {
  routine: Routine;
  onRefresh: () => Promise<unknown>;
}

export function RoutineView({ routine, onRefresh }: RoutineViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, selectPeriod] = useSelectedPeriod();
  const { date, items, doneCount, dueCount, isComplete } = useRoutineChecklist(routine, period);
  const steps = items.map(({ step }) => step);
  const { moveStep, getMoves } = useStepMoves(steps);

  // The selection outlives `openSheet`, so that a sheet keeps its content while it closes.
  const [selectedCategory, setSelectedCategory] = useState<RoutineStep['category']>();
  const [openSheet, setOpenSheet] = useState<'details' | 'swap'>();
  const selectedStep = steps.find((step) => step.category === selectedCategory);
  const closeSheet = () => setOpenSheet(undefined);
  const showSheet = (sheet: 'details' | 'swap', step: RoutineStep) => {
    setSelectedCategory(step.category);
    setOpenSheet(sheet);
  };

  const header = (
    <Column gap="md" style={styles.header}>
      <OfflineBanner />
      <RoutineUpdateBanner routine={routine} />
      <SegmentedControl<Period>
        options={PERIODS.map((value) => ({
          value,
          label: t(`terms.period.${value}`),
          icon: PERIOD_ICONS[value],
        }))}
        value={period}
        onChange={selectPeriod}
      />
      <WeekStrip period={period} today={{ date, doneCount, dueCount }} />
    </Column>
  );
  const footer = (
    <Column gap="md">
      {isComplete && (
        <Notice
          tone="success"
          icon={CheckCircleIcon}
          title={t('routine.finished.title')}
          message={t(`routine.finished.message.${period}`)}
        />
      )}
      <RoutineTotal routine={routine} />
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      tint={headerTints[period]}
      header={
        <RoutineHeader stepCount={dueCount} finishedPeriod={isComplete ? period : undefined} />
      }
    >
      <StepList
        items={items}
        header={header}
        footer={footer}
        onMove={moveStep}
        onRefresh={onRefresh}
        renderItem={(item, index) => (
          <StepCard
            item={item}
            moves={getMoves(index)}
            onOpenDetails={() => showSheet('details', item.step)}
            onSwap={() => showSheet('swap', item.step)}
          />
        )}
      />
      {selectedStep && (
        <>
          <StepDetailsSheet
            step={selectedStep}
            stepCount={steps.length}
            moves={getMoves(steps.indexOf(selectedStep))}
            isOpen={openSheet === 'details'}
            onClose={closeSheet}
            onOpenProduct={(productId) => {
              closeSheet();
              navigation.navigate('ProductDetail', { productId });
            }}
          />
          <SwapSheet step={selectedStep} isOpen={openSheet === 'swap'} onClose={closeSheet} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.lg } });
