import { SeededRandom } from '../../dev/seeded-random.js';
import { SCORE_KEYS } from '../../src/common/skin-options.js';
import type { Reading } from '../../src/skin-model/skin-model.js';
import { SKIN_CHANGES } from './alterations.js';
import { groupBySubject } from './dataset.js';
import type { EvaluatedPhoto } from './held-out-scores.js';
import { selectCopies, selectOriginals } from './measure-dataset.js';
import { formatShare, printHeading, printLine } from './report.js';
import { getSeverity, type SimulatedAnalysis, simulateAnalyses } from './simulate-analyses.js';

type Sequence = EvaluatedPhoto[];

interface Retake {
  previous: SimulatedAnalysis;
  latest: SimulatedAnalysis;
}

const SHUFFLE_COUNT = 20;

function simulateSequence(readings: (Reading | undefined)[]): SimulatedAnalysis[] {
  return simulateAnalyses(readings.filter((reading) => !!reading).map((reading) => [reading]));
}

function getRetakes(sequence: Sequence): Retake[] {
  const analyses = simulateSequence(sequence.map(({ reading }) => reading));
  return analyses.slice(1).map((latest, index) => ({ previous: analyses[index]!, latest }));
}

/** Compare uses the larger noise of two analyses; the latest one's alone is the stricter test. */
function exceedsNoise({ previous, latest }: Retake): boolean {
  return SCORE_KEYS.some(
    (key) =>
      Math.abs(getSeverity(latest, key) - getSeverity(previous, key)) >
      latest.measurementNoise[key],
  );
}

/** Paints the change on each photo after the first, and on the ones that follow it. */
function getDetections(
  sequence: Sequence,
  paintedReadings: Map<string, Reading | undefined>,
  { key, analysisCount }: (typeof SKIN_CHANGES)[number],
): boolean[] {
  return sequence.slice(analysisCount).map((_photo, index) => {
    const before = sequence.slice(0, index + 1).map(({ reading }) => reading);
    const after = sequence
      .slice(before.length, before.length + analysisCount)
      .map(({ path }) => paintedReadings.get(path));
    return simulateSequence([...before, ...after])
      .slice(before.length)
      .flatMap(({ skinChanges }) => skinChanges)
      .some(
        (change) => change.kind === 'severity' && change.concern === key && change.to > change.from,
      );
  });
}

export function reportSequences(photos: EvaluatedPhoto[]): void {
  const inOrder = groupBySubject(
    selectOriginals(photos).filter(({ set, reading }) => set === 'phone-selfies' && reading),
  );
  if (inOrder.length === 0) return;
  const random = new SeededRandom('sequences');
  const shuffled = Array.from({ length: SHUFFLE_COUNT }, () =>
    inOrder.map((sequence) => random.pickItems(sequence, sequence.length)),
  ).flat();

  printHeading(
    "Phone selfies: each person's photos in sequence, 14 days apart, without answers",
    'versions in 5% or fewer; no new tone or type; past the noise in 10% or fewer; painted 85% or more',
  );
  printLine('', 'in file order', `${SHUFFLE_COUNT} random orders`);
  const retakes = [inOrder, shuffled].map((sequences) => sequences.flatMap(getRetakes));
  const printShare = (label: string, isCounted: (retake: Retake) => boolean) =>
    printLine(label, ...retakes.map((items) => formatShare(items, isCounted)));
  printShare('starts a routine version', ({ latest }) => latest.skinChanges.length > 0);
  printShare(
    'changes the tone or the skin type',
    ({ previous, latest }) =>
      previous.tone !== latest.tone || previous.skinType !== latest.skinType,
  );
  printShare('moves a score past its stated noise', exceedsNoise);
  printShare('has an unconfirmed concern', ({ latest }) => latest.unconfirmedConcerns.length > 0);
  printLine(
    'people who keep one routine throughout',
    ...[inOrder, shuffled].map((sequences) =>
      formatShare(sequences, (sequence) =>
        getRetakes(sequence).every(({ latest }) => latest.skinChanges.length === 0),
      ),
    ),
  );

  for (const change of SKIN_CHANGES) {
    const copies = selectCopies(photos, 'skinChange').filter(({ name }) => name === change.key);
    const paintedReadings = new Map(copies.map(({ copy }) => [copy.path, copy.reading]));
    printLine(
      `painted ${change.key} starts a version within ${change.analysisCount}`,
      ...[inOrder, shuffled].map((sequences) =>
        formatShare(
          sequences.flatMap((sequence) => getDetections(sequence, paintedReadings, change)),
          (isDetected) => isDetected,
        ),
      ),
    );
  }
}
