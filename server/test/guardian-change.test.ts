import { describe, expect, it } from 'vitest';
import { getWrongCode, GUARDIAN } from './support/auth.js';
import { bookSlot } from './support/booking.js';
import { type Family, listMinorIds, readBody, setControls, startFamily } from './support/family.js';
import { startTestServer } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

const NEW_PHONE = '+5531988887777';

function confirmChange(minor: TestUser, codes: object) {
  return minor.http.post('/guardian/change/confirm').send({ name: 'Paulo Souza', ...codes });
}

async function requestCodes({ server, guardian, minor }: Family, phone = NEW_PHONE) {
  await minor.http.post('/guardian/change').send({ phone }).expect(200);
  return {
    newGuardianCode: server.smsSender.getLastCode(phone),
    currentGuardianCode: server.smsSender.getLastCode(guardian.phone),
  };
}

describe('a change of guardian', () => {
  it("moves the minor to the new guardian with both phones' codes", async () => {
    const family = await startFamily();
    const newGuardian = createUser(family.server, { phone: NEW_PHONE });

    const response = await confirmChange(family.minor, await requestCodes(family));

    expect(response.body).toMatchObject({
      status: 'active',
      guardian: { name: 'Paulo Souza', phone: NEW_PHONE },
    });
    expect(await listMinorIds(newGuardian)).toEqual([family.minor.id]);
    expect(await listMinorIds(family.guardian)).toEqual([]);
  });

  it('names the end of the new phone to the current guardian', async () => {
    const family = await startFamily();

    await requestCodes(family);

    expect(family.server.smsSender.messages).toContainEqual({
      to: family.guardian.phone,
      text: expect.stringContaining('outro responsavel (final 7777)'),
    });
  });

  it.each([
    ['without', undefined],
    ['with a wrong', '000000'],
  ])("is rejected %s current guardian's code", async (_, wrongCode) => {
    const family = await startFamily();
    const codes = await requestCodes(family);
    const currentGuardianCode = wrongCode && getWrongCode(codes.currentGuardianCode);

    const response = await confirmChange(family.minor, { ...codes, currentGuardianCode });

    expect(response.body.errorCode).toBe('invalid_current_guardian_code');
    expect(await listMinorIds(family.guardian)).toEqual([family.minor.id]);
  });

  it("is rejected with a wrong new guardian's code", async () => {
    const family = await startFamily();
    const codes = await requestCodes(family);
    const newGuardianCode = getWrongCode(codes.newGuardianCode);

    const response = await confirmChange(family.minor, { ...codes, newGuardianCode });

    expect(response.body.errorCode).toBe('invalid_code');
  });

  it("does not accept the current guardian's code for another phone", async () => {
    const family = await startFamily();
    const { currentGuardianCode } = await requestCodes(family);
    const { newGuardianCode } = await requestCodes(family, '+5541988886666');

    const response = await confirmChange(family.minor, { newGuardianCode, currentGuardianCode });

    expect(response.body.errorCode).toBe('invalid_current_guardian_code');
  });

  it('gives the new guardian the open requests, and no earlier setting or history', async () => {
    const family = await startFamily();
    const newGuardian = createUser(family.server, { phone: NEW_PHONE });
    await setControls(family, { nickname: 'Ju', areStoreLinksAllowed: true }).expect(204);
    await bookSlot(family.minor, family.slot).expect(201);

    await confirmChange(family.minor, await requestCodes(family)).expect(200);

    expect((await readBody(newGuardian, '/family')).minors).toMatchObject([
      {
        nickname: null,
        controls: { areStoreLinksAllowed: false },
        requests: [{ status: 'awaiting_guardian' }],
        events: [{ kind: 'link_started' }],
      },
    ]);
  });

  it('keeps the link and its controls when the phone is the same', async () => {
    const family = await startFamily();
    await setControls(family, { dailyLimitMinutes: 30 }).expect(204);
    const { newGuardianCode } = await requestCodes(family, family.guardian.phone);

    await confirmChange(family.minor, { newGuardianCode }).expect(200);

    expect(await readBody(family.minor, '/supervision')).toMatchObject({
      linkStatus: 'linked',
      controls: { dailyLimitMinutes: 30 },
    });
  });

  it('needs no code from a phone that was never verified', async () => {
    const server = await startTestServer();
    const minor = createUser(server, { age: 17 });
    await minor.http.put('/guardian').send(GUARDIAN).expect(200);

    const request = await minor.http.post('/guardian/change').send({ phone: NEW_PHONE });
    const newGuardianCode = server.smsSender.getLastCode(NEW_PHONE);

    expect(request.body).toEqual({ needsCurrentGuardianCode: false });
    expect((await confirmChange(minor, { newGuardianCode })).body.guardian.phone).toBe(NEW_PHONE);
  });

  it("rejects the minor's own phone", async () => {
    const { minor } = await startFamily();

    const response = await minor.http.post('/guardian/change').send({ phone: minor.phone });

    expect(response.body.errorCode).toBe('guardian_phone_not_distinct');
  });

  it('is rejected for an adult', async () => {
    const { guardian } = await startFamily();

    const response = await guardian.http.post('/guardian/change').send({ phone: NEW_PHONE });

    expect(response.body.errorCode).toBe('no_guardian');
  });
});
