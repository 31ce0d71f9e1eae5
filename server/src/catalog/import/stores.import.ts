import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { normalizeText } from '../../common/text/normalize-text.js';
import { applyParser, type CellResult } from '../../csv/cell-schemas.js';
import { CellError } from '../../csv/csv-errors.js';
import type { CsvImport } from '../../csv/run-csv-import.js';
import { getStoresByName, listStoreOffers, prepareStoreUpsert } from '../catalog.queries.js';
import { storeNameCell } from './catalog-cells.js';
import { getStoreHost } from './store-host.js';

/** Also accepts the address of the store's home page. */
function parseHost(text: string): CellResult<string> {
  const host = /^(?:https:\/\/)?((?:[\p{L}\d-]+\.)+\p{L}{2,})\/?$/iu.exec(text)?.[1];
  const url = `https://${host}`;
  if (host && URL.canParse(url)) return { value: getStoreHost(new URL(url)) };
  return { error: 'Expected a host name such as loja.example.com, with no path.' };
}

const storeRowSchema = z.object({
  store: storeNameCell,
  host: z.string().max(253).transform(applyParser(parseHost)),
});

export type StoreImportRow = z.infer<typeof storeRowSchema>;

export const storesImport: CsvImport<StoreImportRow> = {
  rowSchema: storeRowSchema,
  keyColumn: 'store',
  getRowKey: (row) => normalizeText(row.store),

  createRowWriter(database) {
    const upsertStore = prepareStoreUpsert(database);
    const storesByName = getStoresByName(database);

    return ({ store: name, host }) => {
      const stored = storesByName.get(normalizeText(name));
      if (stored && stored.host !== host && listStoreOffers(database, stored.id).length > 0) {
        throw new CellError(
          'host',
          `${stored.name} has offers on ${stored.host}. Run retire-store before changing its host.`,
        );
      }
      return upsertStore({ id: stored?.id ?? randomUUID(), name, host }, stored);
    };
  },
};
