import { Module } from '@nestjs/common';
import { UsersModule } from '../accounts/users/users.module.js';
import { AnalysisModule } from '../analysis/analysis.module.js';
import { CatalogService } from './catalog.service.js';
import { ProductsController } from './products.controller.js';
import { ProductsService } from './products.service.js';

@Module({
  imports: [AnalysisModule, UsersModule],
  controllers: [ProductsController],
  providers: [CatalogService, ProductsService],
  exports: [CatalogService],
})
export class CatalogModule {}
