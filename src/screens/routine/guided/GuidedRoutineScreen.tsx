import { useKeepAwake } from 'expo-keep-awake';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Period, type Routine, useRoutine } from '@/api/routine';
import { useRoutineChecklist } from '@/components/routine/useRoutineChecklist';
import { Button } from '@/components/ui/Button';
import { CloseButton } from '@/components/ui/CloseButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ShiftGuard } from '@/components/ui/ShiftGuard';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { RootScreenProps } from '@/navigation/types';
import { PERIOD_STYLES, StepSegments } from '../PeriodArt';
import { RoutineQueryView } from '../RoutineQueryView';
import { GuidedEnd } from './GuidedEnd';
import { GuidedLayout } from './GuidedLayout';
import { GuidedStep } from './GuidedStep';

interface GuidedRoutineProps {
  routine: Routine;
  period: Period;
  onFinish: () => void;
}

function GuidedRoutine({ routine, period, onFinish }: GuidedRoutineProps) {
  const { t } = useTranslation();
  const checklist = useRoutineChecklist(routine, period);
  const items = checklist.items.filter(({ isRestDay }) => !isRestDay);
  const findOpenIndex = (fromIndex: number) => {
    const openIndex = items.findIndex(({ isDone }, itemIndex) => itemIndex >= fromIndex && !isDone);
    return openIndex === -1 ? items.length : openIndex;
  };
  const [index, setIndex] = useState(() => findOpenIndex(0));
  const item = items[index];
  const { secondaryColor, buttonVariant, quietButtonVariant } = PERIOD_STYLES[period];
  const isOnDark = period === 'pm';

  function completeStep() {
    if (!item?.isDone) item?.toggleDone();
    setIndex(findOpenIndex(index + 1));
  }

  const header = (
    <Row gap="md">
      <CloseButton isOnDark={isOnDark} />
      <Column isFlexible gap="sm">
        <Text variant="label" color={secondaryColor}>
          {item
            ? t('routine.step.position', { order: index + 1, stepCount: items.length })
            : t(`terms.period.${period}`)}
        </Text>
        <StepSegments period={period} items={items} currentIndex={index} />
      </Column>
    </Row>
  );
  const stepButtons = (
    <Row gap="sm">
      {index > 0 && (
        <IconButton
          icon={CaretLeftIcon}
          variant={isOnDark ? 'onDark' : 'card'}
          accessibilityLabel={t('routine.guided.previous')}
          onPress={() => setIndex(index - 1)}
        />
      )}
      <Button
        variant={quietButtonVariant}
        label={t('routine.guided.skip')}
        onPress={() => setIndex(findOpenIndex(index + 1))}
        style={styles.tallButton}
      />
      <Button
        variant={buttonVariant}
        icon={CheckIcon}
        label={t('routine.guided.done')}
        onPress={completeStep}
        style={[styles.tallButton, styles.wideButton]}
      />
    </Row>
  );
  const footer = (
    <ShiftGuard itemKeys={[`${index}`]}>
      {item ? (
        stepButtons
      ) : (
        <Button
          variant={buttonVariant}
          label={t('routine.guided.finish')}
          onPress={onFinish}
          style={styles.tallButton}
        />
      )}
    </ShiftGuard>
  );

  return (
    <GuidedLayout period={period} header={header} footer={footer} contentKey={index}>
      {item ? <GuidedStep step={item.step} /> : <GuidedEnd checklist={checklist} />}
    </GuidedLayout>
  );
}

/** One step at a time, in text that can be read from the sink. */
export function GuidedRoutineScreen({ route, navigation }: RootScreenProps<'GuidedRoutine'>) {
  // Wet hands cannot unlock a phone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const routine = useRoutine().data;
  if (routine)
    return (
      <GuidedRoutine routine={routine} period={route.params.period} onFinish={navigation.goBack} />
    );
  return (
    <Screen header={<CloseButton />}>
      <RoutineQueryView>{() => null}</RoutineQueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ tallButton: { minHeight: 64 }, wideButton: { flex: 1 } });
