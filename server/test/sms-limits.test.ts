import { describe, expect, it, vi } from 'vitest';
import { UnconfirmedSmsError } from '../src/sms/sms-sender.js';
import {
  completeSignUp,
  createAddressHeader,
  createPhone,
  createUserWithPassword,
  GUARDIAN,
  PHONE,
  repeatRequest,
  requestReset,
  requestSignUp,
} from './support/auth.js';
import { setCurrentTime, startTestServer, type TestServer } from './support/test-server.js';
import { createUser, getBirthDateForAge } from './support/users.js';

const PORTUGUESE_PHONE = '+351912345678';
const SATELLITE_PHONE = '+881612345678';

function signUpFrom(server: TestServer, addressIndex: number, phoneIndex: number) {
  const phone = createPhone(phoneIndex);
  return requestSignUp(server, { phone }).set(createAddressHeader(addressIndex));
}

/** The gateway delivers each message, and its response times out. */
function makeGatewayTimeOut({ smsSender }: TestServer) {
  vi.spyOn(smsSender, 'send').mockImplementation(async (message) => {
    smsSender.messages.push(message);
    throw new UnconfirmedSmsError('Timed out.');
  });
}

describe('SMS_COUNTRIES', () => {
  it.each([
    { phone: PORTUGUESE_PHONE },
    { phone: SATELLITE_PHONE },
    { birthDate: getBirthDateForAge(14), guardian: { ...GUARDIAN, phone: PORTUGUESE_PHONE } },
  ])('by default rejects a sign-up with %j', async (fields) => {
    const server = await startTestServer();

    const response = await requestSignUp(server, fields);

    expect(response.body.errorCode).toBe('phone_country_not_supported');
    expect(server.smsSender.messages).toEqual([]);
  });

  it("by default rejects a correction to a guardian's foreign phone", async () => {
    const minor = createUser(await startTestServer(), { age: 14 });

    const response = await minor.http
      .put('/guardian')
      .send({ ...GUARDIAN, phone: PORTUGUESE_PHONE });

    expect(response.body.errorCode).toBe('phone_country_not_supported');
  });

  it('admits a listed country', async () => {
    const server = await startTestServer({ environment: { SMS_COUNTRIES: 'br, PT' } });

    await requestSignUp(server, { phone: PORTUGUESE_PHONE }).expect(200);
  });

  it('does not stop the reset of an existing foreign account', async () => {
    const server = await startTestServer();
    createUser(server, { phone: PORTUGUESE_PHONE });

    await requestReset(server, PORTUGUESE_PHONE).expect(200);

    expect(server.smsSender.getLastCode(PORTUGUESE_PHONE)).toMatch(/^\d{6}$/);
  });
});

describe('SMS_DAILY_BUDGET', () => {
  /** Spends the 4 messages for new phones of a budget of 10, at 21:00 in São Paulo. */
  async function startWithSpentPool() {
    const server = await startTestServer({ environment: { SMS_DAILY_BUDGET: '10' } });
    setCurrentTime('2027-01-11T00:00:00Z');
    await repeatRequest(4, (index) => signUpFrom(server, index, index).expect(200));
    return server;
  }

  it('rejects a sign-up until midnight once its pool is spent', async () => {
    const response = await requestSignUp(await startWithSpentPool());

    expect(response.body).toMatchObject({ statusCode: 503, errorCode: 'sms_budget_spent' });
    expect(response.headers['retry-after']).toBe(String(3 * 3600));
  });

  it('is renewed at midnight in São Paulo', async () => {
    const server = await startWithSpentPool();
    setCurrentTime('2027-01-11T03:00:00Z');

    await requestSignUp(server).expect(200);
  });

  it('still sends a reset code after sign-ups have spent their pool', async () => {
    const server = await startWithSpentPool();
    await createUserWithPassword(server);

    await requestReset(server).expect(200);

    expect(server.smsSender.getLastCode(PHONE)).toMatch(/^\d{6}$/);
  });

  it('stops one address at half of a pool, and keeps the rest for others', async () => {
    const server = await startTestServer({ environment: { SMS_DAILY_BUDGET: '60' } });
    await repeatRequest(12, (index) => signUpFrom(server, 1, index).expect(200));

    await signUpFrom(server, 1, 12).expect(429);
    await signUpFrom(server, 2, 12).expect(200);
  });

  it('is not spent by resets for unknown phones', async () => {
    const server = await startTestServer({ environment: { SMS_DAILY_BUDGET: '10' } });
    await createUserWithPassword(server);
    await repeatRequest(3, (index) => requestReset(server, createPhone(index)).expect(200));

    expect((await requestReset(server)).body.codeLength).toBe(6);
  });
});

describe('a reset for an unknown phone', () => {
  async function listCodeLengths(server: TestServer) {
    const codeLengths = [];
    await repeatRequest(6, async () =>
      codeLengths.push((await requestReset(server)).body.codeLength),
    );
    return codeLengths;
  }

  it('sends nothing', async () => {
    const server = await startTestServer();

    await listCodeLengths(server);

    expect(server.smsSender.messages).toEqual([]);
  });

  it('returns the same responses as for a known phone', async () => {
    const serverWithUser = await startTestServer();
    await createUserWithPassword(serverWithUser);

    expect(await listCodeLengths(await startTestServer())).toEqual(
      await listCodeLengths(serverWithUser),
    );
  });

  it('returns 502 while the gateway fails, as for a known phone', async () => {
    const server = await startTestServer();
    await createUserWithPassword(server);
    server.smsSender.isFailing = true;
    await requestReset(server).expect(502);

    await requestReset(server, createPhone(1)).expect(502);
  });
});

describe("a phone's SMS count", () => {
  it('survives the deletion of its account', async () => {
    const server = await startTestServer();
    await repeatRequest(5, async () => {
      const { token } = await completeSignUp(server);
      await server.http.delete('/me').auth(token, { type: 'bearer' }).expect(204);
    });

    expect((await requestSignUp(server)).body.errorCode).toBe('too_many_sms');
  });

  it('includes a message whose gateway request timed out', async () => {
    const server = await startTestServer();
    makeGatewayTimeOut(server);
    await repeatRequest(5, () => requestSignUp(server));

    expect((await requestSignUp(server)).body.errorCode).toBe('too_many_sms');
  });
});

it('accepts a code whose gateway request timed out', async () => {
  const server = await startTestServer();
  makeGatewayTimeOut(server);

  expect((await completeSignUp(server)).user.phone).toBe(PHONE);
});
