import { Command } from 'nest-commander';
import { type OfferImportRow, offersImport } from '../catalog/import/offers.import.js';
import type { ProductImportRow } from '../catalog/import/product-row.schema.js';
import { productsImport } from '../catalog/import/products.import.js';
import { type StoreImportRow, storesImport } from '../catalog/import/stores.import.js';
import { ImportCommand } from './import.command.js';

@Command({
  name: 'import-stores',
  arguments: '<file>',
  description: 'Create or update official stores from a CSV file',
})
export class ImportStoresCommand extends ImportCommand<StoreImportRow> {
  protected readonly csvImport = storesImport;
}

@Command({
  name: 'import-products',
  arguments: '<file>',
  description: 'Create or update products from a CSV file',
})
export class ImportProductsCommand extends ImportCommand<ProductImportRow> {
  protected readonly csvImport = productsImport;
}

@Command({
  name: 'import-offers',
  arguments: '<file>',
  description: 'Create or update store offers from a CSV file',
})
export class ImportOffersCommand extends ImportCommand<OfferImportRow> {
  protected readonly csvImport = offersImport;
}
