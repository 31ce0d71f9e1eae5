import { readFile } from 'node:fs/promises';
import { measurePhoto } from '../../src/skin-model/analyze-photo.js';
import { loadFaceNetworks } from '../../src/skin-model/face/face-networks.js';
import { MODEL_PARAMETERS } from '../../src/skin-model/scoring/parameters.js';
import { loadDataset } from './dataset.js';
import { loadFolds, scoreHeldOut } from './held-out-scores.js';
import { reportAge, reportOutcomes, reportTone, reportToneGap } from './report-accuracy.js';
import { reportCpuTime, reportMemory } from './report-resources.js';
import { reportSensitivity } from './report-sensitivity.js';
import { reportEncodings, reportPerturbations, reportRetakes } from './report-stability.js';
import type { EvaluatedPhoto, EvaluatePhoto } from './report.js';

const dataset = await loadDataset(process.argv.slice(2));
console.log(`Model ${MODEL_PARAMETERS.version}, ${dataset.length} photos.`);
console.log('No subject is scored by parameters fitted to it. "-" means that no photo applies.');
await reportMemory(dataset);

const networks = await loadFaceNetworks();
const folds = loadFolds();
const evaluatePhoto: EvaluatePhoto = async (photo, jpeg) => {
  const result = await measurePhoto(networks, jpeg);
  return result.status === 'measured'
    ? {
        ...photo,
        outcome: 'measured',
        measurements: scoreHeldOut(folds, photo.subjectId, result.raw),
      }
    : { ...photo, outcome: result.reason, measurements: undefined };
};
const photos: EvaluatedPhoto[] = [];
for (const photo of dataset) photos.push(await evaluatePhoto(photo, await readFile(photo.path)));

reportOutcomes(photos);
reportTone(photos);
reportRetakes(photos);
reportToneGap(photos);
reportAge(photos);
reportEncodings(photos);
await reportPerturbations(photos, evaluatePhoto);
await reportSensitivity(networks, photos, evaluatePhoto);
await reportCpuTime(photos);
