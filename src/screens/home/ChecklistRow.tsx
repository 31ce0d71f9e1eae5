import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckCircle } from '@/components/CheckCircle';
import { Column } from '@/components/Stack';
import { StepImage } from '@/components/StepImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ChecklistItem } from '@/hooks/useRoutineChecklist';
import { spacing } from '@/theme';

export function ChecklistRow({ item: { step, isDone, toggle } }: { item: ChecklistItem }) {
  const { t } = useTranslation();
  const category = t(`terms.category.${step.category}`);
  const productName = step.product?.name ?? t('routine.step.noProduct');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={`${category}: ${productName}`}
      onPress={toggle}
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
