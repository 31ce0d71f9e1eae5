import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';
import {
  completeSignUp,
  confirmReset,
  createAddressHeader,
  createPhone,
  createUserWithPassword,
  logIn,
  repeatRequest,
  requestReset,
  requestSignUp,
  startReset,
} from './support/auth.js';
import { setCurrentTime, startTestServer, type TestServer } from './support/test-server.js';

function guessPassword(server: TestServer, addressIndex: number) {
  return logIn(server, { password: 'wrong-password' }).set(createAddressHeader(addressIndex));
}

/** A stranger has used every reset code of `PHONE`, and its recovery code has been sent. */
async function startWithSpentResets() {
  const server = await startTestServer();
  await createUserWithPassword(server);
  await repeatRequest(5, () => requestReset(server).expect(200));
  return server;
}

describe('wrong passwords for a phone', () => {
  it('from one address never block its holder at another', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);
    for (const minutes of [0, 15, 15, 15, 15]) {
      setCurrentTime(addMinutes(new Date(), minutes));
      await repeatRequest(11, () => guessPassword(server, 1));
    }

    await logIn(server).set(createAddressHeader(2)).expect(200);
  });

  it('are limited to 50 an hour across addresses', async () => {
    const server = await startTestServer();

    await repeatRequest(50, (index) => guessPassword(server, index).expect(400));

    await guessPassword(server, 50).expect(429);
  });
});

describe('the recovery code', () => {
  it('admits the holder after a stranger has reached every other limit', async () => {
    const server = await startWithSpentResets();
    await repeatRequest(50, (index) => guessPassword(server, index));
    await repeatRequest(6, () => requestSignUp(server));
    const reset = await startReset(server);
    await repeatRequest(20, () => confirmReset(server, { ...reset, code: '0'.repeat(12) }));

    const response = await confirmReset(server, reset);

    expect(response.body).toHaveProperty('token');
  });

  it('is sent once, however many resets follow', async () => {
    const server = await startWithSpentResets();

    await repeatRequest(10, () => requestReset(server).expect(200));

    expect(server.smsSender.messages).toHaveLength(5);
  });

  it('works once', async () => {
    const server = await startWithSpentResets();
    const reset = await startReset(server);
    await confirmReset(server, reset).expect(200);

    expect((await confirmReset(server, reset)).body.errorCode).toBe('code_expired');
  });

  it('expires after 24 hours', async () => {
    const server = await startWithSpentResets();
    const reset = await startReset(server);
    setCurrentTime(addHours(new Date(), 24));

    expect((await confirmReset(server, reset)).body.errorCode).toBe('code_expired');
  });

  it('reaches a phone whose resets a stranger used before it had an account', async () => {
    const server = await startTestServer();
    await repeatRequest(5, () => requestReset(server));
    await completeSignUp(server);

    await confirmReset(server, await startReset(server)).expect(200);
  });
});

it('lets 40 people behind one address sign up within a minute by default', async () => {
  const server = await startTestServer({ environment: { AUTH_REQUESTS_PER_MINUTE: undefined } });

  await repeatRequest(40, (index) =>
    requestSignUp(server, { phone: createPhone(index) }).expect(200),
  );
});
