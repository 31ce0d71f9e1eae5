import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { createProduct } from './support/products.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';
import { startTestServer } from './support/test-server.js';
import { createUser } from './support/users.js';

const EXAMPLES = '../docs/examples';

/** Starts a server, and returns a function that runs a command on its database in another process. */
async function startServerWithCli() {
  const environment = { DATABASE_PATH: join(createTemporaryDirectory(), 'vico.sqlite') };
  const server = await startTestServer({ environment });
  const runCommand = (...commandArguments: string[]) =>
    spawnSync(
      process.execPath,
      ['--import', '@swc-node/register/esm-register', 'src/cli/main.ts', ...commandArguments],
      {
        env: environment,
        encoding: 'utf8',
      },
    );
  const { http } = createUser(server);
  const searchProducts = async (query = '') =>
    (await http.get('/products').query({ query })).body.items;
  return { server, runCommand, searchProducts };
}

it("imports the manual's example files for a server that is already running", async () => {
  const { runCommand, searchProducts } = await startServerWithCli();
  expect(await searchProducts()).toEqual([]);

  for (const name of ['stores', 'products', 'offers']) {
    expect(runCommand(`import-${name}`, `${EXAMPLES}/${name}.csv`)).toMatchObject({ status: 0 });
  }

  expect(await searchProducts('sérum')).toMatchObject([
    { name: 'Sérum Niacinamida 5%', lowestPriceCents: 5990, offerCount: 3 },
  ]);
});

it('prints the summary of --dry-run and saves nothing', async () => {
  const { runCommand, searchProducts } = await startServerWithCli();

  const { stdout } = runCommand('import-products', `${EXAMPLES}/products.csv`, '--dry-run');

  expect(stdout).toBe('Dry run, nothing was saved: 7 created, 0 updated, 0 unchanged.\n');
  expect(await searchProducts()).toEqual([]);
});

it('exits with 1 and prints each error with its line and column', async () => {
  const { runCommand } = await startServerWithCli();

  const { status, stderr } = runCommand('import-offers', `${EXAMPLES}/offers.csv`);

  expect(status).toBe(1);
  expect(stderr).toMatch(/^line 2, column sku: .*\n9 errors\. Nothing was imported\.\n$/s);
});

it('names the rows to confirm, and imports them with --confirm', async () => {
  const { server, runCommand, searchProducts } = await startServerWithCli();
  createProduct(server, { sku: 'A-1', priceCents: 4290 });
  const path = join(createTemporaryDirectory(), 'offers.csv');
  writeFileSync(path, 'sku;loja;preço;link\nA-1;Loja Teste;4,29;https://loja.example.com/a');

  expect(runCommand('import-offers', path).stderr).toContain('add --confirm 2.');
  runCommand('import-offers', path, '--confirm', '2');

  expect(await searchProducts()).toMatchObject([{ lowestPriceCents: 429 }]);
});

it('hides a retired product on a server that is already running', async () => {
  const { server, runCommand, searchProducts } = await startServerWithCli();
  createProduct(server, { sku: 'A-1' });
  expect(await searchProducts()).toHaveLength(1);

  runCommand('retire-product', 'A-1');

  expect(await searchProducts()).toEqual([]);
});
