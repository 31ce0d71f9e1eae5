import type { TFunction } from 'i18next';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, StyleSheet, View } from 'react-native';
import { formatGroup } from '@/components/products/formatGroup';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getNextDueDate } from '@/domain/schedule';
import { formatDate } from '@/formatting/dates';
import { useIsCrampedText } from '@/hooks/useIsCrampedText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { type ColorName, colors, CONTROL_MAX_FONT_SCALE, spacing } from '@/theme';
import { describeMainReason, getProductId, getProductName } from './describeStep';
import { StepImage } from './StepImage';
import type { ChecklistItem } from './useRoutineChecklist';

type GestureProps = Pick<
  PressableProps,
  'onLongPress' | 'delayLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface StepRowProps extends GestureProps {
  item: ChecklistItem;
  date: string;
  trailing?: ReactNode;
}

/** What keeps the step from its usual use, if anything does. */
function getNote(
  t: TFunction,
  { step, isRestDay }: ChecklistItem,
  date: string,
): [string, ColorName] | undefined {
  if (isRestDay) {
    const day = formatDate(getNextDueDate(step, date), 'weekday');
    return [t('routine.step.restNight', { day }), 'textSecondary'];
  }
  const [conflict] = step.ownedProduct?.conflicts ?? [];
  if (conflict)
    return [
      t('routine.owned.check.contains', { group: formatGroup(t, conflict.group) }),
      'warning',
    ];
  if (step.ownedProduct?.hasFullIngredientList === false) {
    return [t('routine.owned.check.unknownTitle'), 'textSecondary'];
  }
  if (step.reasons[0]?.code === 'paused') return [t('routine.step.paused'), 'warning'];
  if (!getProductId(step)) return [describeMainReason(t, step.reasons), 'textSecondary'];
  return undefined;
}

/** A name such as "Sérum Niacinamida" replaces the category, which it would only repeat. */
function getRowTexts(t: TFunction, { step }: ChecklistItem, brand: string | undefined) {
  const category = t(`terms.category.${step.category}`);
  if (!getProductId(step)) return { title: category };
  const name = getProductName(t, step);
  if (name.toLowerCase().startsWith(category.toLowerCase())) return { title: name, caption: brand };
  return { title: category, caption: [brand, name].filter(Boolean).join(' · ') };
}

/** One step of today. The whole row is its checkbox, except on a rest night. */
export function StepRow({ item, date, trailing, ...gestureProps }: StepRowProps) {
  const { t } = useTranslation();
  const isCramped = useIsCrampedText();
  const { step, isDone, isRestDay, toggleDone } = item;
  const brand = useIsLargeText() ? undefined : step.product?.brand;
  const { title, caption } = getRowTexts(t, item, brand);
  const [note, noteColor] = getNote(t, item, date) ?? [];
  // With three lines a row, the six steps of a night fit the screen. The details have the whole name.
  const maxLineCount = note ? 1 : 2;
  const lineCount = isCramped ? undefined : maxLineCount;
  const checkboxProps = { role: 'checkbox', 'aria-checked': isDone, onPress: toggleDone } as const;

  return (
    <Row>
      <Touchable {...(!isRestDay && checkboxProps)} {...gestureProps} style={styles.main}>
        <View style={styles.mark}>
          {isRestDay ? (
            <MoonStarsIcon size={22} color={colors.outline} />
          ) : (
            <CheckCircle isChecked={isDone} />
          )}
        </View>
        {!isCramped && (
          <View style={(isDone || isRestDay) && styles.faded}>
            <StepImage step={step} size={44} />
          </View>
        )}
        <Column isFlexible>
          <Text
            variant="cardTitle"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            color={isDone || isRestDay ? 'textSecondary' : 'text'}
            numberOfLines={lineCount}
          >
            {title}
          </Text>
          {caption && (
            <Text
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              numberOfLines={lineCount}
            >
              {caption}
            </Text>
          )}
          {note && (
            <Text
              variant="captionStrong"
              color={noteColor}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {note}
            </Text>
          )}
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    minHeight: 62,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  mark: { width: 28, alignItems: 'center' },
  faded: { opacity: 0.5 },
});
