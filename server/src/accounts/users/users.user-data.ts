import { Injectable } from '@nestjs/common';
import { ProvidesUserData, type UserDataSource } from './user-data-source.js';
import { UsersService } from './users.service.js';
import type { UserRow } from './users.tables.js';

@Injectable()
@ProvidesUserData({ tableNames: ['users', 'profiles', 'guardians'] })
export class UsersUserData implements UserDataSource {
  constructor(private readonly usersService: UsersService) {}

  /** Lists the columns one by one, so that a secret added to `users` is not exported by default. */
  exportRecords(user: UserRow) {
    const { phone, role, status, profile, guardian } = this.usersService.getAccount(user.id);
    return {
      user: {
        id: user.id,
        phone,
        phoneVerifiedAt: user.phoneVerifiedAt,
        birthDate: user.birthDate,
        role,
        status,
        language: user.language,
        timeZone: user.timeZone,
        consentAt: user.consentAt,
        disclaimerAt: user.disclaimerAt,
        analysisConsentAt: user.analysisConsentAt,
        analysisConsentVersion: user.analysisConsentVersion,
        createdAt: user.createdAt,
      },
      profile,
      guardian: guardian && {
        userId: user.id,
        name: guardian.name,
        phone: guardian.phone,
        mode: guardian.mode,
        confirmedAt: guardian.confirmedAt,
      },
    };
  }
}
