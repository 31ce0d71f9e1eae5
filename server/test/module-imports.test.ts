import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, it } from 'vitest';

/** Every module receives `config`, `database` and `metrics`. The commands load no HTTP module. */
const EXEMPT_DIRECTORIES = ['src', 'src/cli', 'src/config', 'src/database', 'src/metrics'];

const sourcePaths = readdirSync('src', { recursive: true })
  .map((path) => join('src', path))
  .filter((path) => /\.tsx?$/.test(path) && !path.endsWith('.test.ts'));

const modulePaths = sourcePaths.filter(
  (path) => path.endsWith('.module.ts') && !EXEMPT_DIRECTORIES.includes(dirname(path)),
);

function findFeature(path: string) {
  return modulePaths.map(dirname).findLast((directory) => path.startsWith(`${directory}/`));
}

/** The other features that the files at `paths` import. */
function listImportedFeatures(feature: string, paths: string[]) {
  const importedPaths = paths.flatMap((path) =>
    [...readFileSync(path, 'utf8').matchAll(/from '(\..*)'/g)].map(([, specifier]) =>
      join(dirname(path), specifier),
    ),
  );
  return new Set(importedPaths.map(findFeature).filter((other) => other && other !== feature));
}

it.each(modulePaths)(
  '%s imports the module of every feature that its directory uses',
  (modulePath) => {
    const feature = dirname(modulePath);
    const featurePaths = sourcePaths.filter((path) => findFeature(path) === feature);

    expect(listImportedFeatures(feature, [modulePath])).toEqual(
      listImportedFeatures(feature, featurePaths),
    );
  },
);
