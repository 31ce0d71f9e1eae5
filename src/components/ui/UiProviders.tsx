import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type Adapters, AdaptersContext } from '@/adapters/adapters';
import { paperTheme } from '@/theme/paperTheme';
import { Toast } from './Toast';

/** The context that every component expects, in the app and in tests. */
export function UiProviders({ adapters, children }: PropsWithChildren<{ adapters: Adapters }>) {
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PaperProvider theme={paperTheme}>
              {children}
              <Toast />
            </PaperProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
