import { afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setApiUrl } from '@/api/client';
import { setLanguage } from '@/locales/i18n';
import { useSessionStore } from '@/store/session';
import { hideToast } from '@/store/toast';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  setApiUrl('http://localhost');
  useSessionStore.setState({ session: null, endReason: null });
  onlineManager.setOnline(true);
  hideToast();
  await setLanguage('pt-BR');
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.useRealTimers();
});
