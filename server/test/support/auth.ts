import { hashPassword } from '../../src/accounts/auth/password.js';
import type { TestServer } from './test-server.js';
import { createUser, getBirthDateForAge } from './users.js';

export const PHONE = '+5511912345678';
export const PASSWORD = 'correct-password';
export const GUARDIAN = { name: 'Marta Souza', phone: '+5521998765432', acknowledged: true };

export function requestSignUp(server: TestServer, fields: object = {}) {
  return server.http.post('/auth/signup').send({
    phone: PHONE,
    password: PASSWORD,
    birthDate: getBirthDateForAge(30),
    consentAccepted: true,
    disclaimerAccepted: true,
    ...fields,
  });
}

/** Signs up `PHONE` and returns the body for `POST /auth/verify`. */
export async function startSignUp(server: TestServer, fields: object = {}) {
  const { body } = await requestSignUp(server, fields).expect(200);
  return { verificationId: body.verificationId, code: server.smsSender.getLastCode(PHONE) };
}

/** Signs up `PHONE`, verifies it and returns the session. */
export async function completeSignUp(server: TestServer, fields: object = {}) {
  const verification = await startSignUp(server, fields);
  return (await server.http.post('/auth/verify').send(verification).expect(200)).body;
}

/** Inserts a signed-in user who has `PHONE` and `PASSWORD`. */
export async function createUserWithPassword(
  server: TestServer,
  options: Parameters<typeof createUser>[1] = {},
) {
  const passwordHash = await hashPassword(PASSWORD);
  return createUser(server, { phone: PHONE, passwordHash, ...options });
}

export function logIn(server: TestServer, fields: object = {}) {
  return server.http.post('/auth/login').send({ phone: PHONE, password: PASSWORD, ...fields });
}

export function getWrongCode(code: string | undefined) {
  return code === '000000' ? '000001' : '000000';
}

/** Sends `count` requests, one after another. */
export async function repeatRequest(count: number, send: (index: number) => PromiseLike<unknown>) {
  for (let index = 0; index < count; index++) await send(index);
}

export function countRows({ database }: TestServer, tableName: string) {
  return database.connection.prepare(`select count(*) from ${tableName}`).pluck().get();
}

/** Whether the bytes of the database hold `text`. */
export function isTextStored({ database }: TestServer, text: string) {
  return database.connection.serialize().includes(text);
}

export const NEW_PASSWORD = 'brand-new-password';

export function requestReset(server: TestServer, phone = PHONE) {
  return server.http.post('/auth/reset').send({ phone });
}

/** Requests a reset for `PHONE` and returns the body for `POST /auth/reset/confirm`. */
export async function startReset(server: TestServer) {
  const { body } = await requestReset(server).expect(200);
  const code = server.smsSender.getLastCode(PHONE);
  return { verificationId: body.verificationId, code, password: NEW_PASSWORD };
}

export function confirmReset(server: TestServer, body: object) {
  return server.http.post('/auth/reset/confirm').send(body);
}

/** The header with which the proxy on loopback forwards the request of client number `index`. */
export function createAddressHeader(index: number) {
  return { 'X-Forwarded-For': `192.0.2.${index}` };
}

export function createPhone(index: number) {
  return `+55219${88_000_000 + index}`;
}
