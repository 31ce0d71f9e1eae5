import { MODEL_PARAMETERS } from '../../src/skin-model/scoring/parameters.js';
import { type AlterationKind, ALTERATIONS } from './alterations.js';
import { loadDataset } from './dataset.js';
import { loadFolds, scoreHeldOut } from './held-out-scores.js';
import { measureDataset, selectOriginals } from './measure-dataset.js';
import {
  reportBlemishGrades,
  reportEffects,
  reportPaintedFeatures,
  reportRejectedEffects,
} from './report-alterations.js';
import { reportAge, reportEncodings, reportOutcomes, reportToneGap } from './report-portraits.js';
import { reportExposureSeries, reportFirstAnalyses } from './report-real-cameras.js';
import { reportCpuTime, reportMemory } from './report-resources.js';
import { reportSequences } from './report-sequences.js';

const dataset = await loadDataset(process.argv.slice(2));
console.log(`Model ${MODEL_PARAMETERS.version}, ${dataset.length} photos.`);
console.log('No subject is scored by parameters fitted to it. "-" means that no photo applies.');
await reportMemory(dataset);

const measured = await measureDataset(dataset, Object.keys(ALTERATIONS) as AlterationKind[]);
const photos = scoreHeldOut(measured, loadFolds());
const originals = selectOriginals(photos);

reportSequences(photos);
reportFirstAnalyses(photos);
reportExposureSeries(photos);
reportEffects(photos, 'camera');
reportEffects(photos, 'capture');
reportRejectedEffects(photos);
reportOutcomes(originals);
reportToneGap(originals);
reportPaintedFeatures(photos);
reportBlemishGrades(photos);
reportAge(originals);
reportEncodings(originals);
await reportCpuTime(photos);
