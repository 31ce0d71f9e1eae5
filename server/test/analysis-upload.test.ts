import { once } from 'node:events';
import { type IncomingMessage, request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeReading } from '../dev/fake-skin-model.js';
import { analyses } from '../src/analysis/analysis.tables.js';
import { MAX_PHOTO_BYTES } from '../src/analysis/photo-upload.guard.js';
import { UPLOAD_BUDGET_BYTES } from '../src/analysis/upload-storage.js';
import type { SkinModel } from '../src/skin-model/skin-model.js';
import { requestFakeAnalysis, uploadPhoto } from './support/analyses.js';
import { startTestServer, type TestServer } from './support/test-server.js';
import { createUser, type TestUser } from './support/users.js';

function createSkinModel(analyze: SkinModel['analyze']): SkinModel {
  return { start: async () => undefined, stop: async () => undefined, analyze };
}

/** A model that succeeds, but only after `interrupt` has run. */
function createInterruptedModel(interrupt: (signal: AbortSignal) => unknown) {
  return createSkinModel(
    vi.fn(async (_photo, signal) => {
      await interrupt(signal);
      return { status: 'measured', reading: createFakeReading() } as const;
    }),
  );
}

function listRows(server: TestServer) {
  return server.database.orm.select().from(analyses).all();
}

/** Sends the headers of an upload and none of its body. Resolves once the server has them. */
async function startStalledUpload(server: TestServer, user: TestUser, bodyBytes: number) {
  const request = createRequest(`${server.url}/analysis`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'multipart/form-data; boundary=boundary',
      'Content-Length': bodyBytes,
      Expect: '100-continue',
    },
  });
  const response = new Promise<IncomingMessage>((resolve) => request.on('response', resolve));
  request.on('error', () => undefined);
  onTestFinished(() => void request.destroy());
  await once(request, 'continue');
  return { request, response };
}

const PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
const LAST_BOUNDARY = '\r\n--boundary--';

/** Eight uploads that together exceed the budget, and stall before their last boundary. */
function exceedUploadBudget(server: TestServer) {
  const photo = Buffer.alloc(UPLOAD_BUDGET_BYTES / 7);
  const bodyBytes = PART_HEADER.length + photo.length + LAST_BOUNDARY.length;
  return Promise.all(
    Array.from({ length: 8 }, async () => {
      const upload = await startStalledUpload(server, createUser(server), bodyBytes);
      upload.request.write(PART_HEADER);
      await new Promise((resolve) => upload.request.write(photo, resolve));
      return upload;
    }),
  );
}

describe('POST /analysis with an invalid upload', () => {
  it('returns photo_missing for a JSON body', async () => {
    const user = createUser(await startTestServer());

    const response = await user.http.post('/analysis').send({ photo: 'text' });

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'photo_missing' });
  });

  it('returns photo_empty for a file of 0 bytes', async () => {
    const user = createUser(await startTestServer());

    const response = await uploadPhoto(user, Buffer.alloc(0));

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'photo_empty' });
  });

  it('accepts a photo of exactly the size limit', async () => {
    const user = createUser(await startTestServer());

    const response = await uploadPhoto(user, Buffer.alloc(MAX_PHOTO_BYTES)).set(
      'x-fake-skin-result',
      'combination',
    );

    expect(response.status).toBe(201);
  });

  it('names the limit for a photo one byte above it', async () => {
    const user = createUser(await startTestServer());

    const response = await uploadPhoto(user, Buffer.alloc(MAX_PHOTO_BYTES + 1));

    expect(response.body).toEqual({
      statusCode: 413,
      errorCode: 'photo_too_large',
      message: 'photo: exceeds the limit of 10485760 bytes.',
    });
  });

  it('rejects a declared length above the limit before the body arrives', async () => {
    const server = await startTestServer();

    const { response } = await startStalledUpload(server, createUser(server), 2 * MAX_PHOTO_BYTES);

    expect(await json(await response)).toMatchObject({ errorCode: 'photo_too_large' });
  });

  it('rejects a second file', async () => {
    const user = createUser(await startTestServer());

    const response = await uploadPhoto(user).attach('photo', Buffer.from('other'), 'other.jpg');

    expect(response.body).toMatchObject({
      statusCode: 400,
      message: expect.stringMatching(/Too many files/),
    });
  });

  it('rejects a multipart body that ends early', async () => {
    const user = createUser(await startTestServer());

    const response = await user.http
      .post('/analysis')
      .set('Content-Type', 'multipart/form-data; boundary=b')
      .send('--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc');

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'invalid_request' });
  });
});

