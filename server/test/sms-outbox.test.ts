import { addSeconds } from 'date-fns/addSeconds';
import { describe, expect, it, vi } from 'vitest';
import { composeSms } from '../src/sms/compose-sms.js';
import { queueSms } from '../src/sms/sms-outbox.queries.js';
import { countRows, createPhone, PHONE, repeatRequest } from './support/auth.js';
import { startServerOnFile } from './support/database-file.js';
import {
  sendQueuedMessages,
  setCurrentTime,
  startTestServer,
  type TestServer,
} from './support/test-server.js';

function queueText({ database }: TestServer, text: string, to = PHONE) {
  queueSms(database, { to, text: composeSms(() => text) });
}

async function sendAfter(server: TestServer, seconds: number) {
  setCurrentTime(addSeconds(new Date(), seconds));
  return (await sendQueuedMessages(server)).map(({ text }) => text);
}

/** A server whose gateway has rejected the first attempt at the message "first". */
async function startWithFailedMessage() {
  const server = await startTestServer();
  server.smsSender.isFailing = true;
  queueText(server, 'first');
  await sendAfter(server, 0);
  return server;
}

describe('the SMS outbox', () => {
  it('sends a message once after the gateway recovers', async () => {
    const server = await startWithFailedMessage();
    server.smsSender.isFailing = false;
    await sendAfter(server, 30);

    expect(await sendAfter(server, 3600)).toEqual(['first']);
  });

  it('doubles the delay between attempts', async () => {
    const server = await startWithFailedMessage();
    const send = vi.spyOn(server.smsSender, 'send');
    const attemptCounts = [];

    for (const seconds of [29, 1, 59, 1, 119, 1]) {
      await sendAfter(server, seconds);
      attemptCounts.push(send.mock.calls.length);
    }

    expect(attemptCounts).toEqual([0, 1, 1, 2, 2, 3]);
  });

  it("keeps one recipient's messages in order", async () => {
    const server = await startWithFailedMessage();
    server.smsSender.isFailing = false;
    queueText(server, 'second');
    await sendAfter(server, 1);

    expect(await sendAfter(server, 30)).toEqual(['first', 'second']);
  });

  it("does not delay another recipient's message", async () => {
    const server = await startWithFailedMessage();
    server.smsSender.isFailing = false;

    queueText(server, 'other', createPhone(1));

    expect(await sendAfter(server, 1)).toEqual(['other']);
  });

  it('drops a message after 31 attempts', async () => {
    const server = await startWithFailedMessage();
    await repeatRequest(29, () => sendAfter(server, 3600));
    expect(countRows(server, 'sms_outbox')).toBe(1);

    await sendAfter(server, 3600);

    expect(countRows(server, 'sms_outbox')).toBe(0);
  });

  it('sends a message again when the server stopped during its attempt', async () => {
    const server = await startServerOnFile();
    const send = vi.spyOn(server.smsSender, 'send').mockReturnValue(new Promise(() => {}));
    queueText(server, 'first');
    void sendQueuedMessages(server);
    await vi.waitFor(() => expect(send).toHaveBeenCalled());
    await server.app.close();

    const restartedServer = await startServerOnFile(server.databasePath);

    expect(await sendAfter(restartedServer, 30)).toEqual(['first']);
  });

  it('keeps the messages past the daily budget for the next day', async () => {
    const server = await startTestServer({ environment: { SMS_DAILY_BUDGET: '10' } });
    for (const index of [1, 2, 3, 4, 5]) queueText(server, 'text', createPhone(index));

    expect(await sendAfter(server, 0)).toHaveLength(4);
    expect(await sendAfter(server, 24 * 3600)).toHaveLength(5);
  });
});
