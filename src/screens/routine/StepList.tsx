import { type ReactElement, useMemo, useState } from 'react';
import { RefreshControl } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import type { ChecklistItem } from '@/components/routine/useRoutineChecklist';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { sizes } from '@/theme';

interface StepListProps {
  items: ChecklistItem[];
  header: ReactElement;
  footer: ReactElement;
  renderItem: (item: ChecklistItem, index: number) => ReactElement;
  /** Returns whether the order changed. */
  onMove: (fromIndex: number, toIndex: number) => boolean;
  onRefresh: () => Promise<unknown>;
}

/** The scrolling content of the Routine tab, whose cards are dragged by their handles. */
export function StepList({ items, header, footer, renderItem, onMove, onRefresh }: StepListProps) {
  const contentStyle = useScreenContentStyle();
  const refreshProps = usePullToRefresh(onRefresh);
  const [isDragging, setIsDragging] = useState(false);
  // ReorderableList keeps a card at its drop position until the next render.
  const [rejectedDropCount, setRejectedDropCount] = useState(0);
  // Confined to the handles, the pan does not compete with Android's pull to refresh.
  const panGesture = useMemo(
    () => Gesture.Pan().hitSlop({ left: 0, width: sizes.gutter + sizes.touchTarget }),
    [],
  );

  return (
    <ReorderableList
      data={items}
      keyExtractor={({ step }) => `${step.period}-${step.category}`}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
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
        if (!onMove(from, to)) setRejectedDropCount(rejectedDropCount + 1);
      }}
      extraData={rejectedDropCount}
      refreshControl={<RefreshControl {...refreshProps} enabled={!isDragging} />}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentStyle}
    />
  );
}
