import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { FakeSkinModel, readFakeResultHeader } from '../../dev/fake-skin-model.js';
import { FakeSmsSender } from '../../dev/fake-sms-sender.js';
import { loadConfig } from '../../src/config/config.js';
import { createApp, startServer } from '../../src/create-app.js';
import { createDatabase } from '../../src/database/database-file.js';
import { Database } from '../../src/database/database.js';
import type { SkinModel } from '../../src/skin-model/skin-model.js';
import { SmsOutboxService } from '../../src/sms/sms-outbox.service.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the application on in-memory SQLite and a loopback port, until the test finishes. */
export async function startTestServer(
  options: { environment?: Record<string, string>; skinModel?: SkinModel } = {},
) {
  const config = loadConfig({
    DATABASE_PATH: ':memory:',
    LOG_LEVEL: 'silent',
    AUTH_REQUESTS_PER_MINUTE: '10000',
    ...options.environment,
  });
  createDatabase(config.DATABASE_PATH);
  const smsSender = new FakeSmsSender();
  const app = await createApp(config, {
    smsSender,
    skinModel: options.skinModel ?? new FakeSkinModel(),
  });
  app.use(readFakeResultHeader);
  await startServer(app, 0, '127.0.0.1');
  onTestFinished(() => app.close());

  const url = await app.getUrl();
  return { app, url, smsSender, database: app.get(Database), http: supertest(url) };
}

/** Sets the time that `Date` reports until the test finishes. Timers keep running. */
export function setCurrentTime(instant: string | Date) {
  vi.setSystemTime(instant);
  onTestFinished(() => void vi.useRealTimers());
}

/** Sends the outbox without waiting for its interval, and returns every message sent so far. */
export async function sendQueuedMessages(server: TestServer) {
  await server.app.get(SmsOutboxService).sendQueuedMessages();
  return server.smsSender.messages;
}
