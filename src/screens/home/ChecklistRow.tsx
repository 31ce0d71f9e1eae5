import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StepImage } from '@/components/routine/StepImage';
import type { ChecklistItem } from '@/components/routine/useRoutineChecklist';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme';

export function ChecklistRow({ item: { step, isDone, toggleDone } }: { item: ChecklistItem }) {
  const { t } = useTranslation();
  const category = t(`terms.category.${step.category}`);
  const productName = step.product?.name ?? t('routine.step.noProduct');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={`${category}: ${productName}`}
      onPress={toggleDone}
      style={styles.row}
    >
      <StepImage step={step} size={46} />
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {category}
        </Text>
        <Text variant="smallStrong" color={isDone ? 'textSecondary' : 'text'}>
          {productName}
        </Text>
      </Column>
      <CheckCircle isChecked={isDone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
