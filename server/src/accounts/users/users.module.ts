import { Module } from '@nestjs/common';
import { CitiesModule } from '../../cities/cities.module.js';
import { UsersController } from './users.controller.js';
import { UsersService } from './users.service.js';
import { UsersUserData } from './users.user-data.js';

@Module({
  imports: [CitiesModule],
  controllers: [UsersController],
  providers: [UsersService, UsersUserData],
  exports: [UsersService],
})
export class UsersModule {}
