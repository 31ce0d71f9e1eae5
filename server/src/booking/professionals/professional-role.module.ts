import { Global, Module } from '@nestjs/common';
import { RoleResolver } from '../../accounts/users/role-resolver.js';
import { ProfessionalRoleResolver } from './professional-role.resolver.js';

/** Global, so that `UsersModule` receives `RoleResolver` without importing `booking`. */
@Global()
@Module({
  providers: [{ provide: RoleResolver, useClass: ProfessionalRoleResolver }],
  exports: [RoleResolver],
})
export class ProfessionalRoleModule {}
