import { describe, expect, it } from 'vitest';
import { restoreBackup } from '../src/cli/restore-backup.js';
import { CONFIG } from '../src/config/config.js';
import { createBackup } from '../src/database/backups/backup.js';
import {
  createStaff,
  createStaffBrowser,
  signIn,
  startWithOperator,
  submitPatient,
} from './support/admin.js';
import { createProfessional, createReview } from './support/booking.js';
import { signUpWithCode } from './support/clinic-codes.js';
import { startServerOnFile } from './support/database-file.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { createUser } from './support/users.js';

/** Backs `server` up, runs `change`, restores the backup, and returns the new server. */
async function restoreAfter(server, change: () => Promise<unknown>) {
  const backupPath = createBackup(server.database, createTemporaryDirectory());
  await change();
  const config = server.app.get(CONFIG);
  await server.app.close();
  await restoreBackup(config, backupPath);
  return startServerOnFile(server.databasePath);
}

describe('a restore', () => {
  it.each([
    ['disable', 'Desativar acesso'],
    ['reset-password', 'Criar senha provisória'],
  ])("does not revive a clinic's password after %s", async (action, buttonLabel) => {
    const { server, operator } = await startWithOperator(await startServerOnFile());
    const { id, email } = createStaff(server, { clinic: 'Pele Viva' });
    const form = await operator.open(`/admin/team/${id}/${action}`);

    const restored = await restoreAfter(server, () => form.submit(buttonLabel));

    expect((await signIn(restored, email)).text).toContain('E-mail ou senha incorretos');
  });

  it('does not revive a revoked code', async () => {
    const server = await startServerOnFile();
    const page = await submitPatient(await createStaffBrowser(server, { clinic: 'Pele Viva' }));
    const form = await page.follow('Cancelar');

    const restored = await restoreAfter(server, () => form.submit('Cancelar o código'));

    expect((await signUpWithCode(restored, page.getText('.issued-code'))).ok).toBe(false);
  });

  it('does not revive a removed review', async () => {
    const { server, operator } = await startWithOperator(await startServerOnFile());
    const { id } = await createReview(server, createProfessional(server), createUser(server), {
      doctorVerified: true,
    });
    const form = await operator.open(`/admin/reviews/${id}/remove`);

    const restored = await restoreAfter(server, () =>
      form.submit('Remover', { reason: 'abusive' }),
    );

    const ratingCounts = restored.database.connection.prepare(
      'select rating_count from professionals',
    );
    expect(ratingCounts.pluck().all()).toEqual([0]);
  });
});
