import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createStaffBrowser, startWithOperator, submitPatient } from './support/admin.js';
import { Browser } from './support/browser.js';
import { createCatalog } from './support/catalog-import.js';
import { startTestServer, type TestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const PUBLIC_ROUTES = [
  'GET /admin/*path',
  'GET /admin/sign-in',
  'POST /admin/sign-in',
  'POST /admin/sign-out',
];
const PASSWORD_ROUTES = ['GET /admin/password', 'POST /admin/password'];

const STORE_VALUES = { store: 'Loja Nova', host: 'nova.example.com' };

/** Reads Express's router, so that a new page is covered. Signing out comes last. */
function listRoutes(server: TestServer): string[] {
  const { stack } = server.app.getHttpAdapter().getInstance().router;
  const routes = stack.flatMap(({ route }) =>
    route?.path.startsWith('/admin')
      ? route.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`)
      : [],
  );
  return routes.sort((left, right) => +left.endsWith('sign-out') - +right.endsWith('sign-out'));
}

async function findAdmittingRoutes(
  server: TestServer,
  browser: Browser,
  isRejected: (response: Response) => boolean,
  headers?: Record<string, string>,
) {
  const admittingRoutes: string[] = [];
  for (const route of listRoutes(server)) {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(':list', 'stores').replace(/[:*]\w+/g, randomUUID());
    const body = method === 'POST' ? new URLSearchParams() : undefined;
    const response = await browser.send({ path, body, headers });
    await response.arrayBuffer();
    if (!isRejected(response)) admittingRoutes.push(route);
  }
  return admittingRoutes.sort();
}

const isSignInRequired = ({ status, headers }: Response) =>
  status === 401 || /^\/admin\/sign-in($|\?next)/.test(headers.get('Location'));

const isForbidden = ({ status }: Response) => status === 403;

describe('back office access', () => {
  it('requires a staff session outside the public list', async () => {
    const server = await startTestServer();

    const routes = await findAdmittingRoutes(server, new Browser(server.url), isSignInRequired);

    expect(routes).toEqual(PUBLIC_ROUTES);
  });

  it('rejects an app token, as a bearer token and as the cookie', async () => {
    const server = await startTestServer();
    const { token } = createUser(server);
    const headers = { Authorization: `Bearer ${token}`, Cookie: `vico_staff=${token}` };

    const browser = new Browser(server.url);
    const routes = await findAdmittingRoutes(server, browser, isSignInRequired, headers);

    expect(routes).toEqual(PUBLIC_ROUTES);
  });

  it('rejects a staff token in the API', async () => {
    const { server, operator } = await startWithOperator();
    const [, token] = operator.cookie.split('=');

    const response = await server.http
      .get('/me')
      .set('Cookie', operator.cookie)
      .auth(token, { type: 'bearer' });

    expect(response.status).toBe(401);
  });

  it('admits a clinic only to its codes and its password', async () => {
    const server = await startTestServer();
    const clinic = await createStaffBrowser(server, { clinic: 'Pele Viva' });
    const codeRoutes = listRoutes(server).filter((route) => route.includes('/admin/codes'));

    const routes = await findAdmittingRoutes(server, clinic, isForbidden);

    // The first page redirects a clinic to its form.
    const expected = [...PUBLIC_ROUTES, ...PASSWORD_ROUTES, ...codeRoutes, 'GET /admin'];
    expect(routes).toEqual(expected.sort());
  });

  it('admits an operator to every page except the clinic codes', async () => {
    const { server, operator } = await startWithOperator();
    const otherRoutes = listRoutes(server).filter((route) => !route.includes('/admin/codes'));

    const routes = await findAdmittingRoutes(server, operator, isForbidden);

    expect(routes).toEqual(otherRoutes.sort());
  });

  it('admits a temporary password only to the password page', async () => {
    const server = await startTestServer();
    const operator = await createStaffBrowser(server, { hasTemporaryPassword: true });

    const routes = await findAdmittingRoutes(
      server,
      operator,
      ({ headers }) => headers.get('Location') === '/admin/password',
    );

    expect(routes).toEqual([...PUBLIC_ROUTES, ...PASSWORD_ROUTES].sort());
  });
});

describe('CSRF protection', () => {
  it('rejects a cross-site request to every form', async () => {
    const { server, operator } = await startWithOperator();

    const routes = await findAdmittingRoutes(server, operator, isForbidden, {
      'Sec-Fetch-Site': 'cross-site',
    });

    expect(routes.filter((route) => route.startsWith('POST'))).toEqual([]);
  });

  it.each([
    ['a sibling subdomain', '/admin/lists/stores/new', { 'Sec-Fetch-Site': 'same-site' }],
    ['a path in upper case', '/ADMIN/lists/stores/new', { 'Sec-Fetch-Site': 'cross-site' }],
    [
      'a browser that sends only Origin',
      '/admin/lists/stores/new',
      { Origin: 'https://a.example' },
    ],
  ])('rejects a form from %s', async (_, path, headers) => {
    const { server, operator } = await startWithOperator();

    const response = await server.http
      .post(path)
      .set({ Cookie: operator.cookie, ...headers })
      .type('form')
      .send(STORE_VALUES);

    expect(response.status).toBe(403);
    expect(response.text).toContain('veio de outro site');
    expect(createCatalog(server.database).listStores()).toEqual([]);
  });
});

describe('response headers', () => {
  it('allows only its own scripts and forms, and no framing', async () => {
    const server = await startTestServer();

    const { headers } = await server.http.get('/admin/sign-in');

    expect(headers['content-security-policy'].split(';')).toEqual([
      "default-src 'self'",
      "base-uri 'none'",
      "form-action 'self'",
      "frame-ancestors 'none'",
      "object-src 'none'",
    ]);
  });

  it('forbids caching the page of a code', async () => {
    const server = await startTestServer();

    const page = await submitPatient(await createStaffBrowser(server, { clinic: 'Pele Viva' }));

    expect(page.response.headers.get('Cache-Control')).toContain('no-store');
  });

  it('serves each file that the sign-in page and its stylesheets refer to', async () => {
    const server = await startTestServer();
    const listPaths = async (path: string) => {
      const { text } = await server.http.get(path).buffer();
      return [...text.matchAll(/(?:href="|src="|url\(['"]?)([^'")]+)/g)].map(([, reference]) =>
        new URL(reference, `${server.url}${path}`).href.replace(server.url, ''),
      );
    };
    const pagePaths = await listPaths('/admin/sign-in');
    const stylesheets = pagePaths.filter((path) => path.endsWith('.css'));
    const paths = [pagePaths, ...(await Promise.all(stylesheets.map(listPaths)))].flat();

    const responses = await Promise.all(paths.map((path) => server.http.get(path)));

    expect(paths).toContain('/admin/assets/fonts/inter.woff2');
    expect(responses.map(({ status }) => status)).toEqual(paths.map(() => 200));
  });
});
