import type { Importer } from '../../csv/importer.js';
import type { Database } from '../../database/database.js';
import type { AuditSubject, FieldChange } from '../audit/audit.js';
import type { RowRange } from '../search.queries.js';

export const LIST_NAMES = ['products', 'offers', 'stores', 'professionals'] as const;
export type ListName = (typeof LIST_NAMES)[number];

/** The text of each of an importer's columns, which that importer reads back as the same record. */
export type RecordCells = Record<string, string>;

export const LIST_VIEWS = ['active', 'no_ingredient_list', 'no_offer', 'stale', 'retired'] as const;
export type ListView = (typeof LIST_VIEWS)[number];

export interface ListFilter {
  view: ListView;
  query: string;
  /** Narrows the offers. */
  storeId?: string;
}

export interface SearchResult<Item> {
  items: Item[];
  /** The number of matches of the query in each view that the list has. */
  counts: Partial<Record<ListView, number>>;
}

/** What imports, forms, downloads and the audit log need to know about one kind of record. */
export interface RecordList<Row = unknown, Entity = unknown> {
  name: ListName;
  importer: Importer<Row, Entity>;
  /** Replaces `importer` for a form, whose user has seen the stored values. */
  formImporter?: Importer<Row, Entity>;
  moneyColumns: string[];
  /** Also finds a retired record. */
  findRecord(database: Database, id: string): Entity | undefined;
  searchRecords(
    database: Database,
    filter: ListFilter,
    range: RowRange,
  ): SearchResult<{ record: Entity }>;
  toSubject(database: Database, record: Entity): AuditSubject;
  toCells(database: Database, record: Entity): RecordCells;
  isRetired(record: Entity): boolean;
  /** Returns the number of offers or appointments that changed with the record. */
  setRetired(database: Database, record: Entity, isRetired: boolean): number;
  /** Gives `stored` the sku, name or phone of `record`. Without it, a record's key is fixed. */
  changeKey?(database: Database, stored: Entity, record: Entity): void;
}

/** A column's title in a download or on a page: its first Portuguese header name. */
export function getColumnTitle({ importer }: RecordList, column: string): string {
  const [name = column] = importer.columnAliases[column] ?? [];
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export const listColumns = ({ importer }: RecordList) => Object.keys(importer.rowSchema.shape);

export function compareCells(before: RecordCells, after: RecordCells): FieldChange[] {
  return Object.keys(after)
    .filter((column) => before[column] !== after[column])
    .map((column) => ({ column, before: before[column] ?? '', after: after[column] ?? '' }));
}
