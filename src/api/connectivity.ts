import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { requestApi } from './client';

const PROBE_INTERVAL_MS = 5000;

/** `requestApi` records the outcome in `onlineManager`, so the result itself is not needed. */
function probeServer(): void {
  requestApi((api) => api.GET('/health'), { timeoutMs: PROBE_INTERVAL_MS }).catch(() => undefined);
}

/** Keeps `onlineManager` true only while the API answers, and refreshes data on foreground. */
export function watchConnectivity(): void {
  // NetInfo's own reachability check would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) setOnline(false);
      else if (!onlineManager.isOnline()) probeServer();
    }),
  );
  setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) probeServer();
  }, PROBE_INTERVAL_MS);

  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
