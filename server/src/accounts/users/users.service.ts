import { BadRequestException, Injectable } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { getCity } from '../../cities/cities.js';
import type { Language } from '../../common/language.js';
import { SENSITIVITIES } from '../../common/profile-options.js';
import { Database } from '../../database/database.js';
import { getAccountStatus } from './account-status.js';
import type { Account } from './account.schema.js';
import { ADULT_AGE, getAge } from './age.js';
import type { AuthenticatedUser } from './authenticated-user.js';
import { RoleResolver } from './role-resolver.js';
import { ANALYSIS_CONSENT_REVOKED, PROFILE_UPDATED } from './users.events.js';
import { getAccountRows, updateUser, upsertProfile } from './users.queries.js';
import type { ProfileInput } from './users.schema.js';
import type { UserRow } from './users.tables.js';

/** Increment it whenever the meaning of the analysis consent text in the app changes. */
const ANALYSIS_CONSENT_VERSION = '1';

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly events: EventEmitter2,
    private readonly roles: RoleResolver,
  ) {}

  getAccount(userId: string): Account {
    const { user, profile, guardian } = getAccountRows(this.database, userId);
    const age = getAge(user.birthDate);
    const status = getAccountStatus(age, guardian);
    return { ...user, age, role: this.roles.getRole(user), status, profile, guardian };
  }

  /** Replaces the whole profile: an omitted optional field returns to its default. */
  saveProfile(user: AuthenticatedUser, input: ProfileInput): Account {
    if (input.isPregnantOrBreastfeeding && user.age < ADULT_AGE) {
      throw new BadRequestException(
        `isPregnantOrBreastfeeding: expected false under the age of ${ADULT_AGE}.`,
      );
    }
    const city = input.city === null ? null : getCity(input.city);
    const columns = {
      ...input,
      city: city?.name ?? null,
      lat: city?.lat ?? null,
      lng: city?.lng ?? null,
      climate: input.climate ?? city?.climate ?? 'temperate',
      sensitivities: SENSITIVITIES.filter((key) => input.sensitivities.includes(key)),
    };
    this.database.runTransaction(() => {
      upsertProfile(this.database, { userId: user.id, ...columns });
      this.events.emit(PROFILE_UPDATED, user.id);
    });
    return this.getAccount(user.id);
  }

  saveLanguage(userId: string, language: Language): Account {
    updateUser(this.database, userId, { language });
    return this.getAccount(userId);
  }

  saveTimeZone(userId: string, timeZone: string): Account {
    updateUser(this.database, userId, { timeZone });
    return this.getAccount(userId);
  }

  /** A repeated request keeps the time at which the user first agreed to the current text. */
  grantAnalysisConsent(user: UserRow): Account {
    if (
      user.analysisConsentAt === null ||
      user.analysisConsentVersion !== ANALYSIS_CONSENT_VERSION
    ) {
      updateUser(this.database, user.id, {
        analysisConsentAt: new Date().toISOString(),
        analysisConsentVersion: ANALYSIS_CONSENT_VERSION,
      });
    }
    return this.getAccount(user.id);
  }

  revokeAnalysisConsent(userId: string): Account {
    this.database.runTransaction(() => {
      updateUser(this.database, userId, { analysisConsentAt: null, analysisConsentVersion: null });
      this.events.emit(ANALYSIS_CONSENT_REVOKED, userId);
    });
    return this.getAccount(userId);
  }
}
