import { dirname } from 'node:path';
import { addHours } from 'date-fns/addHours';
import { describe, expect, it, vi } from 'vitest';
import { seedDatabase } from '../dev/seed/seed-database.js';
import { SeededRandom } from '../dev/seeded-random.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/test-logins.js';
import { users } from '../src/accounts/users/users.tables.js';
import { ErasureService } from '../src/database/erasure/erasure.service.js';
import {
  openOtherConnection,
  readDirectoryBytes,
  startLongRead,
  startServerOnFile,
} from './support/database-file.js';
import { setCurrentTime } from './support/test-server.js';
import { createUser } from './support/users.js';

type Server = Awaited<ReturnType<typeof startServerOnFile>>;

function findStoredTexts({ databasePath }: Server, texts: string[]) {
  const bytes = readDirectoryBytes(dirname(databasePath));
  return texts.filter((text) => bytes.includes(text));
}

function eraseTraces({ app }: Server) {
  return app.get(ErasureService).eraseTraces();
}

/** Inserts users in a random order of phones, which splits index pages, and deletes every tenth. */
function deleteSomeUsers({ database }: Server) {
  const { connection, orm } = database;
  const allPhones = Array.from({ length: 5000 }, (_, index) => `+55219${90_000_000 + index}`);
  const phones = new SeededRandom('phones').pickItems(allPhones, allPhones.length);
  const columns = { passwordHash: '', birthDate: '1995-03-20', consentAt: '', disclaimerAt: '' };
  const deletedPhones = phones.filter((_, index) => index % 10 === 0);
  database.runTransaction(() => {
    for (const phone of phones)
      orm
        .insert(users)
        .values({ ...columns, phone })
        .run();
    const deleteUser = connection.prepare('delete from users where phone = ?');
    for (const phone of deletedPhones) deleteUser.run(phone);
  });
  return deletedPhones;
}

describe('the erasure of traces', () => {
  it('removes the copies of deleted rows that secure_delete and a checkpoint leave', async () => {
    const server = await startServerOnFile();
    const deletedPhones = deleteSomeUsers(server);
    server.database.connection.pragma('wal_checkpoint(TRUNCATE)');
    expect(findStoredTexts(server, deletedPhones)).not.toEqual([]);

    await eraseTraces(server);

    expect(findStoredTexts(server, deletedPhones)).toEqual([]);
  });

  it("keeps the server from writing its cached pages' traces back", async () => {
    const server = await startServerOnFile();
    const deletedPhones = deleteSomeUsers(server);
    await eraseTraces(server);

    server.database.connection.exec("update users set phone = replace(phone, '+5521', '+5522')");

    expect(findStoredTexts(server, deletedPhones)).toEqual([]);
  });

  it.each(Object.entries(TEST_LOGINS))(
    'leaves neither the phone nor the id of the deleted %s in any file',
    async (_name, { phone }) => {
      const server = await startServerOnFile();
      await seedDatabase(server.app);
      const { body } = await server.http
        .post('/auth/login')
        .send({ phone, password: TEST_PASSWORD });
      const identifiers = [phone, body.user.id];
      expect(findStoredTexts(server, identifiers)).toEqual(identifiers);
      await server.http.delete('/me').auth(body.token, { type: 'bearer' }).expect(204);

      await eraseTraces(server);

      expect(findStoredTexts(server, identifiers)).toEqual([]);
    },
  );

  it('changes no row, and loses none that the server writes meanwhile', async () => {
    const server = await startServerOnFile();
    deleteSomeUsers(server);
    const listUsers = (connection) =>
      connection.prepare('select * from users order by rowid').all();
    const expectedUsers = listUsers(server.database.connection);

    const erasure = vi.fn(eraseTraces);
    void erasure(server);
    while (erasure.mock.settledResults[0]?.type === 'incomplete') {
      const user = await server.database.runWhenWritable(() =>
        server.database.runTransaction(() => createUser(server)),
      );
      await user.http.put('/me/language').send({ language: 'en' }).expect(200);
      expectedUsers.push(expect.objectContaining({ id: user.id, language: 'en' }));
    }

    const connection = openOtherConnection(server.databasePath);
    expect(erasure).toHaveResolved();
    expect(listUsers(connection)).toEqual(expectedUsers);
    expect(connection.pragma('integrity_check', { simple: true })).toBe('ok');
  });

  it('waits for a backup that holds an older snapshot', async () => {
    const server = await startServerOnFile();
    const user = createUser(server);
    const backup = startLongRead(server.databasePath);
    await user.http.delete('/me').expect(204);
    const erasure = eraseTraces(server);

    expect(backup.prepare('select phone from users').pluck().all()).toEqual([user.phone]);
    setTimeout(() => backup.exec('commit'), 2000);
    await erasure;

    expect(findStoredTexts(server, [user.phone])).toEqual([]);
  });

  it.each([
    [23, 1],
    [24, 2],
  ])('runs as a job again after %i hours: %i runs in all', async (hourCount, runCount) => {
    const service = (await startServerOnFile()).app.get(ErasureService);
    const erasure = vi.spyOn(service, 'eraseTraces');
    await service.eraseTracesDaily();
    setCurrentTime(addHours(new Date(), hourCount));

    await service.eraseTracesDaily();

    expect(erasure).toHaveBeenCalledTimes(runCount);
  });
});
