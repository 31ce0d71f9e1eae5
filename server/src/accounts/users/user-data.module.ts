import { Global, Module } from '@nestjs/common';
import { UserDataRegistry } from './user-data.registry.js';

@Global()
@Module({ providers: [UserDataRegistry], exports: [UserDataRegistry] })
export class UserDataModule {}
