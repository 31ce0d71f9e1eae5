import { randomInt } from 'node:crypto';
import type { TEST_LOGINS } from '../../server/dev/test-logins';
import { API_URL } from './environment';

export const PASSWORD = 'senha-de-teste';

export interface ApiUser {
  token: string;
  userId: string;
  phone: string;
}

interface CallOptions {
  user?: Pick<ApiUser, 'token'>;
  body?: object;
  headers?: Record<string, string>;
}

/** Calls the API directly, to arrange a test or to read its outcome. Throws on an error status. */
export async function callApi(route: string, { user, body, headers }: CallOptions = {}) {
  const [method, path] = route.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      ...(user && { Authorization: `Bearer ${user.token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  if (!response.ok) throw new Error(`${route}: ${response.status} ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

export function createPhone() {
  return `+55119${randomInt(60_000_000, 80_000_000)}`;
}

export async function getSmsCode(phone: string): Promise<string> {
  return (await callApi(`GET /dev/sms-codes/${encodeURIComponent(phone)}`)).code;
}

/** Signs up an adult, or with `guardian` a minor. `profile: null` stops before Profile setup. */
export async function createUser({
  phone = createPhone(),
  age = 14,
  guardian = undefined as { name: string; phone: string } | undefined,
  profile = {} as object | null,
  hasAnalysisConsent = true,
  hasSeenSkinQuestions = true,
} = {}): Promise<ApiUser> {
  const { verificationId } = await callApi('POST /auth/signup', {
    body: {
      phone,
      password: PASSWORD,
      birthDate: guardian ? `${new Date().getFullYear() - age}-01-01` : '1995-03-20',
      guardian: guardian && { ...guardian, acknowledged: true },
      consentAccepted: true,
      disclaimerAccepted: true,
    },
  });
  const session = await callApi('POST /auth/verify', {
    body: { verificationId, code: await getSmsCode(phone) },
  });
  const user = { token: session.token, userId: session.user.id, phone };
  if (guardian && age < 16) {
    await callApi('POST /guardian/confirm', {
      user,
      body: { code: await getSmsCode(guardian.phone) },
    });
  }
  if (profile) {
    const body = { budget: 'mid', city: 'Recife, PE', sensitivities: [], ...profile };
    await callApi('PUT /me/profile', { user, body });
    if (hasSeenSkinQuestions)
      await callApi('PATCH /me/profile', { user, body: { hasSeenSkinQuestions } });
  }
  if (hasAnalysisConsent) await callApi('PUT /me/analysis-consent', { user });
  return user;
}

/** Signs in to a seeded account, which every test shares, so a test must not modify it. */
export async function logInAs(name: keyof typeof TEST_LOGINS): Promise<ApiUser> {
  const { logins, password } = await callApi('GET /dev/test-logins');
  const { phone } = logins[name];
  const { token, user } = await callApi('POST /auth/login', { body: { phone, password } });
  return { token, userId: user.id, phone };
}

export async function getSamplePhoto(query = '') {
  const response = await fetch(`${API_URL}/dev/sample-photo.jpg?${query}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Saves an analysis with one of the fake skin model's results. */
export async function createAnalysis(user: ApiUser, result = 'combination') {
  const body = new FormData();
  body.append('photo', new Blob([await getSamplePhoto()], { type: 'image/jpeg' }), 'photo.jpg');
  return callApi('POST /analysis', { user, body, headers: { 'x-fake-skin-result': result } });
}
