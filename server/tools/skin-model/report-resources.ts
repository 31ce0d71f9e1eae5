import { readFile } from 'node:fs/promises';
import { createSkinModel } from '../../src/skin-model/create-skin-model.js';
import { benchmarkSkinModel } from './benchmark-skin-model.js';
import type { LabelledPhoto } from './dataset.js';
import type { EvaluatedPhoto } from './held-out-scores.js';
import { selectOriginals } from './measure-dataset.js';
import { printHeading, printLine } from './report.js';

const MEMORY_PHOTO_COUNT = 500;
const PHOTOS_PER_INTERVAL = 100;
const MAX_BENCHMARK_PHOTO_COUNT = 50;

function formatMegabytes(byteCount: number): string {
  return `${Math.round(byteCount / 2 ** 20)} MB`;
}

/** Reads the whole process's resident memory, so it must run before anything else loads a network. */
export async function reportMemory(photos: LabelledPhoto[]): Promise<void> {
  printHeading(
    'Peak resident memory that a pool of one worker adds',
    `400 MB or less, flat over ${MEMORY_PHOTO_COUNT} photos`,
  );
  // The rest of this process is mostly the TypeScript loader, which a built server does not have.
  const baselineBytes = process.memoryUsage.rss();
  const model = createSkinModel({ workerCount: 1, queueLimit: 0 });
  await model.start();
  let peakBytes = 0;
  for (let count = 1; count <= MEMORY_PHOTO_COUNT; count++) {
    await model.analyze(
      await readFile(photos[count % photos.length]!.path),
      new AbortController().signal,
    );
    peakBytes = Math.max(peakBytes, process.memoryUsage.rss());
    if (count % PHOTOS_PER_INTERVAL === 0) {
      printLine(
        `photos ${count - PHOTOS_PER_INTERVAL + 1} to ${count}`,
        formatMegabytes(peakBytes - baselineBytes),
        `(whole process ${formatMegabytes(peakBytes)})`,
      );
      peakBytes = 0;
    }
  }
  await model.stop();
}

export async function reportCpuTime(photos: EvaluatedPhoto[]): Promise<void> {
  printHeading('CPU time per photo, interleaved', "0.33x or less of Human's default face pipeline");
  const accepted = selectOriginals(photos).filter(({ reading }) => reading);
  const selfies = accepted.filter(({ set }) => set === 'phone-selfies');
  const candidates = selfies.length > 0 ? selfies : accepted;
  const step = Math.ceil(candidates.length / MAX_BENCHMARK_PHOTO_COUNT);
  const sample = candidates.filter((_photo, index) => index % step === 0);
  const jpegs = await Promise.all(sample.map(({ path }) => readFile(path)));
  const result = await benchmarkSkinModel(jpegs.length > 0 ? jpegs : undefined);
  printLine('skin model', `${result.modelMilliseconds.toFixed(0)} ms`);
  printLine('baseline', `${result.baselineMilliseconds.toFixed(0)} ms`);
  printLine('ratio', `${result.ratio.toFixed(2)}x (n=${result.runCount})`);
}
