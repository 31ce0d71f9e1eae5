import { type ReactElement, useMemo, useState } from 'react';
import { RefreshControl } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useScreenContentStyle } from '@/components/Screen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ChecklistItem } from '@/hooks/useRoutineChecklist';
import { sizes } from '@/theme';
import { DRAG_HANDLE_WIDTH } from './StepCard';

interface StepListProps {
  items: ChecklistItem[];
  header: ReactElement;
  footer: ReactElement;
  renderItem: (item: ChecklistItem, index: number) => ReactElement;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRefresh: () => Promise<unknown>;
}

/** The scrolling content of the Routine tab, whose cards are dragged by their handles. */
export function StepList({ items, header, footer, renderItem, onMove, onRefresh }: StepListProps) {
  const contentStyle = useScreenContentStyle();
  const refreshProps = usePullToRefresh(onRefresh);
  const [isDragging, setIsDragging] = useState(false);
  // Confined to the handles, the pan does not compete with Android's pull to refresh.
  const panGesture = useMemo(
    () => Gesture.Pan().hitSlop({ left: 0, width: sizes.gutter + DRAG_HANDLE_WIDTH }),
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
      onReorder={({ from, to }) => onMove(from, to)}
      refreshControl={<RefreshControl {...refreshProps} enabled={!isDragging} />}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={contentStyle}
    />
  );
}
