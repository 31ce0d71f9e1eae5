import { BadRequestException, Injectable, NotFoundException } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import type { Language } from '../../common/language.js';
import { Database } from '../../database/database.js';
import { Reapplies, recordRevocation } from '../../database/revocations/revocation.js';
import { getAccountStatus } from './account-status.js';
import type { Account } from './account.schema.js';
import { ADULT_AGE, getAge } from './age.js';
import { ANALYSIS_CONSENT_VERSION, hasAnalysisConsent } from './analysis-consent.js';
import type { AuthenticatedUser } from './authenticated-user.js';
import { assertAnalysisAllowed } from './guardian-errors.js';
import { listMinors } from './guardians.queries.js';
import { getPhoneStatus, getSignInPhone } from './phone-status.js';
import { applyProfileChanges, createEmptyProfile, toProfileChanges } from './profile-changes.js';
import { RoleResolver } from './role-resolver.js';
import { areSkinQuestionsDue } from './skin-answers.js';
import { SkinTraitsResolver } from './skin-traits-resolver.js';
import { ANALYSIS_CONSENT_REVOKED, PROFILE_UPDATED } from './users.events.js';
import { getAccountRows, getUserControls, updateUser, upsertProfile } from './users.queries.js';
import type { ProfileChanges, ProfileInput } from './users.schema.js';
import type { ProfileRow, UserRow } from './users.tables.js';

const SKIN_QUESTION_FIELDS = ['skinAnswers', 'hasSeenSkinQuestions'];

const CONSENT_WITHDRAWAL = { kind: 'analysis_consent_withdrawal', subjectTableName: 'users' };

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly events: EventEmitter2,
    private readonly roles: RoleResolver,
    private readonly skinTraits: SkinTraitsResolver,
  ) {}

  getAccount(userId: string): Account {
    const { user, profile, guardian } = getAccountRows(this.database, userId);
    const age = getAge(user.birthDate);
    return {
      ...user,
      phone: getSignInPhone(user),
      phoneStatus: getPhoneStatus(user),
      age,
      role: this.roles.getRole(user),
      status: getAccountStatus(age, guardian),
      analysisConsentAt: hasAnalysisConsent(user) ? user.analysisConsentAt : null,
      skin: this.skinTraits.getSkinTraits(userId, profile),
      areSkinQuestionsDue: areSkinQuestionsDue(profile?.skinQuestionsSeenAt ?? null),
      profile,
      guardian,
      hasFamily: listMinors(this.database, user).length > 0,
    };
  }

  /** An omitted optional field of `ProfileInput` returns to its default. Skin answers stay. */
  saveProfile(user: AuthenticatedUser, input: ProfileInput): Account {
    return this.database.runTransaction(() => {
      const { profile } = getAccountRows(this.database, user.id);
      const base = profile ?? createEmptyProfile(user.id);
      this.storeProfile(user, base, toProfileChanges(base, input));
      this.events.emit(PROFILE_UPDATED, user.id);
      return this.getAccount(user.id);
    });
  }

  updateProfile(user: AuthenticatedUser, changes: ProfileChanges): Account {
    return this.database.runTransaction(() => {
      const { profile } = getAccountRows(this.database, user.id);
      if (!profile) throw new NotFoundException('The user has no profile. Use PUT /me/profile.');
      const previous = this.skinTraits.getSkinTraits(user.id, profile);
      this.storeProfile(user, profile, changes);
      const account = this.getAccount(user.id);
      // Skipping the questions, or repeating the same answers, must not replan the routine.
      const affectsRoutine =
        account.skin.skinType !== previous.skinType ||
        account.skin.tone !== previous.tone ||
        Object.keys(changes).some((field) => !SKIN_QUESTION_FIELDS.includes(field));
      if (affectsRoutine) this.events.emit(PROFILE_UPDATED, user.id);
      return account;
    });
  }

  saveLanguage(userId: string, language: Language): Account {
    this.database.runTransaction(() => updateUser(this.database, userId, { language }));
    return this.getAccount(userId);
  }

  saveTimeZone(userId: string, timeZone: string): Account {
    this.database.runTransaction(() => updateUser(this.database, userId, { timeZone }));
    return this.getAccount(userId);
  }

  /** A repeated request keeps the time at which the user first agreed to the current text. */
  grantAnalysisConsent(user: UserRow): Account {
    assertAnalysisAllowed(getUserControls(this.database, user.id));
    if (!hasAnalysisConsent(user)) {
      this.database.runTransaction(() =>
        updateUser(this.database, user.id, {
          analysisConsentAt: new Date().toISOString(),
          analysisConsentVersion: ANALYSIS_CONSENT_VERSION,
        }),
      );
    }
    return this.getAccount(user.id);
  }

  @Reapplies(CONSENT_WITHDRAWAL)
  revokeAnalysisConsent(userId: string): Account {
    this.database.runTransaction(() => {
      updateUser(this.database, userId, { analysisConsentAt: null, analysisConsentVersion: null });
      this.events.emit(ANALYSIS_CONSENT_REVOKED, userId);
      recordRevocation(this.database, CONSENT_WITHDRAWAL, userId);
    });
    return this.getAccount(userId);
  }

  private storeProfile(user: AuthenticatedUser, profile: ProfileRow, changes: ProfileChanges) {
    if (changes.isPregnantOrBreastfeeding && user.age < ADULT_AGE) {
      throw new BadRequestException(
        `isPregnantOrBreastfeeding: expected false under the age of ${ADULT_AGE}.`,
      );
    }
    if (changes.goals?.includes('wrinkles') && user.age < ADULT_AGE) {
      throw new BadRequestException(`goals: expected no wrinkles under the age of ${ADULT_AGE}.`);
    }
    upsertProfile(this.database, applyProfileChanges(profile, changes, new Date().toISOString()));
  }
}
