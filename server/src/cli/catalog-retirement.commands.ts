import { Command, CommandRunner } from 'nest-commander';
import { retireOffer, retireStore, setProductsRetired } from '../catalog/retirement.js';
import { Database } from '../database/database.js';

@Command({
  name: 'retire-product',
  arguments: '<sku...>',
  description: 'Hide products from search and routines',
})
export class RetireProductCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run(skus: string[]): Promise<void> {
    for (const { sku, name } of setProductsRetired(this.database, skus, true)) {
      console.log(`Retired ${sku}: ${name}.`);
    }
  }
}

@Command({ name: 'restore-product', arguments: '<sku...>', description: 'Undo retire-product' })
export class RestoreProductCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run(skus: string[]): Promise<void> {
    for (const { sku, name } of setProductsRetired(this.database, skus, false)) {
      console.log(`Restored ${sku}: ${name}.`);
    }
  }
}

@Command({
  name: 'retire-offer',
  arguments: '<sku> <store>',
  description: "Remove one store's offer of a product",
})
export class RetireOfferCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run([sku, storeName]: [string, string]): Promise<void> {
    retireOffer(this.database, sku, storeName);
    console.log(`Removed the offer of ${sku} at ${storeName}.`);
  }
}

@Command({
  name: 'retire-store',
  arguments: '<store>',
  description: 'Remove a store and all of its offers',
})
export class RetireStoreCommand extends CommandRunner {
  constructor(private readonly database: Database) {
    super();
  }

  async run([storeName]: [string]): Promise<void> {
    const offerCount = retireStore(this.database, storeName);
    console.log(`Removed ${storeName}. Offers removed: ${offerCount}.`);
  }
}
