import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { renderSyntheticFace } from '../dev/synthetic-face/render-synthetic-face.js';
import { createSkinModel } from '../src/skin-model/create-skin-model.js';
import { PooledSkinModel } from '../src/skin-model/pooled-skin-model.js';
import type { SkinModel } from '../src/skin-model/skin-model.js';

const photo = await renderSyntheticFace();
const { signal } = new AbortController();

async function startModel(model: SkinModel): Promise<SkinModel> {
  onTestFinished(() => model.stop());
  await model.start();
  return model;
}

/** A pool whose worker exits on any photo that starts with a zero byte. */
async function createCrashingModel(): Promise<SkinModel> {
  const directory = await mkdtemp(join(tmpdir(), 'skin-model-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filename = join(directory, 'worker.mjs');
  await writeFile(
    filename,
    "export default ({ photo }) => photo[0] === 0 ? process.exit(1) : { status: 'retake', reason: 'no_face' };",
  );
  return new PooledSkinModel({ workerCount: 1, queueLimit: 0 }, { filename, execArgv: [] });
}

describe('the worker pool', () => {
  it('measures a photo', async () => {
    const model = await startModel(createSkinModel({ workerCount: 1, queueLimit: 0 }));

    expect(await model.analyze(photo, signal)).toMatchObject({ status: 'measured' });
  });

  it('returns queue_full beyond its workers and its queue limit', async () => {
    const model = await startModel(createSkinModel({ workerCount: 1, queueLimit: 1 }));

    const results = await Promise.all([1, 2, 3].map(() => model.analyze(photo, signal)));

    expect(results.map(({ status }) => status)).toEqual(['measured', 'measured', 'queue_full']);
  });

  it('rejects with the reason of an abort', async () => {
    const model = await startModel(createSkinModel({ workerCount: 1, queueLimit: 0 }));
    const controller = new AbortController();

    const analysis = model.analyze(photo, controller.signal);
    controller.abort(new Error('client disconnected'));

    await expect(analysis).rejects.toThrow('client disconnected');
  });

  it('frees the queue slot of an aborted photo', async () => {
    const model = await startModel(createSkinModel({ workerCount: 1, queueLimit: 1 }));
    const controller = new AbortController();
    const aborted = model.analyze(photo, controller.signal).catch(() => null);
    controller.abort();
    await Promise.all([aborted, model.analyze(photo, signal)]);

    const results = await Promise.all([1, 2].map(() => model.analyze(photo, signal)));

    expect(results.map(({ status }) => status)).toEqual(['measured', 'measured']);
  });

  it('rejects the photo that a worker crashed on', async () => {
    const model = await startModel(await createCrashingModel());

    await expect(model.analyze(Uint8Array.of(0), signal)).rejects.toThrow('worker exited');
  });

  it('replaces a crashed worker', async () => {
    const model = await startModel(await createCrashingModel());
    await model.analyze(Uint8Array.of(0), signal).catch(() => null);

    expect(await model.analyze(Uint8Array.of(1), signal)).toMatchObject({ status: 'retake' });
  });

  it('rejects a photo before start()', async () => {
    const model = createSkinModel({ workerCount: 1, queueLimit: 0 });

    await expect(model.analyze(photo, signal)).rejects.toThrow('call start()');
  });
});
