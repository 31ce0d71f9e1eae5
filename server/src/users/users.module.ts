import { Module } from '@nestjs/common';
import { AccountDataSource } from './account-data.source.js';
import { UsersController } from './users.controller.js';
import { UsersService } from './users.service.js';

@Module({
  controllers: [UsersController],
  providers: [UsersService, AccountDataSource],
  exports: [UsersService],
})
export class UsersModule {}
