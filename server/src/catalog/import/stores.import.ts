import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { normalizeText } from '../../common/text/normalize-text.js';
import { applyParser, type CellResult, rejectCell } from '../../csv/cell-schemas.js';
import { CellError, type CellProblem } from '../../csv/import-problems.js';
import type { Importer } from '../../csv/importer.js';
import { getStoresByName, listStoreOffers, prepareStoreUpsert } from '../catalog.queries.js';
import type { StoreRow } from '../catalog.tables.js';
import { STORE_ALIASES, storeNameCell } from './catalog-cells.js';
import { getStoreHost } from './store-host.js';

/** Also accepts the address of the store's home page. */
function parseHost(text: string): CellResult<string> {
  const host = /^(?:https:\/\/)?((?:[\p{L}\d-]+\.)+\p{L}{2,})\/?$/iu.exec(text)?.[1];
  const url = `https://${host}`;
  if (host && URL.canParse(url)) return { value: getStoreHost(new URL(url)) };
  return rejectCell('invalid_host', 'Expected a host name such as loja.example.com, with no path.');
}

const storeRowSchema = z.object({
  store: storeNameCell,
  host: z.string().max(253).transform(applyParser(parseHost)),
});

export type StoreImportRow = z.infer<typeof storeRowSchema>;

const STORE_RESTORED: CellProblem = {
  code: 'store_restored',
  column: 'store',
  message: 'This retired store is listed again, without its offers.',
};

export const storesImporter: Importer<StoreImportRow, StoreRow> = {
  rowSchema: storeRowSchema,
  columnAliases: {
    store: [...STORE_ALIASES, 'nome'],
    host: ['site', 'site oficial', 'domínio', 'endereço', 'link', 'url'],
  },
  keyColumn: 'store',
  getRowKey: (row) => normalizeText(row.store),

  createRowPlanner(database) {
    const storesByName = getStoresByName(database);

    return ({ store: name, host }) => {
      const stored = storesByName.get(normalizeText(name));
      if (stored && stored.host !== host && listStoreOffers(database, stored.id).length > 0) {
        throw new CellError({
          code: 'host_in_use',
          column: 'host',
          message: `${stored.name} has offers on ${stored.host}. Run retire-store before changing its host.`,
          parameters: { store: stored.name, host: stored.host },
        });
      }
      const record = { id: stored?.id ?? randomUUID(), name, host, retiredAt: null };
      return { record, stored, notices: stored?.retiredAt ? [STORE_RESTORED] : [] };
    };
  },

  prepareSave(database, changes) {
    const upsertStore = prepareStoreUpsert(database);
    return () => changes.forEach(({ record }) => upsertStore(record));
  },
};
