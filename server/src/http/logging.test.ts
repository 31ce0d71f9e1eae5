import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import express from 'express';
import { pino } from 'pino';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createRequestLogger } from './logging.js';

describe('createRequestLogger', () => {
  it.each([200, 500])('logs only the method, route pattern and status of a %i', async (status) => {
    const destination = new PassThrough();
    const app = express()
      .use(createRequestLogger(pino({ base: null }, destination)))
      .get('/professionals/:id', (_request, response) => void response.sendStatus(status));
    const logLine = once(destination, 'data');

    await supertest(app).get('/professionals/42?lat=-8.05').auth('secret', { type: 'bearer' });

    expect(JSON.parse(String(await logLine))).toEqual({
      level: expect.any(Number),
      time: expect.any(Number),
      reqId: 1,
      msg: expect.any(String),
      method: 'GET',
      route: '/professionals/:id',
      statusCode: status,
      durationMs: expect.any(Number),
    });
  });
});
