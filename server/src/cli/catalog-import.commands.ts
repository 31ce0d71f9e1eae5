import { Command } from 'nest-commander';
import { RECORD_LISTS } from '../operations/lists/lists.js';
import { ImportCommand } from './import.command.js';

@Command({
  name: 'import-stores',
  arguments: '<file>',
  description: 'Create or update official stores from a CSV or Excel file',
})
export class ImportStoresCommand extends ImportCommand {
  protected readonly list = RECORD_LISTS.stores;
}

@Command({
  name: 'import-products',
  arguments: '<file>',
  description: 'Create or update products from a CSV or Excel file',
})
export class ImportProductsCommand extends ImportCommand {
  protected readonly list = RECORD_LISTS.products;
}

@Command({
  name: 'import-offers',
  arguments: '<file>',
  description: 'Create or update store offers from a CSV or Excel file',
})
export class ImportOffersCommand extends ImportCommand {
  protected readonly list = RECORD_LISTS.offers;
}
