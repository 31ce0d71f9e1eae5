import { type Page, request } from '@playwright/test';
import { type ApiUser, createPhone, getSamplePhoto, PASSWORD } from '../support/api';
import { API_URL } from '../support/environment';
import type { AdminServer } from './server';

/** Sends the preview's requests to `server`. Playwright adds the CORS headers that production lacks. */
export function connectApp(page: Page, server: AdminServer) {
  return page.route(`${API_URL}/**`, async (route) => {
    const url = route.request().url().replace(API_URL, server.url);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
}

/** Signs up an adult on the lowest budget, and has the real model analyse a photo. */
export async function createAnalysedUser(server: AdminServer): Promise<ApiUser> {
  const api = await request.newContext({ baseURL: server.url, failOnStatusCode: true });
  const post = async (path: string, data: object) => (await api.post(path, { data })).json();
  const phone = createPhone();
  const { verificationId } = await post('/auth/signup', {
    phone,
    password: PASSWORD,
    birthDate: '1995-03-20',
    consentAccepted: true,
    disclaimerAccepted: true,
  });
  const code = /\d{6}/.exec(server.getLastSms(phone))?.[0];
  const { token, user } = await post('/auth/verify', { verificationId, code });

  const headers = { Authorization: `Bearer ${token}` };
  const profile = { budget: 'low', city: 'Recife, PE', sensitivities: [] };
  await api.put('/me/profile', { headers, data: profile });
  await api.put('/me/analysis-consent', { headers });
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await getSamplePhoto() };
  await api.post('/analysis', { headers, multipart: { photo } });
  await api.dispose();
  return { token, userId: user.id, phone };
}
