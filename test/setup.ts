import { format } from 'node:util';
import { afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setApiUrl } from '@/api/client';
import { unwatchAllWrites } from '@/api/unconfirmedWrites';
import { setLanguage } from '@/locales/i18n';
import { useConnectionStore } from '@/store/connection';
import { useSessionStore } from '@/store/session';
import { hideToast } from '@/store/toast';
import { fakeApi } from './fakeApi';
import { setFontScale } from './fontScale';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Measured on the fake clock, which `waitFor` and `findBy*` advance.
configure({ asyncUtilTimeout: 3000 });

const DEFAULT_TIME = new Date('2027-01-10T10:00:00-03:00');

/** Bottom Sheet looks up a native view, and Jest has none. */
const IGNORED_WARNING = "Couldn't find the scrollable node handle id!";

const loggedErrors: Error[] = [];

function recordError(...values: unknown[]) {
  const message = format(...values);
  if (message !== IGNORED_WARNING) loggedErrors.push(new Error(`Console output: ${message}`));
}

beforeEach(async () => {
  // A real timer could fire outside act(), and a real clock would make results depend on the date.
  jest.useFakeTimers({ now: DEFAULT_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(console, 'error').mockImplementation(recordError);
  jest.spyOn(console, 'warn').mockImplementation(recordError);
  // React Native's Jest preset reports a font scale of 2.
  setFontScale(1);
  fakeApi({});
  setApiUrl('http://localhost');
  useSessionStore.setState({ session: null, endReason: null });
  unwatchAllWrites();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  onlineManager.setOnline(true);
  hideToast();
  await setLanguage('pt-BR');
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.useRealTimers();
  const [firstError] = loggedErrors.splice(0);
  if (firstError) throw firstError;
});
