import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import type { Adapters } from '@/adapters/adapters';
import { AccountQueryProvider } from '@/api/AccountQueryProvider';
import { setApiUrl } from '@/api/client';
import { watchConnectivity } from '@/api/connectivity';
import { restoreTokenRevocations } from '@/api/tokenRevocation';
import { TimeZoneSync } from '@/components/account/TimeZoneSync';
import { SupervisionSync } from '@/components/family/SupervisionSync';
import { RoutineSync } from '@/components/routine/RoutineSync';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { UiProviders } from '@/components/ui/UiProviders';
import { restoreLanguage } from '@/locales/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import { restoreSession } from '@/store/session';
import { fontAssets } from '@/theme';

function App({ adapters, startup }: { adapters: Adapters; startup: Promise<unknown> }) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void startup.then(() => setIsReady(true));
  }, [startup]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <UiProviders adapters={adapters}>
      <StatusBar style="dark" />
      <ErrorBoundary>
        <AccountQueryProvider>
          <RootNavigator />
          <RoutineSync />
          <SupervisionSync />
          <TimeZoneSync />
        </AccountQueryProvider>
      </ErrorBoundary>
    </UiProviders>
  );
}

/** Starts the app with the API address and the adapters of an entry point. */
export function registerApp({ apiUrl, adapters }: { apiUrl: string; adapters: Adapters }): void {
  void SplashScreen.preventAutoHideAsync();
  setApiUrl(apiUrl);
  watchConnectivity();
  adapters.fileSharing.removeSharedFiles();

  // Each task has a usable default (system fonts, device language, signed out), so none is fatal.
  const startup = Promise.allSettled([
    loadAsync(fontAssets),
    restoreLanguage(),
    restoreSession(adapters.tokenStorage),
    restoreTokenRevocations(adapters.tokenStorage),
    adapters.photoFiles.deleteAll(),
  ]);
  registerRootComponent(() => <App adapters={adapters} startup={startup} />);
}
