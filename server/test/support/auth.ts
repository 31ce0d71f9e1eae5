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
