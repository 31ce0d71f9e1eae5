import { Injectable, type OnModuleInit } from '@nestjs/common';
import { UserDataRegistry, type UserDataSource } from './user-data.registry.js';
import { UsersService } from './users.service.js';
import { profiles, type UserRow, users } from './users.tables.js';

@Injectable()
export class AccountDataSource implements UserDataSource, OnModuleInit {
  readonly tables = [users, profiles];

  constructor(
    private readonly usersService: UsersService,
    private readonly registry: UserDataRegistry,
  ) {}

  onModuleInit(): void {
    this.registry.register(this);
  }

  /** Lists the columns one by one, so that a secret added to `users` is not exported by default. */
  exportRecords(user: UserRow) {
    const { role, status, profile } = this.usersService.getAccount(user.id);
    return {
      user: {
        id: user.id,
        phone: user.phone,
        phoneVerifiedAt: user.phoneVerifiedAt,
        birthDate: user.birthDate,
        role,
        status,
        language: user.language,
        consentAt: user.consentAt,
        disclaimerAt: user.disclaimerAt,
        analysisConsentAt: user.analysisConsentAt,
        analysisConsentVersion: user.analysisConsentVersion,
        createdAt: user.createdAt,
      },
      profile,
    };
  }
}
