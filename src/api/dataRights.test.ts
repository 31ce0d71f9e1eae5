import { describe, expect, it } from '@jest/globals';
import { TEST_SESSION } from '@test/accounts';
import { fakeApi } from '@test/fakeApi';
import { createStepLog } from '@test/routines';
import { startSession } from '@/store/session';
import { enqueueStepLog } from '@/store/stepLogQueue';
import { fetchDataExport } from './dataRights';

describe('fetchDataExport', () => {
  it('includes the queued step logs, in place of the saved ones that they replace', async () => {
    const savedLogs = [createStepLog(), createStepLog({ category: 'sunscreen' })];
    const queuedLogs = [
      createStepLog({ category: 'sunscreen', done: false }),
      createStepLog({ period: 'pm' }),
    ];
    fakeApi({ 'GET /me/export': { stepLogs: savedLogs } });
    startSession(TEST_SESSION);
    queuedLogs.forEach(enqueueStepLog);

    expect(await fetchDataExport()).toEqual({ stepLogs: [savedLogs[0], ...queuedLogs] });
  });
});
