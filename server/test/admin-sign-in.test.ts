import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';
import {
  createStaff,
  createStaffBrowser,
  listStaffActions,
  signIn,
  STAFF_PASSWORD,
  startWithOperator,
} from './support/admin.js';
import { isTextStored, repeatRequest } from './support/auth.js';
import { Browser } from './support/browser.js';
import { startServerOnFile } from './support/database-file.js';
import { runCommand } from './support/run-command.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';

const SIGN_IN_TITLE = 'Entre no painel';
const NEW_PASSWORD = 'outra frase comprida';
const NEW_PASSWORD_VALUES = { newPassword: NEW_PASSWORD, repeatedPassword: NEW_PASSWORD };

describe('staff sign-in', () => {
  it('sets a secure, same-site cookie that scripts and the API do not receive', async () => {
    const server = await startTestServer();
    const credentials = { email: createStaff(server).email, password: STAFF_PASSWORD };

    const { headers } = await server.http.post('/admin/sign-in').type('form').send(credentials);

    expect(headers['set-cookie'][0].split('; ')).toEqual(
      expect.arrayContaining(['Secure', 'HttpOnly', 'SameSite=Strict', 'Path=/admin']),
    );
  });

  it('stores no session token in clear', async () => {
    const { server, operator } = await startWithOperator();

    expect(isTextStored(server, operator.cookie.split('=')[1])).toBe(false);
  });

  it('shows the same error for a wrong password and an unknown email', async () => {
    const server = await startTestServer();

    const wrongPassword = await signIn(server, createStaff(server).email, 'errada');
    const unknownEmail = await signIn(server, 'ninguem@example.com');

    expect(wrongPassword.text).toContain('E-mail ou senha incorretos');
    expect(unknownEmail.text).toBe(wrongPassword.text);
  });

  it('rejects the right password after 5 wrong ones', async () => {
    const server = await startTestServer();
    const { email } = createStaff(server);
    await repeatRequest(5, () => signIn(server, email.toUpperCase(), 'errada'));

    const page = await signIn(server, email);

    expect(page.response.status).toBe(429);
    expect(page.text).toContain('Tente de novo em 15 minutos');
  });

  it('lifts the limit after 15 minutes', async () => {
    const server = await startTestServer();
    const { email } = createStaff(server);
    await repeatRequest(5, () => signIn(server, email, 'errada'));
    setCurrentTime(addMinutes(new Date(), 16));

    expect((await signIn(server, email)).path).toBe('/admin');
  });

  it.each([
    ['/admin/lists/offers?view=stale', '/admin/lists/offers?view=stale'],
    ['https://other.example/admin/', '/admin'],
    ['//other.example', '/admin'],
  ])('redirects next=%s to %s', async (next, expectedLocation) => {
    const server = await startTestServer();
    const values = { email: createStaff(server).email, password: STAFF_PASSWORD, next };

    const { headers } = await server.http.post('/admin/sign-in').type('form').send(values);

    expect(headers.location).toBe(expectedLocation);
  });

  it('rejects a temporary password after 7 days', async () => {
    const server = await startTestServer();
    const { email } = createStaff(server, { hasTemporaryPassword: true });
    setCurrentTime(addDays(new Date(), 8));

    expect((await signIn(server, email)).title).toBe(SIGN_IN_TITLE);
  });
});

describe('a staff session', () => {
  it('expires after 12 hours', async () => {
    const { operator } = await startWithOperator();
    setCurrentTime(addHours(new Date(), 12));

    expect((await operator.open('/admin')).title).toBe(SIGN_IN_TITLE);
  });

  it('ends on the server at sign-out', async () => {
    const { server, operator } = await startWithOperator();
    const copy = Object.assign(new Browser(server.url), { cookie: operator.cookie });

    await (await operator.open('/admin')).submit('Sair');

    expect((await copy.open('/admin')).title).toBe(SIGN_IN_TITLE);
  });

  it('keeps a form that is sent after its end, for a retry after signing in', async () => {
    const { server, operator } = await startWithOperator();
    const form = await operator.open('/admin/lists/stores/new');
    operator.cookie = '';
    const errorPage = await form.submit('Salvar', { store: 'Loja Nova', host: 'nova.example.com' });
    operator.cookie = (await createStaffBrowser(server)).cookie;

    const page = await errorPage.submit('Enviar de novo');

    expect(page.title).toBe('Loja Nova');
  });
});

describe('a password change', () => {
  it('ends the other sessions', async () => {
    const server = await startTestServer();
    const { email } = createStaff(server);
    const [current, other] = [await signIn(server, email), await signIn(server, email)];
    const form = await current.follow('Trocar senha');

    const page = await form.submit('Salvar senha', {
      currentPassword: STAFF_PASSWORD,
      ...NEW_PASSWORD_VALUES,
    });

    expect(page.text).toContain('Senha alterada');
    expect((await other.browser.open('/admin')).title).toBe(SIGN_IN_TITLE);
  });

  it('requires the current password', async () => {
    const { operator } = await startWithOperator();
    const form = await operator.open('/admin/password');

    const page = await form.submit('Salvar senha', {
      currentPassword: 'x',
      ...NEW_PASSWORD_VALUES,
    });

    expect(page.getError('currentPassword')).toBe('A senha atual não confere.');
  });
});

describe('staff accounts', () => {
  it('creates an account by command, with an argon2id hash of a temporary password', async () => {
    const server = await startServerOnFile();

    const { output } = await runCommand(
      { DATABASE_PATH: server.databasePath },
      'create-staff',
      'clinic',
      'Paula@example.com',
      'Paula',
      '--clinic',
      'Pele Viva',
    );

    const [, password] = /password: (\S+)/.exec(output);
    const hash = server.database.connection
      .prepare('select password_hash from staff')
      .pluck()
      .get();
    expect(hash).toMatch(/^\$argon2id\$/);
    expect((await signIn(server, 'paula@example.com', password)).title).toBe('Crie a sua senha');
  });

  it('signs out a disabled account and rejects its password', async () => {
    const { server, operator } = await startWithOperator();
    const { id, email } = createStaff(server, { clinic: 'Pele Viva' });
    const { browser: clinic } = await signIn(server, email);

    await (await operator.open(`/admin/team/${id}/disable`)).submit('Desativar acesso');

    expect((await clinic.open('/admin/codes')).title).toBe(SIGN_IN_TITLE);
    expect((await signIn(server, email)).title).toBe(SIGN_IN_TITLE);
  });

  it('gives a clinic a temporary password', async () => {
    const { server, operator } = await startWithOperator();
    const { id, email } = createStaff(server, { clinic: 'Pele Viva' });
    const form = await operator.open(`/admin/team/${id}/reset-password`);

    const page = await form.submit('Criar senha provisória');

    expect((await signIn(server, email, page.getText('.secret'))).title).toBe('Crie a sua senha');
  });

  it("rejects a reset of another operator's password", async () => {
    const { server, operator } = await startWithOperator();
    const path = `/admin/team/${createStaff(server).id}/reset-password`;

    const page = await operator.load({ path, body: new URLSearchParams() });

    expect(page.response.status).toBe(404);
    expect(listStaffActions(server)).toEqual([]);
  });
});
