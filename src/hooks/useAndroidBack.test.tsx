import { afterEach, expect, it, jest } from '@jest/globals';
import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useAndroidBack } from './useAndroidBack';

afterEach(() => void jest.restoreAllMocks());

it.each([true, false])('handles the back button only while focused: %s', (isFocused) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(onBack), {
    wrapper: ({ children }) => (
      <NavigationContext value={{ isFocused: () => isFocused }}>{children}</NavigationContext>
    ),
  });

  const isHandled = addListener.mock.lastCall[1]();

  expect(isHandled).toBe(isFocused);
  expect(onBack).toHaveBeenCalledTimes(isFocused ? 1 : 0);
});
