import { useNavigation } from '@react-navigation/native';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { SwapIcon } from 'phosphor-react-native/src/icons/Swap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Routine, type RoutineStep, useRoutine } from '@/api/routine';
import { useRemoveStep, useStartStep } from '@/api/routineEdits';
import { getProductId } from '@/components/routine/describeStep';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column, Row } from '@/components/ui/Stack';
import { showToast } from '@/store/toast';

interface StepActionsProps {
  step: RoutineStep;
  hasStarted: boolean;
  onClose: () => void;
}

/** What the user can do to one step. Each action closes the step's sheet. */
export function StepActions({ step, hasStarted, onClose }: StepActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stepCount = useRoutine().data?.steps.length;
  const removeStep = useRemoveStep();
  const startStep = useStartStep();
  const productId = getProductId(step);
  const stepKey = { period: step.period, category: step.category };
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;

  function finishAction(message: string) {
    onClose();
    showToast(message);
  }

  function reportRemoval({ steps }: Routine) {
    const hasFiller = hasStarted && steps.length === stepCount;
    finishAction(t(hasFiller ? 'routine.step.removedWithFiller' : 'routine.step.removed'));
  }

  return (
    <Column gap="sm">
      <Row gap="sm" isWrapping>
        <Button
          {...buttonProps}
          icon={SwapIcon}
          label={t(productId ? 'routine.step.swap' : 'routine.step.choose')}
          onPress={() => {
            onClose();
            navigation.navigate('SwapProduct', stepKey);
          }}
        />
        {hasStarted && productId && (
          <Button
            {...buttonProps}
            icon={FireIcon}
            label={t('routine.irritation.action')}
            onPress={() => {
              onClose();
              navigation.navigate('Irritation', { productId, shouldPause: true });
            }}
          />
        )}
        {!hasStarted && (
          <Button
            {...buttonProps}
            icon={PlayIcon}
            label={t('routine.step.startToday')}
            isLoading={startStep.isPending}
            onPress={() =>
              startStep.mutate(stepKey, {
                onSuccess: () => finishAction(t('routine.step.started')),
              })
            }
          />
        )}
        {step.isRemovable && (
          <Button
            {...buttonProps}
            icon={MinusCircleIcon}
            label={t('routine.step.remove')}
            isLoading={removeStep.isPending}
            onPress={() => removeStep.mutate(stepKey, { onSuccess: reportRemoval })}
          />
        )}
      </Row>
      <ErrorNotice error={removeStep.error ?? startStep.error} />
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
