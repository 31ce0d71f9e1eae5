import { Controller, Get, Param, Query } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import { CurrentUser } from '../common/decorators/access.decorators.js';
import { FailsWith, Responds } from '../http/responses.decorators.js';
import {
  type Product,
  type ProductFacets,
  productFacetsSchema,
  type ProductPage,
  productPageSchema,
  type ProductQuery,
  productQuerySchema,
  productSchema,
} from './product.schema.js';
import { ProductsService } from './products.service.js';

@Controller('products')
export class ProductsController {
  constructor(private readonly products: ProductsService) {}

  @Get()
  @Responds(productPageSchema)
  listProducts(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: productQuerySchema }) query: ProductQuery,
  ): ProductPage {
    return this.products.listProducts(user.id, query);
  }

  @Get('facets')
  @Responds(productFacetsSchema)
  getProductFacets(): ProductFacets {
    return this.products.getFacets();
  }

  @Get(':id')
  @Responds(productSchema)
  @FailsWith({ 404: ['not_found'] })
  getProduct(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
  ): Product {
    return this.products.getProduct(user, id);
  }
}
