import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import express from 'express';
import { pino } from 'pino';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { Metrics } from '../metrics/metrics.js';
import { createRequestMonitor } from './request-monitor.js';

async function readLogLine(handler: express.RequestHandler) {
  const destination = new PassThrough();
  const app = express()
    .use(createRequestMonitor(pino({ base: null }, destination), new Metrics()))
    .get('/professionals/:id', handler);
  const logLine = once(destination, 'data');
  const request = supertest(app).get('/professionals/42?lat=-8.05');
  await request.auth('secret', { type: 'bearer' }).catch(() => undefined);
  return JSON.parse(String(await logLine));
}

describe('createRequestMonitor', () => {
  it('logs only the method, route pattern, status and duration', async () => {
    const line = await readLogLine((_request, response) => void response.sendStatus(200));

    expect(line).toEqual({
      level: 30,
      time: expect.any(Number),
      msg: 'request completed',
      method: 'GET',
      route: '/professionals/:id',
      statusCode: 200,
      durationMs: expect.any(Number),
    });
  });

  it('logs a 5xx response as an error, with its errorCode', async () => {
    const line = await readLogLine((_request, response) => {
      response.locals.errorCode = 'sms_failed';
      response.sendStatus(502);
    });

    expect(line).toMatchObject({ level: 50, statusCode: 502, errorCode: 'sms_failed' });
  });

  it('logs a connection that closes before the response as 499', async () => {
    const line = await readLogLine((request) => void request.socket.destroy());

    expect(line).toMatchObject({ level: 30, statusCode: 499 });
  });
});