describe('POST /analysis under load', () => {
  it('returns 503 with Retry-After when the model queue is full', async () => {
    const skinModel = createSkinModel(async () => ({ status: 'queue_full' }));
    const user = createUser(await startTestServer({ skinModel }));

    const response = await uploadPhoto(user);

    expect(response.body).toMatchObject({ statusCode: 503, errorCode: 'analysis_busy' });
    expect(response.headers['retry-after']).toBe('5');
  });

  it('accepts a photo while other uploads have sent only their headers', async () => {
    const server = await startTestServer();
    for (let index = 0; index < 20; index++) {
      await startStalledUpload(server, createUser(server), MAX_PHOTO_BYTES);
    }

    const response = await requestFakeAnalysis(createUser(server));

    expect(response.status).toBe(201);
  });

  it('accepts a photo while large uploads stall before their end', async () => {
    const server = await startTestServer();
    await exceedUploadBudget(server);

    const response = await requestFakeAnalysis(createUser(server));

    expect(response.status).toBe(201);
  });

  it('returns 503 to an upload that exceeds the memory budget', async () => {
    const skinModel = createInterruptedModel((signal) => once(signal, 'abort'));
    const uploads = await exceedUploadBudget(await startTestServer({ skinModel }));

    for (const { request } of uploads) request.end(LAST_BOUNDARY);

    const firstResponse = await Promise.race(uploads.map(({ response }) => response));
    expect(await json(firstResponse)).toMatchObject({ errorCode: 'analysis_busy' });
  });

  it('releases the budget of uploads that disconnect', async () => {
    const server = await startTestServer();
    const sendLargestPhoto = () =>
      uploadPhoto(createUser(server), Buffer.alloc(MAX_PHOTO_BYTES)).set(
        'x-fake-skin-result',
        'combination',
      );

    for (const { request } of await exceedUploadBudget(server)) request.destroy();

    await expect.poll(async () => (await sendLargestPhoto()).status, { timeout: 30_000 }).toBe(201);
  });

  it('releases the budget of uploads that complete', async () => {
    const user = createUser(await startTestServer());
    const photo = Buffer.alloc(UPLOAD_BUDGET_BYTES / 8);
    const statuses = new Set<number>();

    for (let index = 0; index < 9; index++) {
      statuses.add(
        (await uploadPhoto(user, photo).set('x-fake-skin-result', 'combination')).status,
      );
    }

    expect([...statuses]).toEqual([201]);
  });
});

describe('POST /analysis that is interrupted while the model runs', () => {
  it('returns 504 and saves nothing after the 20 s timeout', async () => {
    const timeout = new AbortController();
    const createTimeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
    onTestFinished(() => createTimeout.mockRestore());
    const server = await startTestServer({
      skinModel: createInterruptedModel(() => timeout.abort()),
    });

    const response = await uploadPhoto(createUser(server));

    expect(createTimeout).toHaveBeenCalledWith(20_000);
    expect(response.body).toMatchObject({ statusCode: 504, errorCode: 'analysis_timeout' });
    expect(listRows(server)).toEqual([]);
  });

  it('saves nothing after the client disconnects', async () => {
    const skinModel = createInterruptedModel((signal) => {
      upload.abort();
      return once(signal, 'abort');
    });
    const server = await startTestServer({ skinModel });
    const upload = uploadPhoto(createUser(server));

    await expect(upload).rejects.toThrow('Aborted');
    await vi.waitFor(() => expect(skinModel.analyze).toHaveResolved(), { timeout: 10_000 });

    expect(listRows(server)).toEqual([]);
  });

  it.each([
    ['the consent is revoked', '/me/analysis-consent'],
    ['the account is deleted', '/me'],
  ])('saves nothing after %s', async (_name, deletedPath) => {
    const skinModel = createInterruptedModel(() => user.http.delete(deletedPath));
    const server = await startTestServer({ skinModel });
    const user: TestUser = createUser(server);

    const response = await uploadPhoto(user);

    expect(response.body).toMatchObject({ statusCode: 403, errorCode: 'consent_required' });
    expect(listRows(server)).toEqual([]);
  });
});
