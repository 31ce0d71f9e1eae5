import { Module } from '@nestjs/common';
import { UsersModule } from '../accounts/users/users.module.js';
import { CatalogModule } from '../catalog/catalog.module.js';
import { RoutinesModule } from '../routines/routines.module.js';
import { ShopController } from './shop.controller.js';
import { ShopService } from './shop.service.js';

@Module({
  imports: [CatalogModule, RoutinesModule, UsersModule],
  controllers: [ShopController],
  providers: [ShopService],
})
export class ShopModule {}
