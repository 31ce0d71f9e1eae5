import { guardians } from '../../src/accounts/users/guardians.tables.js';
import { JobRunner } from '../../src/database/job-runner.js';
import { createProfessional, createSlot } from './booking.js';
import {
  sendQueuedMessages,
  setCurrentTime,
  startTestServer,
  type TestServer,
} from './test-server.js';
import { createUser, type TestUser } from './users.js';

type UserOptions = Parameters<typeof createUser>[1];

/** The last minute before a birthday on 20 March in São Paulo, and its first. */
export const BIRTHDAY_EVE = '2027-03-20T02:59:00.000Z';
export const BIRTHDAY = '2027-03-20T03:00:00.000Z';

/** Inserts a signed-in minor, by default of 14, who is linked to `guardian`. */
export function createLinkedMinor(server: TestServer, guardian: TestUser, options?: UserOptions) {
  const minor = createUser(server, { age: 14, ...options });
  const now = new Date().toISOString();
  server.database.orm
    .insert(guardians)
    .values({
      userId: minor.id,
      name: 'Marta Souza',
      phone: guardian.phone,
      mode: 'supervision',
      confirmedAt: now,
      phoneVerifiedAt: now,
      guardianUserId: guardian.id,
      linkedAt: now,
    })
    .run();
  return minor;
}

/** A guardian without a profile, a linked minor, and a dermatologist with a free slot. */
export async function startFamily(minorOptions?: UserOptions, server?: TestServer) {
  server ??= await startTestServer();
  const guardian = createUser(server, { age: 40, profile: null });
  const minor = createLinkedMinor(server, guardian, minorOptions);
  const professional = createProfessional(server);
  const slot = createSlot(server, professional.row);
  return { server, guardian, minor, professional, slot, minorPath: `/family/minors/${minor.id}` };
}

export type Family = Awaited<ReturnType<typeof startFamily>>;

/** Starts at `BIRTHDAY_EVE`, one minute before the minor turns `age`. */
export function startFamilyBeforeBirthday(age: number) {
  setCurrentTime(BIRTHDAY_EVE);
  return startFamily({ birthDate: `${2027 - age}-03-20` });
}

export function setControls({ guardian, minorPath }: Family, changes: object) {
  return guardian.http.patch(minorPath).send(changes);
}

/** Approves by default, and allows no sharing. */
export function decideRequest(
  { guardian, minorPath }: Family,
  { id, startsAt }: { id: string; startsAt: string },
  decision = {},
) {
  return guardian.http
    .post(`${minorPath}/appointments/${id}/decision`)
    .send({ isApproved: true, startsAt, ...decision });
}

export async function readBody(user: TestUser, path: string) {
  return (await user.http.get(path).expect(200)).body;
}

export async function listMinorIds(user: TestUser): Promise<string[]> {
  return (await readBody(user, '/family')).minors.map(({ id }) => id);
}

/** The kinds in the minor's history, oldest first. */
export async function listEventKinds(minor: TestUser): Promise<string[]> {
  return (await readBody(minor, '/supervision')).events.map(({ kind }) => kind).reverse();
}

export async function listTextsTo(server: TestServer, { phone }: { phone: string | null }) {
  const messages = await sendQueuedMessages(server);
  return messages.filter(({ to }) => to === phone).map(({ text }) => text);
}

export function runJob({ app }: TestServer, name: string) {
  const jobs = app.get(JobRunner).listJobs();
  return jobs.find((job) => job.name === name).invoke();
}
