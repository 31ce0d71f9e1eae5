import { type PropsWithChildren, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { spacing } from '@/theme';
import { Column } from './Stack';

const GUARD_DURATION_MS = 1000;

interface ShiftGuardProps {
  /** One key for each item, in order. */
  itemKeys: string[];
  /** For controls that appear where the tap that opened them landed. */
  isInitiallyGuarding?: boolean;
  gap?: keyof typeof spacing;
}

function haveItemsMoved(previousKeys: string[], keys: string[]): boolean {
  return previousKeys.some((key, index) => key !== keys[index]);
}

/**
 * A list that ignores taps for a second after its items move, so that a tap meant for one item
 * cannot reach the one that replaced it. An ignored tap restarts that second.
 */
export function ShiftGuard(props: PropsWithChildren<ShiftGuardProps>) {
  const { itemKeys, isInitiallyGuarding, gap, children } = props;
  const [shownKeys, setShownKeys] = useState(itemKeys);
  // 0 while taps are accepted. Each increment restarts the timer.
  const [guardCount, setGuardCount] = useState(isInitiallyGuarding ? 1 : 0);
  const restartGuard = () => setGuardCount((count) => count + 1);

  if (shownKeys.join() !== itemKeys.join()) {
    if (haveItemsMoved(shownKeys, itemKeys)) restartGuard();
    setShownKeys(itemKeys);
  }

  useEffect(() => {
    if (guardCount === 0) return;
    const timer = setTimeout(() => setGuardCount(0), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [guardCount]);

  const isGuarding = guardCount > 0;
  return (
    <Column
      gap={gap}
      collapsable={false}
      onStartShouldSetResponder={() => isGuarding}
      onResponderRelease={restartGuard}
      style={isGuarding && styles.guarding}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ guarding: { pointerEvents: 'box-only' } });
