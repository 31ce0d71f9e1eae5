import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { failToConnect, fakeApi } from '@test/fakeApi';
import { AppState, type AppStateStatus } from 'react-native';
import { watchConnectivity } from './connectivity';

async function emitNetworkState(isConnected: boolean) {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  listener?.({ isConnected } as NetInfoState);
  await jest.advanceTimersByTimeAsync(0);
}

function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

beforeEach(() => {
  focusManager.setFocused(true);
  watchConnectivity();
});

describe('watchConnectivity', () => {
  it("disables NetInfo's request to a third party", () => {
    const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];

    expect(configuration?.reachabilityShouldRun?.()).toBe(false);
  });

  it('goes offline when the phone loses its network', async () => {
    await emitNetworkState(false);

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('goes online when the network returns and the API responds', async () => {
    fakeApi({ 'GET /health': {} });
    await emitNetworkState(false);

    await emitNetworkState(true);

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('stays offline when the network returns and the API is unreachable', async () => {
    fakeApi({ 'GET /health': failToConnect });
    await emitNetworkState(false);

    await emitNetworkState(true);

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('probes an unreachable API every 5 seconds', async () => {
    const requests = fakeApi({ 'GET /health': failToConnect });
    onlineManager.setOnline(false);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(requests).toHaveLength(3);
  });

  it('stops probing once the API responds', async () => {
    const requests = fakeApi({ 'GET /health': {} });
    onlineManager.setOnline(false);

    await jest.advanceTimersByTimeAsync(15_000);

    expect(requests).toHaveLength(1);
  });

  it('sends no probe from the background', async () => {
    const requests = fakeApi({ 'GET /health': {} });
    onlineManager.setOnline(false);
    emitAppState('background');

    await jest.advanceTimersByTimeAsync(15_000);

    expect(requests).toEqual([]);
  });
});
