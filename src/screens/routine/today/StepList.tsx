import { DotsThreeVerticalIcon } from 'phosphor-react-native/src/icons/DotsThreeVertical';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { LinearTransition } from 'react-native-reanimated';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import type { RoutineStep } from '@/api/routine';
import { getProductName } from '@/components/routine/describeStep';
import { StepRow } from '@/components/routine/StepRow';
import type { Checklist, ChecklistItem } from '@/components/routine/useRoutineChecklist';
import { CompactArea } from '@/components/ui/CompactArea';
import { IconButton } from '@/components/ui/IconButton';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { colors, motion, radii, spacing } from '@/theme';
import type { StepMoves, useStepMoves } from './useStepMoves';

const DRAG_DELAY_MS = 400;

/** Slightly longer, as the list's library advises, so that scrolling and refreshing still work. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

const ROW_TRANSITION = LinearTransition.duration(motion.durationMs.normal);

interface DraggableRowProps {
  item: ChecklistItem;
  date: string;
  moves: StepMoves;
  isLast: boolean;
  onOpenDetails: () => void;
}

function DraggableRow({ item, date, moves, isLast, onOpenDetails }: DraggableRowProps) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const moveNames = (['moveUp', 'moveDown'] as const).filter((name) => moves[name]);
  return (
    <View style={[styles.row, isLast && styles.lastRow]}>
      <StepRow
        item={item}
        date={date}
        onLongPress={moveNames.length > 0 ? startDrag : undefined}
        delayLongPress={DRAG_DELAY_MS}
        accessibilityActions={moveNames.map((name) => ({ name, label: t(`routine.step.${name}`) }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moves[nativeEvent.actionName as keyof StepMoves]?.()
        }
        trailing={
          <IconButton
            variant="plain"
            icon={DotsThreeVerticalIcon}
            accessibilityLabel={t('routine.step.details', {
              product: getProductName(t, item.step),
            })}
            onPress={onOpenDetails}
          />
        }
      />
    </View>
  );
}

interface StepListProps {
  checklist: Checklist;
  stepMoves: ReturnType<typeof useStepMoves>;
  header: ReactElement;
  footer: ReactElement;
  onOpenDetails: (step: RoutineStep) => void;
  onRefresh: () => Promise<unknown>;
}

/** The scrolling content of the Routine tab. A long press lifts a row. */
export function StepList({
  checklist,
  stepMoves,
  header,
  footer,
  onOpenDetails,
  onRefresh,
}: StepListProps) {
  const contentStyle = useScreenContentStyle();
  const refreshProps = usePullToRefresh(onRefresh);
  const [isDragging, setIsDragging] = useState(false);
  // ReorderableList keeps a row at its drop position until the next render.
  const [rejectedDropCount, setRejectedDropCount] = useState(0);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const { items, date } = checklist;

  return (
    <ReorderableList
      data={items}
      keyExtractor={({ step }) => `${step.period}-${step.category}`}
      renderItem={({ item, index }) => (
        <DraggableRow
          item={item}
          date={date}
          moves={stepMoves.getMoves(index)}
          isLast={index === items.length - 1}
          onOpenDetails={() => onOpenDetails(item.step)}
        />
      )}
      ListHeaderComponent={<CompactArea>{header}</CompactArea>}
      ListFooterComponent={footer}
      itemLayoutAnimation={ROW_TRANSITION}
      panGesture={panGesture}
      onDragStart={() => {
        'worklet';
        scheduleOnRN(setIsDragging, true);
      }}
      onDragEnd={() => {
        'worklet';
        scheduleOnRN(setIsDragging, false);
      }}
      onReorder={({ from, to }) => {
        if (!stepMoves.moveStep(from, to)) setRejectedDropCount(rejectedDropCount + 1);
      }}
      extraData={rejectedDropCount}
      refreshControl={<RefreshControl {...refreshProps} enabled={!isDragging} />}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.lg,
    paddingRight: 2,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
