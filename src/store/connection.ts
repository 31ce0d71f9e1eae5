import { create } from 'zustand';

/**
 * Why the API did not respond. `no_network`: the phone reports none. `outage`: the proxy responded
 * in place of the API. `unreachable` and `timeout`: either side may be at fault.
 */
export type ConnectionFailure = 'no_network' | 'outage' | 'unreachable' | 'timeout';

interface ConnectionState {
  hasNetwork: boolean;
  /** The failure that last put the app offline. */
  lastFailure: ConnectionFailure;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  lastFailure: 'unreachable',
}));
