import { describe, expect, it, jest } from '@jest/globals';

// As b02e952 stored it, so it may not change.
const SETTINGS =
  '{"am":{"isEnabled":true,"hour":6,"minute":15},"pm":{"isEnabled":false,"hour":22,"minute":0}}';
const STORED_SETTINGS = `{"state":{"settingsByUserId":{"user-1":${SETTINGS}}},"version":1}`;

describe('the reminder settings of the first release', () => {
  it('open whole', async () => {
    await jest.isolateModulesAsync(async () => {
      const storage = jest.requireMock('@react-native-async-storage/async-storage');
      await (storage.default ?? storage).setItem('reminder-settings', STORED_SETTINGS);
      const { renderHook } = jest.requireActual('@testing-library/react-native/pure');
      jest.requireActual('./session').startSession({ token: 'token', userId: 'user-1' });

      const { useReminderSettings } = jest.requireActual('./reminderSettings');
      await jest.advanceTimersByTimeAsync(0);

      expect(renderHook(useReminderSettings).result.current).toEqual(JSON.parse(SETTINGS));
    });
  });
});
