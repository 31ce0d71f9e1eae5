import { readdirSync, watch } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { renderSyntheticFace } from '../dev/synthetic-face/render-synthetic-face.js';
import { createSkinModel } from '../src/skin-model/create-skin-model.js';
import type { SkinModel } from '../src/skin-model/skin-model.js';
import { listAnalysisIds, uploadPhoto } from './support/analyses.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const DATABASE_FILE_NAME = /^vico\.sqlite(-wal|-shm)?$/;

function startServerWithRealModel(environment?: Record<string, string>) {
  return startTestServer({
    environment,
    skinModel: createSkinModel({ workerCount: 1, queueLimit: 1 }),
  });
}

/** Holds the first `photoCount` photos until all have arrived, and then submits them together. */
function submitPhotosTogether(skinModel: SkinModel, photoCount: number): SkinModel {
  const pendingSubmissions: (() => void)[] = [];
  return {
    start: () => skinModel.start(),
    stop: () => skinModel.stop(),
    async analyze(...parameters) {
      await new Promise<void>((resolve) => {
        if (pendingSubmissions.push(resolve) >= photoCount)
          pendingSubmissions.forEach((submitPhoto) => submitPhoto());
      });
      return skinModel.analyze(...parameters);
    },
  };
}

/** Uploads five photos to a pool that holds two: one in its worker and one in its queue. */
async function floodRealModel() {
  const skinModel = submitPhotosTogether(createSkinModel({ workerCount: 1, queueLimit: 1 }), 5);
  const user = createUser(await startTestServer({ skinModel }));
  const photo = await renderSyntheticFace();
  const responses = await Promise.all(Array.from({ length: 5 }, () => uploadPhoto(user, photo)));
  return { user, photo, responses };
}

function setWorkingDirectory(directory: string) {
  const previousDirectory = process.cwd();
  process.chdir(directory);
  onTestFinished(() => process.chdir(previousDirectory));
}

/** Must precede the start of the server, because a worker thread copies the environment. */
function setTemporaryAndHomeDirectory(directory: string) {
  vi.stubEnv('TMPDIR', directory).stubEnv('HOME', directory);
  onTestFinished(() => void vi.unstubAllEnvs());
}

/** Collects the name of every file that changes in `directory`, even one deleted at once. */
function watchFileNames(directory: string) {
  const fileNames = new Set<string>();
  const watcher = watch(directory, (_event, fileName) => fileNames.add(String(fileName)));
  onTestFinished(() => watcher.close());
  return fileNames;
}

describe('POST /analysis with the real model', () => {
  it('writes no file besides the database', async () => {
    const directory = createTemporaryDirectory();
    setTemporaryAndHomeDirectory(directory);
    const server = await startServerWithRealModel({
      DATABASE_PATH: join(directory, 'vico.sqlite'),
    });
    const user = createUser(server);
    const photo = await renderSyntheticFace();
    setWorkingDirectory(directory);
    // The TypeScript loader and the face renderer have written their caches by now.
    const initialPaths = readdirSync(directory, { recursive: true });
    const changedNames = watchFileNames(directory);

    await uploadPhoto(user, photo).expect(201);

    await vi.waitFor(() => expect(changedNames).toContain('vico.sqlite-wal'), { timeout: 30_000 });
    expect([...changedNames].filter((name) => !DATABASE_FILE_NAME.test(name))).toEqual([]);
    expect(readdirSync(directory, { recursive: true })).toEqual(initialPaths);
  });

  it('rejects the photos of a flood that exceed the queue limit', async () => {
    const { responses } = await floodRealModel();

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 503, 503, 503]);
  });

  it('accepts a photo after a flood', async () => {
    const { user, photo } = await floodRealModel();

    expect((await uploadPhoto(user, photo)).status).toBe(201);
  });

  it('stores under 2 KB for an analysis, which cannot hold an image', async () => {
    const server = await startServerWithRealModel();

    await uploadPhoto(createUser(server), await renderSyntheticFace()).expect(201);

    const row = server.database.connection.prepare('select * from analyses').get();
    expect(JSON.stringify(row).length).toBeLessThan(2048);
  });

  it.each([
    [422, 'poor_light', () => renderSyntheticFace({ exposure: -4 })],
    [422, 'photo_corrupt', async () => (await renderSyntheticFace()).subarray(0, 20_000)],
    [
      415,
      'photo_not_jpeg',
      async () =>
        sharp(await renderSyntheticFace())
          .png()
          .toBuffer(),
    ],
    [
      422,
      'photo_too_many_pixels',
      () =>
        sharp({ create: { width: 8000, height: 6400, channels: 3, background: 'white' } })
          .jpeg()
          .toBuffer(),
    ],
  ])('returns %i %s and saves nothing', async (statusCode, errorCode, createPhoto) => {
    const user = createUser(await startServerWithRealModel());

    const response = await uploadPhoto(user, await createPhoto());

    expect(response.body).toMatchObject({ statusCode, errorCode });
    expect(await listAnalysisIds(user)).toEqual([]);
  });
});
