// Fails when a release build holds development code, or a phone bundle exceeds its size budget.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BYTECODE_BYTES = 7_500_000;
const TOOLING_PATH = /(^|\/)(dev|test|tools|e2e)\/|\.test\.tsx?$/;

function listFiles(directory, pattern) {
  const names = readdirSync(directory, { recursive: true }).filter((name) => pattern.test(name));
  return names.map((name) => join(directory, name));
}

function checkSources(directory) {
  const sources = listFiles(directory, /\.map$/)
    .flatMap((path) => JSON.parse(readFileSync(path, 'utf8')).sources)
    .filter((source) => !source.includes('node_modules/'));
  assert.notEqual(sources.length, 0, `${directory} has no source maps.`);
  const toolingSources = sources.filter((source) => TOOLING_PATH.test(source));
  assert.deepEqual(toolingSources, [], `${directory} holds development code.`);
  console.log(`${directory}: ${sources.length} project sources, none from development code`);
}

for (const directory of [
  'dist/_expo/static/js/ios',
  'dist/_expo/static/js/android',
  'server/dist',
]) {
  checkSources(directory);
}

for (const path of listFiles('dist', /\.hbc$/)) {
  const { size } = statSync(path);
  console.log(`${path}: ${size} bytes`);
  assert.ok(size <= MAX_BYTECODE_BYTES, `${path} exceeds ${MAX_BYTECODE_BYTES} bytes.`);
}
