import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { createAccount, TEST_SESSION } from '@test/accounts';
import { createErrorResponse, failToConnect, fakeApi } from '@test/fakeApi';
import { act, render, screen } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { updateReminderSetting } from '@/store/reminderSettings';
import { endSession, startSession, useSessionStore } from '@/store/session';
import { enqueueStepLog } from '@/store/stepLogQueue';
import { accountQuery } from './account';
import { AccountQueryProvider } from './AccountQueryProvider';
import { requestApi } from './client';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const PHONE = '+5581991234567';
const WRITE_THROTTLE_MS = 1000;

function AccountPhone({ isPersisted = true }) {
  const enabled = useSessionStore((state) => state.session !== null);
  const meta = isPersisted ? accountQuery.meta : {};
  const { data, error } = useQuery({ ...accountQuery, enabled, meta });
  return <Text>{data?.phone ?? (error ? 'error' : 'pending')}</Text>;
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts a new provider, with an empty memory cache, and waits for its throttled write. */
async function startApp(content: ReactElement = <AccountPhone />) {
  render(<AccountQueryProvider>{content}</AccountQueryProvider>);
  await advanceTime(0);
  await advanceTime(2 * WRITE_THROTTLE_MS);
}

async function cacheAccount(content?: ReactElement) {
  fakeApi({ 'GET /me': createAccount({ phone: PHONE }) });
  await startApp(content);
}

async function restartOffline({ dayCount = 0 } = {}) {
  screen.unmount();
  await advanceTime(hoursToMilliseconds(24 * dayCount));
  fakeApi({ 'GET /me': failToConnect });
  await startApp();
}

function setAppVersion(version: string) {
  Object.assign(Constants.expoConfig, { version });
}

beforeEach(() => {
  setAppVersion('1.0.0');
  startSession(TEST_SESSION);
});

describe('offline cache', () => {
  it('restores data on a cold start after 29 days offline', async () => {
    await cacheAccount();

    await restartOffline({ dayCount: 29 });

    expect(screen.getByText(PHONE)).toBeOnTheScreen();
  });

  it('discards a cache that was last written 31 days ago', async () => {
    await cacheAccount();

    await restartOffline({ dayCount: 31 });

    expect(screen.getByText('error')).toBeOnTheScreen();
  });

  it('keeps data for the next start after a refresh has failed', async () => {
    await cacheAccount();
    await restartOffline({ dayCount: 1 });

    await restartOffline({ dayCount: 1 });

    expect(screen.getByText(PHONE)).toBeOnTheScreen();
  });

  it('refetches restored data that is not yet stale', async () => {
    await cacheAccount();
    screen.unmount();
    fakeApi({ 'GET /me': createAccount({ phone: '+5511990001111' }) });

    await startApp();

    expect(screen.getByText('+5511990001111')).toBeOnTheScreen();
  });

  it('omits a query that did not opt in', async () => {
    await cacheAccount(<AccountPhone isPersisted={false} />);

    expect(await AsyncStorage.getItem('query-cache')).not.toContain(PHONE);
  });

  it("does not restore another account's cache", async () => {
    await cacheAccount();
    screen.unmount();
    startSession({ token: 'other-token', userId: 'user-2' });
    fakeApi({ 'GET /me': failToConnect });

    await startApp();

    expect(screen.getByText('error')).toBeOnTheScreen();
  });

  it.each(['signed_out', 'account_deleted', 'expired'] as const)(
    'is deleted when the session ends as %s',
    async (reason) => {
      await cacheAccount();

      act(() => endSession(reason));
      await advanceTime(2 * WRITE_THROTTLE_MS);

      expect(await AsyncStorage.getAllKeys()).toEqual([]);
    },
  );

  it('drops a throttled write that fires after sign-out', async () => {
    fakeApi({ 'GET /me': createAccount({ phone: PHONE }) });
    render(
      <AccountQueryProvider>
        <AccountPhone />
      </AccountQueryProvider>,
    );
    await screen.findByText(PHONE);

    act(() => endSession('signed_out'));
    await advanceTime(2 * WRITE_THROTTLE_MS);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('an app update', () => {
  it('discards the cache', async () => {
    await cacheAccount();

    setAppVersion('2.0.0');
    await restartOffline();

    expect(screen.getByText('error')).toBeOnTheScreen();
  });

  it('keeps the queued step logs and the reminder settings', async () => {
    const readStores = () => AsyncStorage.multiGet(['step-log-queue', 'reminder-settings']);
    enqueueStepLog({ date: '2027-01-09', period: 'pm', category: 'serum', done: true });
    updateReminderSetting('pm', { isEnabled: true, hour: 22 });
    await cacheAccount();

    setAppVersion('2.0.0');
    await restartOffline();

    expect(await readStores()).toEqual([
      ['step-log-queue', expect.stringContaining('"date":"2027-01-09"')],
      ['reminder-settings', expect.stringContaining('"isEnabled":true,"hour":22')],
    ]);
  });
});

describe('reconnection', () => {
  it('refreshes restored data', async () => {
    await cacheAccount();
    await restartOffline({ dayCount: 1 });
    fakeApi({ 'GET /me': createAccount({ phone: '+5511990001111' }) });

    act(() => onlineManager.setOnline(true));

    expect(await screen.findByText('+5511990001111')).toBeOnTheScreen();
  });

  it('does not retry a server error automatically', async () => {
    const requests = fakeApi({ 'GET /me': createErrorResponse(500, 'internal_error') });
    await startApp();

    await advanceTime(60_000);

    expect(requests).toHaveLength(1);
  });

  it('does not loop when one route fails and a slower one succeeds', async () => {
    function TwoQueries() {
      const queryFn = () => requestApi((api) => api.GET('/health'));
      useQuery({ queryKey: ['health'], queryFn, staleTime: 0 });
      return <AccountPhone />;
    }
    const requests = fakeApi({
      'GET /me': failToConnect,
      'GET /health': () => new Promise((resolve) => setTimeout(() => resolve({}), 100)),
    });

    await startApp(<TwoQueries />);

    expect(requests.map(({ route }) => route)).toEqual(['GET /me', 'GET /health', 'GET /me']);
  });
});
