import { describe, expect, it } from 'vitest';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

describe('HTTP layer', () => {
  it('reports health without a session', async () => {
    const server = await startTestServer();

    const response = await server.http.get('/health');

    expect(response.body).toEqual({ status: 'ok' });
  });

  it('returns the error format for an unknown route', async () => {
    const server = await startTestServer();

    const response = await server.http.get('/unknown');

    expect(response.body).toEqual({
      statusCode: 404,
      errorCode: 'not_found',
      message: 'Cannot GET /unknown',
    });
  });

  it('rejects malformed JSON with 400', async () => {
    const server = await startTestServer();

    const response = await server.http.post('/auth/login').type('json').send('{"phone":');

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'invalid_request' });
  });

  it('names an invalid path parameter', async () => {
    const user = createUser(await startTestServer());

    const response = await user.http.get('/products/abc');

    expect(response.body).toMatchObject({ statusCode: 400, message: 'id: Invalid UUID' });
  });

  it('names the limit when a JSON body exceeds 100 KB', async () => {
    const server = await startTestServer();

    const response = await server.http.post('/auth/login').send({ phone: '1'.repeat(200_000) });

    expect(response.body).toEqual({
      statusCode: 413,
      errorCode: 'payload_too_large',
      message: 'The JSON body exceeds the limit of 102400 bytes.',
    });
  });

  it('compresses a large response for a client that accepts it', async () => {
    const user = createUser(await startTestServer());

    const response = await user.http.get('/cities?query=sao').set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(response.body.items.length).toBeGreaterThan(0);
  });

  it('forbids caching of responses', async () => {
    const server = await startTestServer();

    const response = await server.http.get('/health');

    expect(response.headers['cache-control']).toBe('no-store');
  });
});
