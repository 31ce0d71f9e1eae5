import { SAMPLE_CLINIC_PATIENT } from '../../dev/seed/seed-clinic-code.js';
import { issueClinicCode } from '../../src/clinic-codes/issue-clinic-code.js';
import { PASSWORD, PHONE } from './auth.js';
import type { TestServer } from './test-server.js';

/** Issues a code, by default for an adult with `PHONE`. */
export function issueCode(
  server: TestServer,
  patient: Partial<Parameters<typeof issueClinicCode>[1]> = {},
) {
  const fields = { ...SAMPLE_CLINIC_PATIENT, phone: PHONE, ...patient };
  return issueClinicCode(server.database, fields).code;
}

export function signUpWithCode(server: TestServer, code: string) {
  const body = { code, password: PASSWORD, consentAccepted: true, disclaimerAccepted: true };
  return server.http.post('/auth/clinic-code').send(body);
}
