import { paintSkinFeatures } from '../../dev/synthetic-face/skin-features.js';
import { SCORE_KEYS, type ScoreKey } from '../../src/common/skin-options.js';
import { alignFace } from '../../src/skin-model/face/align-face.js';
import type { FaceNetworks } from '../../src/skin-model/face/face-networks.js';
import { locateLandmarks } from '../../src/skin-model/face/locate-landmarks.js';
import { computeMean } from '../../src/skin-model/statistics.js';
import { createFaceCanvas, encodeJpeg, openImage, readImage } from './alter-photo.js';
import { selectOnePerSubject } from './dataset.js';
import { getSeverity } from './held-out-scores.js';
import {
  type EvaluatedPhoto,
  type EvaluatePhoto,
  formatFigure,
  formatShare,
  getToneGroup,
  printToneHeading,
  printToneRow,
  TONE_GROUPS,
} from './report.js';

/** One feature, painted on one subject's photo. */
interface Trial {
  tone?: number;
  feature: ScoreKey;
  /** Each score's rise over the unpainted photo, at each strength. */
  rises: Record<ScoreKey, number[]>;
}

const STRENGTHS = [1 / 3, 2 / 3, 1];
const SUBJECTS_PER_TONE_GROUP = 6;
/** Scores that move together by definition: three kinds of relief, and dehydration's lack of shine. */
const RELATED_SCORES: ScoreKey[][] = [
  ['texture', 'pores', 'dehydration'],
  ['dehydration', 'oiliness'],
];

function isRelated(first: ScoreKey, second: ScoreKey): boolean {
  return (
    first === second || RELATED_SCORES.some((keys) => keys.includes(first) && keys.includes(second))
  );
}

async function runTrials(
  networks: FaceNetworks,
  photo: EvaluatedPhoto,
  evaluatePhoto: EvaluatePhoto,
): Promise<Trial[]> {
  const image = await readImage(photo.path);
  const landmarks = locateLandmarks(networks, image);
  if (typeof landmarks === 'string') return [];
  const face = alignFace(image, landmarks);
  const scorePainted = async (feature: ScoreKey, strength: number) => {
    const canvas = createFaceCanvas(image, face);
    paintSkinFeatures(canvas, { [feature]: strength }, photo.subjectId);
    const { measurements } = await evaluatePhoto(
      photo,
      await encodeJpeg(openImage(canvas.toImage())),
    );
    return (key: ScoreKey) => (measurements ? getSeverity(measurements, key) : NaN);
  };

  const getBaseline = await scorePainted('acne', 0);
  const trials: Trial[] = [];
  for (const feature of SCORE_KEYS) {
    const steps: ((key: ScoreKey) => number)[] = [];
    for (const strength of STRENGTHS) steps.push(await scorePainted(feature, strength));
    const rises = SCORE_KEYS.map((key) => [
      key,
      steps.map((getScore) => getScore(key) - getBaseline(key)),
    ]);
    trials.push({ tone: photo.tone, feature, rises: Object.fromEntries(rises) as Trial['rises'] });
  }
  return trials;
}

function computeMeanRise(trials: Trial[], key: ScoreKey): number {
  return computeMean(
    trials.map(({ rises }) => rises[key].at(-1)!).filter((rise) => !Number.isNaN(rise)),
  );
}

export async function reportSensitivity(
  networks: FaceNetworks,
  photos: EvaluatedPhoto[],
  evaluatePhoto: EvaluatePhoto,
): Promise<void> {
  const barePhotos = selectOnePerSubject(photos).filter(
    ({ measurements }) => measurements?.coveredZones.length === 0,
  );
  const trials: Trial[] = [];
  for (const group of TONE_GROUPS) {
    const groupPhotos = barePhotos.filter((photo) => getToneGroup(photo) === group);
    for (const photo of groupPhotos.slice(0, SUBJECTS_PER_TONE_GROUP)) {
      trials.push(...(await runTrials(networks, photo, evaluatePhoto)));
    }
  }

  printToneHeading(
    'Sensitivity to features painted on the photos',
    'own score worsens monotonically and by 25 or more; unrelated scores move less than half as much',
  );
  for (const feature of SCORE_KEYS) {
    const featureTrials = trials.filter((trial) => trial.feature === feature);
    printToneRow(`${feature}: mean rise`, featureTrials, (group) =>
      formatFigure(computeMeanRise(group, feature), group.length),
    );
    printToneRow('  monotonic', featureTrials, (group) =>
      formatShare(group, ({ rises }) =>
        rises[feature].every((rise, index, all) => rise >= (all[index - 1] ?? 0)),
      ),
    );
    printToneRow('  largest unrelated, as a share', featureTrials, (group) => {
      const [largest] = SCORE_KEYS.filter((key) => !isRelated(feature, key))
        .map((key) => ({
          key,
          share: Math.abs(computeMeanRise(group, key) / computeMeanRise(group, feature)),
        }))
        .sort((left, right) => right.share - left.share);
      return `${largest!.share.toFixed(2)} ${largest!.key}`;
    });
  }
}
