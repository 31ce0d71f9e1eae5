import type { Database } from '../../database/database.js';
import { listSkus } from '../catalog.queries.js';

/** A spreadsheet turns the sku 0017 into the number 17. */
const stripLeadingZeros = (sku: string) => sku.replace(/^0+(?=.)/, '');

/** Finds the sku that differs from another only by leading zeros. It reads them on first use. */
export class SimilarSkus {
  private loadedSkus?: Map<string, string>;

  constructor(private readonly database: Database) {}

  private get skusByDigits(): Map<string, string> {
    this.loadedSkus ??= new Map(
      listSkus(this.database).map((sku) => [stripLeadingZeros(sku), sku]),
    );
    return this.loadedSkus;
  }

  find(sku: string): string | undefined {
    return this.skusByDigits.get(stripLeadingZeros(sku));
  }

  add(sku: string): void {
    this.skusByDigits.set(stripLeadingZeros(sku), sku);
  }
}
