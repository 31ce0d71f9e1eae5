import { Command } from 'nest-commander';
import type { OfferRow } from '../catalog/catalog.tables.js';
import { getProductBySku, getStoreByName } from '../catalog/retirement.js';
import type { Database } from '../database/database.js';
import { getOfferId, offersList } from '../operations/lists/offers.list.js';
import { productsList } from '../operations/lists/products.list.js';
import { storesList } from '../operations/lists/stores.list.js';
import { RetirementCommand } from './retirement.command.js';

function getOffer(database: Database, sku: string, storeName: string): OfferRow {
  const product = getProductBySku(database, sku);
  const store = getStoreByName(database, storeName);
  const offer = offersList.findRecord(
    database,
    getOfferId({ productId: product.id, storeId: store.id }),
  );
  if (!offer) throw new Error(`${store.name} has no offer for the sku ${product.sku}.`);
  return offer;
}

@Command({
  name: 'retire-product',
  arguments: '<sku...>',
  description: 'Hide products from search and routines',
})
export class RetireProductCommand extends RetirementCommand {
  async run(skus: string[]): Promise<void> {
    const findProducts = () => skus.map((sku) => getProductBySku(this.database, sku));
    for (const { record } of this.setRetired(productsList, true, findProducts)) {
      console.log(`Retired ${record.sku}: ${record.name}.`);
    }
  }
}

@Command({ name: 'restore-product', arguments: '<sku...>', description: 'Undo retire-product' })
export class RestoreProductCommand extends RetirementCommand {
  async run(skus: string[]): Promise<void> {
    const findProducts = () => skus.map((sku) => getProductBySku(this.database, sku));
    for (const { record } of this.setRetired(productsList, false, findProducts)) {
      console.log(`Restored ${record.sku}: ${record.name}.`);
    }
  }
}

@Command({
  name: 'retire-offer',
  arguments: '<sku> <store>',
  description: "Remove one store's offer of a product",
})
export class RetireOfferCommand extends RetirementCommand {
  async run([sku, storeName]: [string, string]): Promise<void> {
    this.setRetired(offersList, true, () => [getOffer(this.database, sku, storeName)]);
    console.log(`Removed the offer of ${sku} at ${storeName}.`);
  }
}

@Command({ name: 'restore-offer', arguments: '<sku> <store>', description: 'Undo retire-offer' })
export class RestoreOfferCommand extends RetirementCommand {
  async run([sku, storeName]: [string, string]): Promise<void> {
    this.setRetired(offersList, false, () => [getOffer(this.database, sku, storeName)]);
    console.log(`Restored the offer of ${sku} at ${storeName}.`);
  }
}

@Command({
  name: 'retire-store',
  arguments: '<store>',
  description: 'Remove a store and all of its offers',
})
export class RetireStoreCommand extends RetirementCommand {
  async run([storeName]: [string]): Promise<void> {
    const [result] = this.setRetired(storesList, true, () => [
      getStoreByName(this.database, storeName),
    ]);
    console.log(`Removed ${storeName}. Offers removed: ${result?.affectedCount}.`);
  }
}

@Command({ name: 'restore-store', arguments: '<store>', description: 'Undo retire-store' })
export class RestoreStoreCommand extends RetirementCommand {
  async run([storeName]: [string]): Promise<void> {
    const [result] = this.setRetired(storesList, false, () => [
      getStoreByName(this.database, storeName),
    ]);
    console.log(`Restored ${storeName}. Offers restored: ${result?.affectedCount}.`);
  }
}
