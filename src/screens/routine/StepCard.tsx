import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { SwapIcon } from 'phosphor-react-native/src/icons/Swap';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { StepImage } from '@/components/routine/StepImage';
import type { ChecklistItem } from '@/components/routine/useRoutineChecklist';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isDailyStep } from '@/domain/schedule';
import { formatPrice } from '@/formatting/numbers';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { colors, sizes, spacing } from '@/theme';
import { describeFrequency, describeMainReason, getProductName } from './describeStep';
import type { StepMoves } from './useStepMoves';

const DRAG_HANDLE_WIDTH = 32;
const DRAG_DELAY_MS = 120;

interface StepCardProps {
  item: ChecklistItem;
  moves: StepMoves;
  onOpenDetails: () => void;
  onSwap: () => void;
}

/** Hidden from screen readers, which move a step with the card's actions. */
function DragHandle({ category }: { category: string }) {
  const startDrag = useReorderableDrag();
  if (category === 'sunscreen') {
    return (
      <View style={styles.handle}>
        <LockSimpleIcon size={14} color={colors.outline} />
      </View>
    );
  }
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID={`drag-handle-${category}`}
      // A drag started by `onPressIn` could begin after a quick tap has ended, and never finish.
      onLongPress={startDrag}
      delayLongPress={DRAG_DELAY_MS}
      hitSlop={{ right: sizes.touchTarget - DRAG_HANDLE_WIDTH }}
      style={styles.handle}
    >
      <DotsSixVerticalIcon size={20} weight="bold" color={colors.outline} />
    </Pressable>
  );
}

export function StepCard({ item, moves, onOpenDetails, onSwap }: StepCardProps) {
  const { t } = useTranslation();
  const imageSize = useIsNarrowScreen() ? 64 : 96;
  const { step, isDone, isRestDay, toggleDone } = item;
  const category = t(`terms.category.${step.category}`);
  const priceCents = step.product?.lowestPriceCents ?? null;
  const actions = (['moveUp', 'moveDown'] as const).filter((name) => moves[name]);
  const reason = describeMainReason(t, step.reasons);
  const amount = t(`routine.amount.${step.category}`);

  return (
    <Card style={styles.card}>
      <DragHandle category={step.category} />
      <Pressable aria-hidden tabIndex={-1} onPress={onOpenDetails} style={styles.image}>
        <StepImage step={step} size={imageSize} variant="portrait" />
      </Pressable>
      <Column isFlexible gap="xs">
        <Row style={styles.top}>
          <Touchable
            aria-label={t('routine.step.details', { category, product: getProductName(t, step) })}
            accessibilityActions={actions.map((name) => ({
              name,
              label: t(`routine.step.${name}`),
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              moves[nativeEvent.actionName as keyof StepMoves]?.()
            }
            onPress={onOpenDetails}
            style={styles.summary}
          >
            <Text variant="label" color="textSecondary">{`${step.order} · ${category}`}</Text>
            <Text variant="cardTitle">{getProductName(t, step)}</Text>
          </Touchable>
          {!isRestDay && (
            <Touchable
              role="checkbox"
              aria-checked={isDone}
              aria-label={t('routine.step.markDone', { category })}
              onPress={toggleDone}
              style={styles.checkbox}
            >
              <CheckCircle isChecked={isDone} />
            </Touchable>
          )}
        </Row>

        <Column gap="xs" style={styles.notes}>
          <Text variant="caption" color="textSecondary">
            {step.product ? `${step.product.brand} · ${reason}` : reason}
          </Text>
          <Row gap="xs">
            <DropIcon size={14} color={colors.textSecondary} />
            <Text variant="caption" color="textSecondary" style={styles.flexibleText}>
              {isDailyStep(step) ? amount : `${amount} · ${describeFrequency(t, step)}`}
            </Text>
          </Row>
          {isRestDay && (
            <Row>
              <Badge icon={MoonStarsIcon} tone="accent" label={t('routine.step.restNight')} />
            </Row>
          )}
        </Column>

        {priceCents !== null && (
          <Row gap="sm" style={styles.footer}>
            <Text variant="price" style={styles.flexibleText}>
              {formatPrice(priceCents)}
            </Text>
            <Button
              variant="link"
              isCompact
              icon={SwapIcon}
              label={t('routine.step.swap')}
              accessibilityLabel={t('routine.step.swapProduct', { category })}
              onPress={onSwap}
            />
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    flexDirection: 'row',
  },
  handle: { width: DRAG_HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
  top: { alignItems: 'flex-start' },
  image: { marginRight: spacing.md, justifyContent: 'center' },
  summary: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: 2 },
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  notes: { paddingRight: spacing.sm },
  flexibleText: { flex: 1 },
  // The button's touch target is taller than its label.
  footer: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
