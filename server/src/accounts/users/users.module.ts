import { Module } from '@nestjs/common';
import { UsersController } from './users.controller.js';
import { UsersService } from './users.service.js';
import { AccountDataSource } from './users.user-data.js';

@Module({
  controllers: [UsersController],
  providers: [UsersService, AccountDataSource],
  exports: [UsersService],
})
export class UsersModule {}
