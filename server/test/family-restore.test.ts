import { describe, expect, it } from 'vitest';
import { restoreBackup } from '../src/cli/restore-backup.js';
import { CONFIG } from '../src/config/config.js';
import { createBackup } from '../src/database/backups/backup.js';
import { createUserWithPassword, PASSWORD } from './support/auth.js';
import { startServerOnFile } from './support/database-file.js';
import { createLinkedMinor, type Family, setControls } from './support/family.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';

const NEW_PHONE = '+5531988887777';

/** Backs a family up, runs `change`, restores, and returns what each party then reads. */
async function restoreAfter(age: number, change: (family: Family) => PromiseLike<unknown>) {
  const server = await startServerOnFile();
  const guardian = await createUserWithPassword(server);
  const minor = createLinkedMinor(server, guardian, { age });
  const backupPath = createBackup(server.database, createTemporaryDirectory());
  await change({ server, guardian, minor, minorPath: `/family/minors/${minor.id}` });
  const config = server.app.get(CONFIG);
  await server.app.close();
  await restoreBackup(config, backupPath);

  const { http } = await startServerOnFile(server.databasePath);
  const read = async (path: string, { token }) =>
    (await http.get(path).auth(token, { type: 'bearer' })).body;
  return {
    account: await read('/me', minor),
    supervision: await read('/supervision', minor),
    family: await read('/family', guardian),
  };
}

describe('a restore', () => {
  it('keeps the controls and the withdrawn consent', async () => {
    const controls = { dailyLimitMinutes: 30, isAnalysisAllowed: false };

    const restored = await restoreAfter(14, (family) => setControls(family, controls).expect(204));

    expect(restored.supervision.controls).toMatchObject(controls);
    expect(restored.account.analysisConsentAt).toBeNull();
  });

  it('deletes the minor that the guardian deleted', async () => {
    const { account } = await restoreAfter(14, ({ guardian, minorPath }) =>
      guardian.http.delete(`${minorPath}/account`).expect(204),
    );

    expect(account.statusCode).toBe(401);
  });

  it.each([
    ['the guardian', ({ guardian, minorPath }) => guardian.http.delete(`${minorPath}/link`)],
    ['the minor', ({ minor }) => minor.http.delete('/supervision/link')],
  ])('removes a link that %s ended', async (_, endLink) => {
    const { family } = await restoreAfter(17, endLink);

    expect(family).toEqual({ minors: [], invitations: [], needsPhoneProof: false });
  });

  it('removes a deleted guardian from the record', async () => {
    const { account } = await restoreAfter(14, ({ guardian }) => guardian.http.delete('/me'));

    expect(account).toMatchObject({ status: 'pending_guardian', guardian: null });
  });

  it('removes a replaced guardian, and asks the minor for a guardian again', async () => {
    const { account, family } = await restoreAfter(14, async ({ server, guardian, minor }) => {
      await minor.http.post('/guardian/change').send({ phone: NEW_PHONE });
      const newGuardianCode = server.smsSender.getLastCode(NEW_PHONE);
      const currentGuardianCode = server.smsSender.getLastCode(guardian.phone);
      const body = { name: 'Paulo', newGuardianCode, currentGuardianCode };
      await minor.http.post('/guardian/change/confirm').send(body).expect(200);
    });

    expect([account.status, family.minors]).toEqual(['pending_guardian', []]);
  });

  it("carries the link to the guardian's new phone again", async () => {
    const { account, family } = await restoreAfter(14, async ({ server, guardian }) => {
      const { body } = await guardian.http
        .post('/me/phone')
        .send({ phone: NEW_PHONE, password: PASSWORD });
      const code = server.smsSender.getLastCode(NEW_PHONE);
      await guardian.http.post('/me/phone/confirm').send({ ...body, code });
    });

    expect([account.guardian.phone, family.minors.length]).toEqual([NEW_PHONE, 1]);
  });

  it('still shows the minor an export', async () => {
    const { supervision } = await restoreAfter(14, ({ guardian, minorPath }) =>
      guardian.http.post(`${minorPath}/export`).expect(204),
    );

    expect(supervision.lastExportAt).toEqual(expect.any(String));
  });
});
