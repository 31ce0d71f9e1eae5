import { afterEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_SESSION } from '@test/accounts';
import { createFakeReminders } from '@test/adapters/reminders';
import { createErrorResponse, failToConnect, fakeApi } from '@test/fakeApi';
import { renderScreen } from '@test/renderScreen';
import { createStepLog } from '@test/routines';
import type { StepLog } from '@/api/stepLogs';
import { setLanguage } from '@/locales/i18n';
import { removeReminderSettings, updateReminderSetting } from '@/store/reminderSettings';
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

    expect(await screen.findByText(/Uma marcação não foi aceita/)).toBeOnTheScreen();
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

describe('reminder sync', () => {
  function renderWithNightReminder() {
    const reminders = createFakeReminders();
    renderScreen(RoutineSync, { adapters: { reminders } });
    act(() => updateReminderSetting('pm', { isEnabled: true, hour: 22, minute: 15 }));
    return reminders;
  }

  it('schedules only the enabled period', () => {
    const { scheduled } = renderWithNightReminder();

    expect([...scheduled.values()]).toMatchObject([{ hour: 22, minute: 15, title: 'Boa noite' }]);
  });

  it('reschedules after a language change', async () => {
    const { scheduled } = renderWithNightReminder();

    await act(() => setLanguage('en'));

    expect([...scheduled.values()]).toMatchObject([{ title: 'Good evening' }]);
  });

  it('cancels the reminders on sign-out', () => {
    const { scheduled } = renderWithNightReminder();

    act(() => endSession('signed_out'));

    expect(scheduled.size).toBe(0);
  });

  it('is deleted with the account', async () => {
    renderWithNightReminder();

    act(() => endSession('account_deleted'));

    expect(await AsyncStorage.getItem('reminder-settings')).not.toContain(userId);
  });
});
