import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { startServerOnFile } from './support/database-file.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { setCurrentTime } from './support/test-server.js';

const release = JSON.parse(
  readFileSync('test/released-databases/b02e952.jsonl', 'utf8').split('\n')[0],
);

/** Runs `sql` on the released database, upgrades it, and returns the patient's appointments. */
async function listUpgradedAppointments(sql = '') {
  const path = join(createTemporaryDirectory(), 'vico.sqlite');
  new Sqlite(path)
    .exec(readFileSync('test/released-databases/b02e952.sql', 'utf8'))
    .exec(sql)
    .close();
  setCurrentTime(release.time);
  const server = await startServerOnFile(path);
  return (await server.http.get('/appointments').auth(release.tokens.patient, { type: 'bearer' }))
    .body.items;
}

describe('an appointment that b02e952 stored', () => {
  it('shares no context with its analysis', async () => {
    const appointments = await listUpgradedAppointments();

    expect(appointments.find(({ shareAnalysis }) => shareAnalysis).shareContext).toBe(false);
  });

  it('follows a time zone that changed after the booking', async () => {
    const [appointment] = await listUpgradedAppointments(
      "update professionals set time_zone = 'America/Rio_Branco'",
    );

    expect(appointment.utcOffsetMinutes).toBe(-300);
  });

  it('gets a reminder if it is confirmed', async () => {
    const [appointment] = await listUpgradedAppointments(
      `update appointments set status = 'confirmed', slot_id = null, starts_at = '2099-03-10T15:00:00.000Z'`,
    );

    expect(appointment.remindAt).toBe('2099-03-09T15:00:00.000Z');
  });
});
