import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { ShiftGuard } from './ShiftGuard';

/** Renders the items a and b, then `itemKeys`. Returns whether a tap on b is accepted. */
function changeItems(itemKeys: string[]) {
  const onPress = jest.fn();
  const createList = (keys: string[]) => (
    <ShiftGuard itemKeys={keys}>
      {keys.map((key) => (
        <Pressable key={key} aria-label={key} onPress={onPress} />
      ))}
    </ShiftGuard>
  );
  render(createList(['a', 'b']));
  screen.rerender(createList(itemKeys));
  return () => {
    fireEvent.press(screen.getByLabelText('b'));
    return onPress.mock.calls.length > 0;
  };
}

it.each([
  [['b'], false],
  [['c', 'a', 'b'], false],
  [['a', 'b', 'c'], true],
])('after a change to %j, accepts a tap at once: %s', (itemKeys, isAccepted) => {
  expect(changeItems(itemKeys)()).toBe(isAccepted);
});

it('accepts a tap a second after the items moved', () => {
  const tapItem = changeItems(['b']);

  act(() => jest.advanceTimersByTime(1000));

  expect(tapItem()).toBe(true);
});
