import { afterEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_SESSION } from '@test/accounts';
import { createFakeReminders } from '@test/adapters/reminders';
import {
  createErrorResponse,
  createPage,
  failToConnect,
  fakeApi,
  waitUntilAborted,
} from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { createRoutine, createStepLog } from '@test/routines';
import type { StepLog } from '@/api/stepLogs';
import { setLanguage } from '@/locales/i18n';
import { removeReminderSettings, updateReminderSetting } from '@/store/reminderSettings';
import { enqueueSeenUpdate, getQueuedSeenUpdates } from '@/store/seenUpdateQueue';
import { endSession, startSession } from '@/store/session';
import { clearStepLogQueue, enqueueStepLog, getQueuedStepLogs } from '@/store/stepLogQueue';
import { RoutineSync } from './RoutineSync';

const { userId } = TEST_SESSION;
const cleanserLog = createStepLog({ category: 'cleanser' });
const sunscreenLog = createStepLog({ category: 'sunscreen' });

const waitUntilQueueIsEmpty = () => waitFor(() => expect(getQueuedStepLogs(userId)).toEqual([]));

function renderOfflineWithQueue(...stepLogs: StepLog[]) {
  onlineManager.setOnline(false);
  renderScreen(RoutineSync);
  act(() => stepLogs.forEach(enqueueStepLog));
}

const goOnline = () => act(async () => onlineManager.setOnline(true));

afterEach(() => {
  act(() => {
    clearStepLogQueue(userId);
    removeReminderSettings(userId);
  });
});

describe('step log queue', () => {
  it('is stored on the device with a format version', async () => {
    renderOfflineWithQueue(cleanserLog);

    expect(JSON.parse((await AsyncStorage.getItem('step-log-queue')) ?? '')).toEqual({
      version: 1,
      state: { queuesByUserId: { [userId]: [cleanserLog] } },
    });
  });

  it('sends the step logs once and in order on reconnection', async () => {
    const requests = fakeApi({ 'POST /steplogs': null });
    renderOfflineWithQueue(cleanserLog, sunscreenLog);

    await goOnline();

    await waitUntilQueueIsEmpty();
    expect(requests.map(({ body }) => body)).toEqual([{ items: [cleanserLog, sunscreenLog] }]);
  });

  it.each([
    ['is unreachable', failToConnect],
    ['fails', () => createErrorResponse(500, 'internal_error')],
    ['returns 401', () => createErrorResponse(401, 'invalid_session')],
  ])('keeps a step log when the server %s', async (_name, handler) => {
    const requests = fakeApi({ 'POST /steplogs': handler });
    renderOfflineWithQueue(cleanserLog);

    await goOnline();

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(getQueuedStepLogs(userId)).toEqual([cleanserLog]);
  });

  it('retries 30 seconds after a server error', async () => {
    const responses = [createErrorResponse(500, 'internal_error'), null];
    fakeApi({ 'POST /steplogs': () => responses.shift() });
    renderOfflineWithQueue(cleanserLog);
    await goOnline();

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    await waitUntilQueueIsEmpty();
  });

  it('skips a step log that the server rejects', async () => {
    const rejectedLog = createStepLog({ date: '2999-01-01' });
    const savedLogs: StepLog[] = [];
    fakeApi({
      'POST /steplogs': ({ body }) => {
        const { items } = body as { items: StepLog[] };
        const isRejected = items.some(({ date }) => date === rejectedLog.date);
        if (isRejected) return createErrorResponse(422, 'step_log_in_future');
        savedLogs.push(...items);
        return null;
      },
    });
    renderOfflineWithQueue(cleanserLog, rejectedLog, sunscreenLog);

    await goOnline();
    await waitUntilQueueIsEmpty();

    expect(savedLogs).toEqual([cleanserLog, sunscreenLog]);
  });

  it('shows a toast when the server rejects a step log', async () => {
    fakeApi({ 'POST /steplogs': createErrorResponse(422, 'step_log_in_future') });
    renderOfflineWithQueue(cleanserLog);

    await goOnline();

    expect(await screen.findByText(/Não deu para registrar um passo/)).toBeOnTheScreen();
  });

  it('is sent when the same user signs in after the session expired', async () => {
    const requests = fakeApi({ 'POST /steplogs': null });
    renderOfflineWithQueue(cleanserLog);
    act(() => endSession('expired'));
    await goOnline();

    act(() => startSession({ userId, token: 'new-token' }));

    await waitUntilQueueIsEmpty();
    expect(requests[0]?.headers.get('Authorization')).toBe('Bearer new-token');
  });

  it('is never sent by another account', async () => {
    const requests = fakeApi({ 'POST /steplogs': null });
    renderOfflineWithQueue(cleanserLog);
    act(() => endSession('expired'));
    act(() => startSession({ userId: 'user-2', token: 'other-token' }));
    act(() => enqueueStepLog(sunscreenLog));

    await goOnline();

    await waitFor(() => expect(getQueuedStepLogs('user-2')).toEqual([]));
    expect(requests.map(({ body }) => body)).toEqual([{ items: [sunscreenLog] }]);
  });

  it('is deleted with the account', async () => {
    renderOfflineWithQueue(cleanserLog);

    act(() => endSession('account_deleted'));

    expect(await AsyncStorage.getItem('step-log-queue')).not.toContain(userId);
  });
});

describe('seen update queue', () => {
  it('sends the updates that were seen offline on reconnection', async () => {
    const requests = fakeApi({ 'POST /routine/updates/seen': null });
    renderOfflineWithQueue();
    act(() => enqueueSeenUpdate('update-1'));

    await goOnline();

    await waitFor(() => expect(getQueuedSeenUpdates(userId)).toEqual([]));
    expect(requests.map(({ body }) => body)).toEqual([{ ids: ['update-1'] }]);
  });
});

describe('reminder sync', () => {
  async function renderWithNightReminder() {
    const reminders = createFakeReminders();
    fakeApi({
      'GET /routine': createRoutine(),
      'GET /steplogs': createPage([]),
      'POST /steplogs': waitUntilAborted,
    });
    const { queryClient } = renderScreen(RoutineSync, { adapters: { reminders } });
    act(() => updateReminderSetting('pm', { isEnabled: true, hour: 22, minute: 15 }));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    return reminders;
  }

  it('schedules only the enabled period', async () => {
    const reminders = await renderWithNightReminder();

    expect(reminders.scheduled.map(({ title }) => title)).toEqual(Array(7).fill('Boa noite'));
  });

  it("drops tonight's reminder when the last step is checked", async () => {
    const reminders = await renderWithNightReminder();

    act(() => {
      for (const category of ['cleanser', 'serum', 'moisturizer'])
        enqueueStepLog(createStepLog({ period: 'pm', category }));
    });

    await waitFor(() =>
      expect(reminders.scheduled.map(({ firstTime }) => firstTime.getDate())).not.toContain(10),
    );
  });

  it('reschedules after a language change', async () => {
    const reminders = await renderWithNightReminder();

    await act(() => setLanguage('en'));

    expect(reminders.scheduled[0].title).toBe('Good evening');
  });

  it('cancels the reminders on sign-out', async () => {
    const reminders = await renderWithNightReminder();

    act(() => endSession('signed_out'));

    expect(reminders.scheduled).toEqual([]);
  });

  it('is deleted with the account', async () => {
    await renderWithNightReminder();

    act(() => endSession('account_deleted'));

    expect(await AsyncStorage.getItem('reminder-settings')).not.toContain(userId);
  });
});
