import { Module } from '@nestjs/common';
import {
  ImportOffersCommand,
  ImportProductsCommand,
  ImportStoresCommand,
} from './catalog-import.commands.js';
import {
  RestoreOfferCommand,
  RestoreProductCommand,
  RestoreStoreCommand,
  RetireOfferCommand,
  RetireProductCommand,
  RetireStoreCommand,
} from './catalog-retirement.commands.js';

@Module({
  providers: [
    ImportStoresCommand,
    ImportProductsCommand,
    ImportOffersCommand,
    RetireProductCommand,
    RestoreProductCommand,
    RetireOfferCommand,
    RestoreOfferCommand,
    RetireStoreCommand,
    RestoreStoreCommand,
  ],
})
export class CatalogCommandsModule {}
