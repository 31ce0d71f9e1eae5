import { hashPassword } from '../../src/accounts/auth/password.js';
import { listAuditEntries } from '../../src/operations/audit/audit.queries.js';
import { ALL_ROWS } from '../../src/operations/search.queries.js';
import { updateStaff } from '../../src/operations/staff/staff.queries.js';
import { StaffService } from '../../src/operations/staff/staff.service.js';
import { Browser, type FieldValues, type UploadedFile } from './browser.js';
import { startTestServer, type TestServer } from './test-server.js';

export const STAFF_PASSWORD = 'uma frase comprida';

const passwordHash = await hashPassword(STAFF_PASSWORD);

let staffCount = 0;

/** By default an operator, and with `clinic` one of that clinic's staff. */
export function createStaff(
  server: TestServer,
  { name = 'Marina', clinic = undefined as string | undefined, hasTemporaryPassword = false } = {},
) {
  staffCount += 1;
  const role = clinic ? 'clinic' : 'operator';
  const fields = { email: `staff${staffCount}@example.com`, name, role, clinic };
  const { member } = server.app.get(StaffService).createStaff(fields, passwordHash, null);
  if (!hasTemporaryPassword) {
    updateStaff(server.database, member.id, { temporaryPasswordExpiresAt: null });
  }
  return member;
}

/** Submits the sign-in form in a new browser. */
export async function signIn(server: { url: string }, email: string, password = STAFF_PASSWORD) {
  const page = await new Browser(server.url).open('/admin/sign-in');
  return page.submit('Entrar', { email, password });
}

export async function createStaffBrowser(
  server: TestServer,
  options?: Parameters<typeof createStaff>[1],
) {
  return (await signIn(server, createStaff(server, options).email)).browser;
}

export async function startWithOperator(server?: TestServer) {
  server ??= await startTestServer();
  return { server, operator: await createStaffBrowser(server) };
}

/** Returns the preview, or the upload form with the file's error. */
export async function uploadSheet(
  operator: Browser,
  listName: string,
  content: UploadedFile['content'],
  values?: FieldValues,
) {
  const form = await operator.open(`/admin/imports/new/${listName}`);
  return form.submit('Ver o que vai mudar', { file: { name: 'janeiro.csv', content }, ...values });
}

/** Who did what, oldest first, without the commands that arranged the test. */
export function listStaffActions({ database }: TestServer): string[] {
  return listAuditEntries(database, undefined, ALL_ROWS)
    .items.flatMap(({ entry }) => (entry.staffName ? `${entry.staffName}: ${entry.action}` : []))
    .reverse();
}

export const PATIENT_VALUES = {
  phone: '(11) 91234-5678',
  birthDate: '17/05/1990',
  skinType: 'oily',
  tone: '5',
  texture: '64',
  oiliness: '71',
};

export async function submitPatient(clinic: Browser, values?: FieldValues) {
  const form = await clinic.open('/admin/codes/new');
  return form.submit('Enviar código por SMS', { ...PATIENT_VALUES, ...values });
}
