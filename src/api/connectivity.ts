import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useConnectionStore } from '@/store/connection';
import { checkConnection, setOffline } from './client';

const PROBE_INTERVAL_MS = 5000;

/** Keeps `onlineManager` true only while the API responds, and refreshes data on foreground. */
export function watchConnectivity(): void {
  // NetInfo's own reachability check would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener(() =>
    NetInfo.addEventListener(({ isConnected }) => {
      useConnectionStore.setState({ hasNetwork: isConnected !== false });
      if (isConnected === false) setOffline('no_network');
      else if (!onlineManager.isOnline()) void checkConnection();
    }),
  );
  setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void checkConnection();
  }, PROBE_INTERVAL_MS);

  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
