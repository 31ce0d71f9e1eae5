import { Get, NotFoundException } from '@nestjs/common';
import { StaffController } from './staff-controller.decorator.js';

/** It must be the module's last controller. */
@StaffController('', 'public')
export class NotFoundController {
  @Get('*path')
  rejectUnknownPage(): never {
    throw new NotFoundException('No page has this path.');
  }
}
