import { Module } from '@nestjs/common';
import { UsersModule } from '../accounts/users/users.module.js';
import { AnalysisModule } from '../analysis/analysis.module.js';
import { CatalogService } from './catalog.service.js';
import { FavoritesController } from './favorites/favorites.controller.js';
import { FavoritesService } from './favorites/favorites.service.js';
import { FavoritesUserData } from './favorites/favorites.user-data.js';
import { ProductImagesController } from './images/product-images.controller.js';
import { ProductImagesService } from './images/product-images.service.js';
import { ProductsController } from './products.controller.js';
import { ProductsService } from './products.service.js';

@Module({
  imports: [AnalysisModule, UsersModule],
  controllers: [FavoritesController, ProductImagesController, ProductsController],
  providers: [
    CatalogService,
    FavoritesService,
    FavoritesUserData,
    ProductImagesService,
    ProductsService,
  ],
  exports: [CatalogService],
})
export class CatalogModule {}
