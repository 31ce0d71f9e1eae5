import { describe, expect, it, jest } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAnimatedProgress } from './useAnimatedProgress';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const DURATION_MS = 2000;

function renderProgress({ kind, isMotionReduced, isActive = false, isAnimatedOnMount = false }) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const { result, rerender } = renderHook(
    (props) =>
      useAnimatedProgress(props.isActive, { kind, durationMs: DURATION_MS, isAnimatedOnMount }),
    { initialProps: { isActive } },
  );
  return { progress: result.current, activate: () => rerender({ isActive: true }) };
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

describe('with full motion', () => {
  it('is halfway through a movement after half of its duration', () => {
    const { progress, activate } = renderProgress({ kind: 'movement', isMotionReduced: false });

    activate();
    advanceTime(DURATION_MS / 2);

    expect(progress.get()).toBeCloseTo(0.5, 1);
  });

  it('starts at 1 when it mounts active', () => {
    const { progress } = renderProgress({
      kind: 'movement',
      isMotionReduced: false,
      isActive: true,
    });

    expect(progress.get()).toBe(1);
  });

  it('starts at 0 when it mounts active with isAnimatedOnMount', () => {
    const { progress } = renderProgress({
      kind: 'movement',
      isMotionReduced: false,
      isActive: true,
      isAnimatedOnMount: true,
    });

    expect(progress.get()).toBe(0);
  });
});

describe('with reduced motion', () => {
  it('ends a movement at once', () => {
    const { progress, activate } = renderProgress({ kind: 'movement', isMotionReduced: true });

    activate();

    expect(progress.get()).toBe(1);
  });

  it('starts a movement at 1 despite isAnimatedOnMount', () => {
    const { progress } = renderProgress({
      kind: 'movement',
      isMotionReduced: true,
      isActive: true,
      isAnimatedOnMount: true,
    });

    expect(progress.get()).toBe(1);
  });

  it('still plays a fade', () => {
    const { progress, activate } = renderProgress({ kind: 'fade', isMotionReduced: true });

    activate();
    advanceTime(DURATION_MS / 2);

    expect(progress.get()).toBeCloseTo(0.5, 1);
  });
});
