import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { jest } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { createQueryClient } from '@/api/queryClient';
import { UiProviders } from '@/components/ui/UiProviders';
import { startSession } from '@/store/session';
import { TEST_SESSION } from './accounts';
import { createFakeFileSharing } from './adapters/fileSharing';
import { createFakeMap } from './adapters/map';
import { createFakePhotoFiles } from './adapters/photoFiles';
import { createFakeReminders } from './adapters/reminders';

const Stack = createNativeStackNavigator();

/**
 * Renders `Component` as the only screen of a stack, with the app's providers and fake adapters.
 * `navigations` collects the `{ name, params }` of every attempt to open another screen.
 */
export function renderScreen(
  Component: ComponentType<never>,
  { params = {}, isSignedIn = true, adapters: adapterOverrides = {} } = {},
) {
  if (isSignedIn) startSession(TEST_SESSION);
  const queryClient = createQueryClient();
  const navigations: unknown[] = [];
  const adapters = {
    calendar: { openEventEditor: jest.fn(async () => undefined) },
    fileSharing: createFakeFileSharing(),
    haptics: { play: jest.fn() },
    map: createFakeMap(),
    photoFiles: createFakePhotoFiles(),
    reminders: createFakeReminders(),
    systemSettings: { open: jest.fn() },
    tokenStorage: { read: jest.fn(), write: jest.fn(), remove: jest.fn() },
    ...adapterOverrides,
  };

  render(
    <UiProviders adapters={adapters}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          onUnhandledAction={(action) => navigations.push(action.payload ?? action.type)}
        >
          <BottomSheetModalProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="TestScreen" component={Component} initialParams={params} />
            </Stack.Navigator>
          </BottomSheetModalProvider>
        </NavigationContainer>
      </QueryClientProvider>
    </UiProviders>,
  );
  return { adapters, navigations, queryClient };
}
