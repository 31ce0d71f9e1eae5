import { once } from 'node:events';
import { request as createRequest } from 'node:https';
import { json } from 'node:stream/consumers';
import { describe, expect, it, vi } from 'vitest';
import { MAX_PHOTO_BYTES } from '../src/analysis/photo-upload.guard.js';
import { isNginxInstalled, startNginx } from './support/nginx.js';
import { insertStepLogs } from './support/step-logs.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const SEARCH_PATH = '/professionals?lat=-8.05389&lng=-34.88111';

async function startProxiedServer() {
  const server = await startTestServer();
  const user = createUser(server);
  const headers = { Authorization: `Bearer ${user.token}`, 'x-fake-skin-result': 'combination' };
  return { server, user, headers, proxy: await startNginx(server.url) };
}

// `.ci/run` installs nginx. The README does not ask a developer for it.
describe.runIf(isNginxInstalled)('deploy/nginx.conf', () => {
  it('passes the largest photo without a temporary file', async () => {
    const { proxy, headers } = await startProxiedServer();

    const response = await proxy.http
      .post('/analysis')
      .set(headers)
      .attach('photo', Buffer.alloc(MAX_PHOTO_BYTES), 'photo.jpg');

    expect(response.status).toBe(201);
  });

  it('passes a chunked photo without a temporary file', async () => {
    const { proxy, headers } = await startProxiedServer();
    const form = new FormData();
    form.append('photo', new Blob([Buffer.alloc(1_000_000)]), 'photo.jpg');
    const body = new Response(form);

    const request = createRequest(`${proxy.url}/analysis`, {
      method: 'POST',
      ca: proxy.ca,
      headers: { ...headers, 'Content-Type': body.headers.get('content-type') },
    });
    request.write(Buffer.from(await body.arrayBuffer()));
    const [response] = await once(request.end(), 'response');

    expect(response.statusCode).toBe(201);
  });

  it('passes an export to a slow client without a temporary file', async () => {
    const { server, user, proxy, headers } = await startProxiedServer();
    insertStepLogs(server, user, 100_000);

    const request = createRequest(`${proxy.url}/me/export`, { ca: proxy.ca, headers }).end();
    const [response] = await once(request, 'response');
    // The first response stays unread for as long as a second export takes.
    await user.http.get('/me/export');

    expect((await json(response)).stepLogs).toHaveLength(100_000);
  });

  it('logs no coordinate of a search', async () => {
    const { proxy, headers } = await startProxiedServer();

    await proxy.http.get(SEARCH_PATH).set(headers).expect(200);

    await vi.waitUntil(() => proxy.readLogs().match(/GET 200/g)?.length === 2);
    expect(proxy.readLogs()).not.toContain('8.05389');
  });

  it('logs no coordinate while the server is down', async () => {
    const { server, proxy, headers } = await startProxiedServer();
    await once(server.app.getHttpServer().close(), 'close');

    await proxy.http.get(SEARCH_PATH).set(headers).expect(502);

    await vi.waitUntil(() => proxy.readLogs().includes('GET 502'));
    expect(proxy.readLogs()).not.toContain('8.05389');
  });

  it("replaces the X-Forwarded-For header with the client's address", async () => {
    const { server, proxy } = await startProxiedServer();
    const forwardedRequest = once(server.app.getHttpServer(), 'request');

    await proxy.http.get('/health').set('X-Forwarded-For', '203.0.113.7');

    expect((await forwardedRequest)[0].headers['x-forwarded-for']).toBe('127.0.0.1');
  });
});
