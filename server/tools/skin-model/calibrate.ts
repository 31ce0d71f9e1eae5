import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { isPortrait, loadDataset } from './dataset.js';
import { fitParameters } from './fit-parameters.js';
import { fitFolds, FOLDS_URL } from './held-out-scores.js';
import { measureDataset } from './measure-dataset.js';

/** Raise it when a metric changes. A hash of the fitted values completes the model's version. */
const METHOD_VERSION = 3;
const PARAMETERS_URL = new URL('../../src/skin-model/scoring/parameters.json', import.meta.url);
const SIGNIFICANT_DIGITS = 4;

function serializeRounded(content: unknown): string {
  const roundNumber = (_key: string, value: unknown) =>
    typeof value === 'number' ? Number(value.toPrecision(SIGNIFICANT_DIGITS)) : value;
  return `${JSON.stringify(content, roundNumber)}\n`;
}

const dataset = await loadDataset(process.argv.slice(2));
const photos = await measureDataset(
  dataset.filter((photo) => isPortrait(photo) || photo.set === 'phone-selfies'),
  ['camera', 'feature'],
);
const parameters = fitParameters(photos, '');
const hash = createHash('sha256').update(serializeRounded(parameters)).digest('hex').slice(0, 8);
const version = `${METHOD_VERSION}-${hash}`;
await writeFile(PARAMETERS_URL, serializeRounded({ ...parameters, version }));
await writeFile(FOLDS_URL, serializeRounded(fitFolds(photos)));
console.log(`Fitted model ${version} to ${photos.length} photos. Run "npm run format" next.`);
