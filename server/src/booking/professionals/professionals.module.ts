import { Global, Module } from '@nestjs/common';
import { RoleResolver } from '../../accounts/users/role-resolver.js';
import { UsersModule } from '../../accounts/users/users.module.js';
import { CitiesModule } from '../../cities/cities.module.js';
import { ProfessionalRoleResolver } from './professional-role.resolver.js';

/** Global, so that `UsersModule` receives `RoleResolver` without importing `booking`. */
@Global()
@Module({
  imports: [CitiesModule, UsersModule],
  providers: [{ provide: RoleResolver, useClass: ProfessionalRoleResolver }],
  exports: [RoleResolver],
})
export class ProfessionalsModule {}
