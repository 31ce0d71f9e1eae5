import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /product-images/:id',
  'GET /product-images/hosts',
  'POST /auth/clinic-code',
  'POST /auth/clinic-code/check',
  'POST /auth/login',
  'POST /auth/reset',
  'POST /auth/reset/confirm',
  'POST /auth/signup',
  'POST /auth/verify',
  'POST /writes/resolve',
];

const PENDING_GUARDIAN_ROUTES = [
  'DELETE /me',
  'GET /guardian/code',
  'GET /me',
  'GET /me/export',
  'GET /supervision',
  'POST /auth/logout',
  'POST /guardian/confirm',
  'POST /me/phone',
  'POST /me/phone/confirm',
  'POST /supervision/usage',
  'PUT /guardian',
  'PUT /me/time-zone',
];

/** Reads Express's router, so that a route is covered whether or not OpenAPI documents it. */
function listRoutes(server: TestServer) {
  const { stack } = server.app.getHttpAdapter().getInstance().router;
  // admin-access.test.ts covers the back office's routes.
  return stack.flatMap(({ route }) =>
    route && !route.path.startsWith('/admin')
      ? route.stack.map(({ method }) => ({ method: method.toUpperCase(), path: route.path }))
      : [],
  );
}

/** Requests every route, and returns those whose response does not have `errorCode`. */
async function findAdmittingRoutes(
  server: TestServer,
  errorCode: string,
  getHeaders: () => Record<string, string>,
) {
  const admittingRoutes: string[] = [];
  for (const { method, path } of listRoutes(server)) {
    const url = `${server.url}${path.replace(/:\w+/g, randomUUID())}`;
    const response = await fetch(url, { method, headers: getHeaders() });
    const isRejected = (await response.text()).includes(`"errorCode":"${errorCode}"`);
    if (!isRejected) admittingRoutes.push(`${method} ${path}`);
  }
  return admittingRoutes.sort();
}

describe('route access', () => {
  it('requires a session on every route outside the public list', async () => {
    const server = await startTestServer();

    const routes = await findAdmittingRoutes(server, 'invalid_session', () => ({}));

    expect(routes).toEqual(PUBLIC_ROUTES);
  });

  it('rejects an unknown token on every route outside the public list', async () => {
    const server = await startTestServer();

    const routes = await findAdmittingRoutes(server, 'invalid_session', () => ({
      Authorization: 'Bearer unknown',
    }));

    expect(routes).toEqual(PUBLIC_ROUTES);
  });

  it('admits a pending_guardian account only to the listed routes', async () => {
    const server = await startTestServer();

    // Each request has its own user, because two of the routes end the session.
    const routes = await findAdmittingRoutes(server, 'guardian_required', () => ({
      Authorization: `Bearer ${createUser(server, { age: 14 }).token}`,
    }));

    expect(routes).toEqual([...PUBLIC_ROUTES, ...PENDING_GUARDIAN_ROUTES].sort());
  });
});
