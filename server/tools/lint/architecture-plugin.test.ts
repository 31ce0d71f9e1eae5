import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../test/support/temporary-directory.js';

/** Lints one file with the project's configuration, and returns the messages of `ruleName`. */
function lintFile(ruleName: string, path: string, source: string) {
  const directory = createTemporaryDirectory();
  const config = JSON.parse(readFileSync('.oxlintrc.json', 'utf8'));
  const jsPlugins = config.jsPlugins.map((pluginPath) => resolve(pluginPath));
  writeFileSync(join(directory, '.oxlintrc.json'), JSON.stringify({ ...config, jsPlugins }));
  mkdirSync(dirname(join(directory, path)), { recursive: true });
  writeFileSync(join(directory, path), source);

  const { stdout } = spawnSync(
    process.execPath,
    [resolve('node_modules/oxlint/bin/oxlint'), '--format=json', path],
    { cwd: directory, encoding: 'utf8' },
  );
  return JSON.parse(stdout)
    .diagnostics.filter(({ code }) => code === `architecture(${ruleName})`)
    .map(({ message }) => message);
}

describe('dependency-direction', () => {
  const lintImport = (path: string, specifier: string) =>
    lintFile('dependency-direction', path, `import type { Row } from '${specifier}';`);

  it.each([
    ['src/analysis/a.ts', '../catalog/b.js', 'src/analysis must not import src/catalog.'],
    ['src/catalog/a.ts', '../booking/slots/b.js', 'src/catalog must not import src/booking.'],
    [
      'src/booking/slots/a.ts',
      '../reviews/b.js',
      'src/booking/slots must not import src/booking/reviews.',
    ],
    ['src/common/a.ts', '../app.module.js', 'src/common must not import a file of src.'],
    ['src/new/a.ts', '../common/b.js', 'Add new to the layers of src in .oxlintrc.json.'],
  ])('rejects an import in %s of %s', (path, specifier, message) => {
    expect(lintImport(path, specifier)).toEqual([message]);
  });

  it.each([
    ['src/admin/a.ts', '../routines/b.js'],
    ['src/app.module.ts', './routines/b.js'],
  ])('accepts an import in %s of %s', (path, specifier) => {
    expect(lintImport(path, specifier)).toEqual([]);
  });
});

describe('table-ownership', () => {
  const importUsers = "import { users } from '../accounts/users/users.tables.js';";

  it.each([
    ['a.service.ts', importUsers],
    ['a.service.ts', 'database.orm.run(statement);'],
    ['a.queries.ts', `${importUsers} orm.update(users).run();`],
    ['a.queries.ts', `${importUsers} orm.select().from(users).all();`],
  ])('rejects in %s: %s', (fileName, source) => {
    expect(lintFile('table-ownership', `src/catalog/${fileName}`, source)).toHaveLength(1);
  });

  it.each([
    ['a.queries.ts', "import { rows } from './a.tables.js'; orm.delete(rows).run();"],
    ['a.queries.ts', `${importUsers} orm.select().from(users).leftJoin(rows, condition).all();`],
  ])('accepts in %s: %s', (fileName, source) => {
    expect(lintFile('table-ownership', `src/catalog/${fileName}`, source)).toEqual([]);
  });
});
