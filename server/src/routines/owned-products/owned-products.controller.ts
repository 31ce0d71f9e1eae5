import { Body, Controller, Delete, Get, HttpStatus, Param, Post, Put } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../../http/responses.decorators.js';
import {
  type OwnedProduct,
  type OwnedProducts,
  ownedProductSchema,
  ownedProductsSchema,
  type ProductDescriptionInput,
  productDescriptionSchema,
} from './owned-products.schema.js';
import { OwnedProductsService } from './owned-products.service.js';

@Controller('owned-products')
export class OwnedProductsController {
  constructor(private readonly ownedProducts: OwnedProductsService) {}

  @Get()
  @Responds(ownedProductsSchema)
  listOwnedProducts(@CurrentUser() user: AuthenticatedUser): OwnedProducts {
    return this.ownedProducts.listOwnedProducts(user.id);
  }

  @Put('catalog/:id')
  @Responds(ownedProductSchema)
  @FailsWith({ 404: ['not_found'], 409: ['too_many_owned_products'] })
  ownCatalogProduct(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
  ): OwnedProduct {
    return this.ownedProducts.ownCatalogProduct(user.id, id);
  }

  @Post('custom')
  @Responds(ownedProductSchema, HttpStatus.CREATED)
  @FailsWith({ 409: ['too_many_owned_products'] })
  createCustomProduct(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: productDescriptionSchema }) body: ProductDescriptionInput,
  ): OwnedProduct {
    return this.ownedProducts.createCustomProduct(user.id, body);
  }

  @Put('custom/:id')
  @Responds(ownedProductSchema)
  @FailsWith({ 404: ['not_found'] })
  replaceCustomProduct(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
    @Body({ schema: productDescriptionSchema }) body: ProductDescriptionInput,
  ): OwnedProduct {
    return this.ownedProducts.replaceCustomProduct(user.id, id, body);
  }

  @Delete(':id')
  @RespondsWithNoContent()
  deleteOwnedProduct(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: z.uuid() }) id: string,
  ): void {
    this.ownedProducts.deleteOwnedProduct(user.id, id);
  }
}
