import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { SCORE_KEYS } from '../../src/common/skin-options.js';
import { measurePhoto } from '../../src/skin-model/analyze-photo.js';
import { loadFaceNetworks } from '../../src/skin-model/face/face-networks.js';
import { computeQuantile } from '../../src/skin-model/statistics.js';
import { encodeJpeg, openImage, readImage } from './alter-photo.js';
import { findRetakes, type LabelledPhoto, loadDataset, selectOnePerSubject } from './dataset.js';
import { type CalibrationSubject, fitParameters } from './fit-parameters.js';
import { type Fold, FOLDS_URL, getAbsoluteChanges, scoreHeldOut } from './held-out-scores.js';

/** Raise it when a metric changes. A hash of the fitted values completes the model's version. */
const METHOD_VERSION = 2;
const PARAMETERS_URL = new URL('../../src/skin-model/scoring/parameters.json', import.meta.url);
const FOLD_COUNT = 5;
const SOFTENING = { blurSigma: 1, scale: 0.7 };
const NOISE_QUANTILE = 0.95;
const SIGNIFICANT_DIGITS = 4;

const networks = await loadFaceNetworks();

async function measureAll(photos: Promise<Uint8Array>[]) {
  const measurements = [];
  for (const photo of photos) {
    const result = await measurePhoto(networks, await photo);
    if (result.status === 'measured') measurements.push(result.raw);
  }
  return measurements;
}

async function measureSubject(
  photo: LabelledPhoto,
  retakePhoto?: LabelledPhoto,
): Promise<CalibrationSubject[]> {
  const [portrait] = await measureAll([readFile(photo.path)]);
  if (!portrait) return [];
  const [retake] = await measureAll(retakePhoto ? [readFile(retakePhoto.path)] : []);
  const image = await readImage(photo.path);
  const softenedCopies = await measureAll([
    encodeJpeg(openImage(image).blur(SOFTENING.blurSigma)),
    encodeJpeg(openImage(image).resize(Math.round(image.width * SOFTENING.scale))),
  ]);
  return [{ subjectId: photo.subjectId, tone: photo.tone, portrait, retake, softenedCopies }];
}

/** Deals the subjects out in order of tone, so that every fold has every tone. */
function fitFolds(subjects: CalibrationSubject[]): Fold[] {
  const ordered = subjects.toSorted((left, right) => (left.tone ?? 0) - (right.tone ?? 0));
  return Array.from({ length: FOLD_COUNT }, (_, foldIndex) => {
    const heldOut = ordered.filter((_subject, index) => index % FOLD_COUNT === foldIndex);
    const training = ordered.filter((subject) => !heldOut.includes(subject));
    return {
      heldOutSubjectIds: heldOut.map(({ subjectId }) => subjectId),
      parameters: fitParameters(training, `fold-${foldIndex}`),
    };
  });
}

function measureRetakeNoise(subjects: CalibrationSubject[], folds: Fold[]) {
  const pairs = subjects.flatMap(({ subjectId, portrait, retake }) =>
    retake
      ? {
          before: scoreHeldOut(folds, subjectId, portrait),
          after: scoreHeldOut(folds, subjectId, retake),
        }
      : [],
  );
  return Object.fromEntries(
    SCORE_KEYS.map((key) => [
      key,
      Math.ceil(computeQuantile(getAbsoluteChanges(pairs, key), NOISE_QUANTILE)),
    ]),
  );
}

function serializeRounded(content: unknown): string {
  const roundNumber = (_key: string, value: unknown) =>
    typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGITS)) : value;
  return `${JSON.stringify(content, roundNumber)}\n`;
}

const photos = await loadDataset(process.argv.slice(2));
const retakes = new Map(findRetakes(photos));
const subjects: CalibrationSubject[] = [];
for (const photo of selectOnePerSubject(photos)) {
  subjects.push(...(await measureSubject(photo, retakes.get(photo))));
}

const folds = fitFolds(subjects);
const parameters = fitParameters(subjects, '');
const hash = createHash('sha256').update(serializeRounded(parameters)).digest('hex').slice(0, 8);
const version = `${METHOD_VERSION}-${hash}`;
const retakeNoise = measureRetakeNoise(subjects, folds);
await writeFile(PARAMETERS_URL, serializeRounded({ ...parameters, version, retakeNoise }));
await writeFile(FOLDS_URL, serializeRounded(folds));
console.log(`Fitted model ${version} to ${subjects.length} subjects. Run "npm run format" next.`);
