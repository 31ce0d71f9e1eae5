import { addDays } from 'date-fns/addDays';
import { describe, expect, it, vi } from 'vitest';
import { createStaffBrowser, listStaffActions, submitPatient } from './support/admin.js';
import { countRows, isTextStored, PHONE } from './support/auth.js';
import { signUpWithCode } from './support/clinic-codes.js';
import { setCurrentTime, startTestServer } from './support/test-server.js';

async function startWithClinic() {
  const server = await startTestServer();
  const clinic = await createStaffBrowser(server, { name: 'Paula', clinic: 'Pele Viva' });
  return {
    server,
    clinic,
    getSmsCode: () => /de cl.nica (\w+)/.exec(server.smsSender.messages.at(-1).text)[1],
    listRows: async () => (await clinic.open('/admin/codes')).rows,
  };
}

describe("the clinic's form", () => {
  it('texts a code that gives the patient the typed analysis', async () => {
    const { server, clinic, getSmsCode } = await startWithClinic();

    await submitPatient(clinic, { skinType: 'oily', tone: '5', pores: '52' });

    const { token } = (await signUpWithCode(server, getSmsCode()).expect(200)).body;
    const { body } = await server.http.get('/analysis').auth(token, { type: 'bearer' });
    expect(body.items).toMatchObject([
      { source: 'clinic', skinType: 'oily', tone: 5, concerns: [{ key: 'pores', severity: 52 }] },
    ]);
  });

  it.each([
    ['17/05/1990', '(11) 91234-5678'],
    ['17/5/90', '11912345678'],
    ['17051990', '011 9 1234 5678'],
    ['17.05.1990', '+55 11 91234-5678'],
    [' 17 de maio de 1990 ', '5511912345678'],
    ['1990-05-17', '11 91234.5678'],
  ])('reads the date "%s" and the phone "%s"', async (birthDate, phone) => {
    const { server, clinic, listRows } = await startWithClinic();

    await submitPatient(clinic, { birthDate, phone });

    expect(server.smsSender.messages).toMatchObject([{ to: PHONE }]);
    expect(await listRows()).toEqual([expect.stringContaining('Nascimento em 17/05/1990')]);
  });

  it.each([
    ['birthDate', '31/02/1990', 'Confira a data'],
    ['birthDate', '05/17/1990', 'Confira a data'],
    ['birthDate', `01/01/${new Date().getFullYear() - 10}`, '13 anos ou mais'],
    ['phone', '91234-5678', 'Confira o celular'],
    ['phone', '(11) 3222-1234', 'Confira o celular'],
    ['texture', '640', 'de 0 a 100'],
  ])('rejects the %s "%s"', async (fieldName, value, expectedText) => {
    const { server, clinic } = await startWithClinic();

    const page = await submitPatient(clinic, { [fieldName]: value });

    expect(page.getError(fieldName)).toContain(expectedText);
    expect(countRows(server, 'clinic_codes')).toBe(0);
  });

  it('stores no code in clear', async () => {
    const { server, clinic, getSmsCode } = await startWithClinic();

    await submitPatient(clinic);

    expect(isTextStored(server, getSmsCode())).toBe(false);
  });

  it('shows a valid code when the SMS fails', async () => {
    const { server, clinic } = await startWithClinic();
    vi.spyOn(server.smsSender, 'send').mockRejectedValue(new Error('The gateway is down.'));

    const page = await submitPatient(clinic);

    expect(page.text).toContain('O SMS não foi enviado');
    expect((await signUpWithCode(server, page.getText('.issued-code'))).status).toBe(200);
  });

  it('requires a confirmation to replace an open code', async () => {
    const { server, clinic } = await startWithClinic();
    await submitPatient(clinic);

    const page = await submitPatient(clinic);

    expect(page.text).toContain('já tem um código que ainda não foi usado');
    expect(server.smsSender.messages).toHaveLength(1);
  });
});

describe("the clinic's list", () => {
  it('shows that a code was used', async () => {
    const { server, clinic, getSmsCode, listRows } = await startWithClinic();
    await submitPatient(clinic);

    await signUpWithCode(server, getSmsCode());

    expect(await listRows()).toEqual([expect.stringMatching(/Usado$/)]);
  });

  it('shows that a code expired', async () => {
    const { server, clinic } = await startWithClinic();
    await submitPatient(clinic);
    setCurrentTime(addDays(new Date(), 31));

    const colleague = await createStaffBrowser(server, { clinic: 'Pele Viva' });

    expect((await colleague.open('/admin/codes')).rows).toEqual([
      expect.stringMatching(/Vencido$/),
    ]);
  });

  it("omits another clinic's codes", async () => {
    const { server, listRows } = await startWithClinic();

    await submitPatient(await createStaffBrowser(server, { clinic: 'Outra Clínica' }));

    expect(await listRows()).toEqual([]);
  });

  it.each(['Reenviar', 'Cancelar'])("rejects %s on another clinic's code", async (label) => {
    const { server, clinic } = await startWithClinic();
    const otherClinic = await createStaffBrowser(server, { clinic: 'Outra Clínica' });
    const form = await (await submitPatient(otherClinic)).follow(label);

    const page = await clinic.load(form.createRequest(label));

    expect(page.response.status).toBe(404);
  });

  it('reissues a code to a corrected phone, and invalidates the first', async () => {
    const { server, clinic, getSmsCode } = await startWithClinic();
    const form = await (await submitPatient(clinic, { phone: '11912345670' })).follow('Reenviar');
    const firstCode = getSmsCode();

    await form.submit('Reenviar por SMS', { phone: '11912345678' });

    expect((await signUpWithCode(server, firstCode)).ok).toBe(false);
    expect((await signUpWithCode(server, getSmsCode())).body.user.phone).toBe(PHONE);
  });

  it('revokes a code', async () => {
    const { server, clinic, getSmsCode } = await startWithClinic();

    await (await (await submitPatient(clinic)).follow('Cancelar')).submit('Cancelar o código');

    expect((await signUpWithCode(server, getSmsCode())).ok).toBe(false);
    expect(listStaffActions(server)).toEqual(['Paula: code_issued', 'Paula: code_revoked']);
  });
});
