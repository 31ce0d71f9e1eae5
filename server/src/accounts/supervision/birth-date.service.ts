import { ConflictException, Injectable, UnprocessableEntityException } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { Database } from '../../database/database.js';
import { Reapplies, recordRevocation } from '../../database/revocations/revocation.js';
import type { Account } from '../users/account.schema.js';
import { ADULT_AGE, getAge, MINIMUM_AGE } from '../users/age.js';
import { PROFILE_UPDATED } from '../users/users.events.js';
import { getAccountRows, updateUser, upsertProfile } from '../users/users.queries.js';
import { UsersService } from '../users/users.service.js';
import { LinksService } from './links.service.js';

const BIRTH_DATE_CORRECTION = { kind: 'birth_date_correction', subjectTableName: 'users' };

@Injectable()
export class BirthDateService {
  constructor(
    private readonly database: Database,
    private readonly events: EventEmitter2,
    private readonly links: LinksService,
    private readonly users: UsersService,
  ) {}

  /** For the operator. The status and the controls follow by themselves, as they are derived. */
  correctBirthDate(userId: string, birthDate: string): Account {
    return this.database.runTransaction(() => {
      const age = getAge(birthDate);
      if (age < MINIMUM_AGE) {
        throw new UnprocessableEntityException(`birthDate: the minimum age is ${MINIMUM_AGE}.`, {
          errorCode: 'under_minimum_age',
        });
      }
      if (age < ADULT_AGE && this.users.getAccount(userId).role === 'professional') {
        throw new ConflictException(`birthDate: a professional must be ${ADULT_AGE} or older.`, {
          errorCode: 'professional_under_age',
        });
      }
      this.saveBirthDate(userId, birthDate);
      return this.users.getAccount(userId);
    });
  }

  @Reapplies(BIRTH_DATE_CORRECTION)
  private saveBirthDate(userId: string, birthDate: string): void {
    const { user, profile } = getAccountRows(this.database, userId);
    // The job may not have erased an adult's record yet, and a lower age would revive it.
    if ([user.birthDate, birthDate].some((date) => getAge(date) >= ADULT_AGE)) {
      this.links.eraseSupervision(userId);
    }
    updateUser(this.database, userId, { birthDate });
    if (getAge(birthDate) < ADULT_AGE) {
      this.links.removeGuardianFromAllMinors(userId);
      if (profile) {
        const goals = profile.goals.filter((goal) => goal !== 'wrinkles');
        upsertProfile(this.database, { ...profile, goals, isPregnantOrBreastfeeding: false });
      }
    }
    if (profile) this.events.emit(PROFILE_UPDATED, userId);
    recordRevocation(this.database, BIRTH_DATE_CORRECTION, userId, birthDate);
  }
}
