import { describe, expect, it, jest } from '@jest/globals';

// As b02e952 stored it, so it may not change.
const STEP_LOG =
  '{"date":"2027-01-09","period":"pm","category":"serum","stepOrder":2,"done":true,"loggedAt":"2027-01-10T01:00:00.000Z"}';
const STEP_LOG_QUEUE = `{"state":{"queuesByUserId":{"user-1":[${STEP_LOG}]}},"version":1}`;

describe('the step log queue of the first release', () => {
  it('opens whole', async () => {
    await jest.isolateModulesAsync(async () => {
      const storage = jest.requireMock('@react-native-async-storage/async-storage');
      await (storage.default ?? storage).setItem('step-log-queue', STEP_LOG_QUEUE);

      const { getQueuedStepLogs } = jest.requireActual('./stepLogQueue');
      await jest.advanceTimersByTimeAsync(0);

      expect(getQueuedStepLogs('user-1')).toEqual([JSON.parse(STEP_LOG)]);
    });
  });
});
