import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { useAdapters } from '@/adapters/adapters';
import type { RoutineStep } from '@/api/routine';
import { useReorderSteps } from '@/api/routineEdits';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { showToast } from '@/store/toast';

/** A direction is `undefined` if the step cannot move in it. */
export interface StepMoves {
  moveUp?: () => void;
  moveDown?: () => void;
}

/** Reorders `steps`, which are one period's, in their current order. Sunscreen stays last. */
export function useStepMoves(steps: RoutineStep[]) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const reorderSteps = useReorderSteps();
  const movableCount = steps.filter((step) => step.category !== 'sunscreen').length;

  function moveStep(fromIndex: number, requestedIndex: number): boolean {
    const step = steps[fromIndex];
    const toIndex = Math.min(requestedIndex, movableCount - 1);
    if (toIndex !== requestedIndex) showToast(t('routine.step.sunscreenStaysLast'));
    if (!step || toIndex === fromIndex) return false;

    const categories = reorderItems(steps, fromIndex, toIndex).map(({ category }) => category);
    reorderSteps.mutate(
      { period: step.period, categories },
      { onError: (error) => showToast(getErrorMessage(error)) },
    );
    haptics.play('selection');
    const category = t(`terms.category.${step.category}`);
    AccessibilityInfo.announceForAccessibility(
      t('routine.step.moved', { category, order: toIndex + 1 }),
    );
    return true;
  }

  function getMoves(index: number): StepMoves {
    return {
      moveUp: index > 0 && index < movableCount ? () => moveStep(index, index - 1) : undefined,
      moveDown: index < movableCount - 1 ? () => moveStep(index, index + 1) : undefined,
    };
  }

  return { moveStep, getMoves };
}
