import { Controller, Get } from '@nestjs/common';
import type { AuthenticatedUser } from '../accounts/users/authenticated-user.js';
import { CurrentUser } from '../common/decorators/access.decorators.js';
import { Responds } from '../http/responses.decorators.js';
import { type Shop, shopSchema } from './shop.schema.js';
import { ShopService } from './shop.service.js';

@Controller('shop')
export class ShopController {
  constructor(private readonly shop: ShopService) {}

  @Get()
  @Responds(shopSchema)
  getShop(@CurrentUser() user: AuthenticatedUser): Shop {
    return this.shop.getShop(user.id);
  }
}
