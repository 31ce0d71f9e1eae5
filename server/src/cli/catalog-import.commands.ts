import { Command } from 'nest-commander';
import type { OfferRow, ProductRow, StoreRow } from '../catalog/catalog.tables.js';
import { type OfferImportRow, offersImporter } from '../catalog/import/offers.import.js';
import type { ProductImportRow } from '../catalog/import/product-row.schema.js';
import { productsImporter } from '../catalog/import/products.import.js';
import { type StoreImportRow, storesImporter } from '../catalog/import/stores.import.js';
import { ImportCommand } from './import.command.js';

@Command({
  name: 'import-stores',
  arguments: '<file>',
  description: 'Create or update official stores from a CSV file',
})
export class ImportStoresCommand extends ImportCommand<StoreImportRow, StoreRow> {
  protected readonly importer = storesImporter;
}

@Command({
  name: 'import-products',
  arguments: '<file>',
  description: 'Create or update products from a CSV file',
})
export class ImportProductsCommand extends ImportCommand<ProductImportRow, ProductRow> {
  protected readonly importer = productsImporter;
}

@Command({
  name: 'import-offers',
  arguments: '<file>',
  description: 'Create or update store offers from a CSV file',
})
export class ImportOffersCommand extends ImportCommand<OfferImportRow, OfferRow> {
  protected readonly importer = offersImporter;
}
