import { Controller, Delete, Get, Param, Put } from '@nestjs/common';
import { z } from 'zod';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { FailsWith, Responds, RespondsWithNoContent } from '../../http/responses.decorators.js';
import { type Favorites, favoritesSchema } from '../product.schema.js';
import { FavoritesService } from './favorites.service.js';

@Controller('me/favorites')
export class FavoritesController {
  constructor(private readonly favorites: FavoritesService) {}

  @Get()
  @Responds(favoritesSchema)
  listFavorites(@CurrentUser() user: AuthenticatedUser): Favorites {
    return this.favorites.listFavorites(user.id);
  }

  @Put(':productId')
  @RespondsWithNoContent()
  @FailsWith({ 404: ['not_found'], 409: ['favorite_limit_reached'] })
  addFavorite(
    @CurrentUser() user: AuthenticatedUser,
    @Param('productId', { schema: z.uuid() }) productId: string,
  ): void {
    this.favorites.addFavorite(user.id, productId);
  }

  @Delete(':productId')
  @RespondsWithNoContent()
  removeFavorite(
    @CurrentUser() user: AuthenticatedUser,
    @Param('productId', { schema: z.uuid() }) productId: string,
  ): void {
    this.favorites.removeFavorite(user.id, productId);
  }
}
