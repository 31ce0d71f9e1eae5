import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { LANGUAGES } from '../../common/language.js';
import { BUDGETS, CLIMATES, type Sensitivity, SEXES } from '../../common/profile-options.js';
import { type ConcernKey, SKIN_TYPES } from '../../common/skin-options.js';
import { createIdColumn, createTimestampColumn } from '../../database/columns.js';
import type { SkinQuestionAnswers } from './skin-answers.js';

export const users = sqliteTable(
  'users',
  {
    id: createIdColumn(),
    /** `null` once another account has verified a phone that this one had not; see phone-status.ts. */
    phone: text().unique(),
    /** The phone that the account lost that way. It then serves only to sign in. */
    displacedPhone: text(),
    /** `null` for an account created by a clinic code, until an SMS code proves the phone. */
    phoneVerifiedAt: text(),
    passwordHash: text().notNull(),
    birthDate: text().notNull(),
    /** The language of SMS messages that another user's request triggers. */
    language: text({ enum: LANGUAGES }).notNull().default('pt-BR'),
    /** The device's time zone, which dates step schedules as the device dates step logs. */
    timeZone: text().notNull().default('America/Sao_Paulo'),
    consentAt: text().notNull(),
    disclaimerAt: text().notNull(),
    analysisConsentAt: text(),
    analysisConsentVersion: text(),
    createdAt: createTimestampColumn(),
  },
  (table) => [index('users_displaced_phone').on(table.displacedPhone)],
);

/** A reference to the user who owns the row; deleting the account deletes the row. */
export const createUserIdColumn = () =>
  text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const profiles = sqliteTable('profiles', {
  userId: createUserIdColumn().primaryKey(),
  budget: text({ enum: BUDGETS }).notNull(),
  /** "Name, UF". */
  city: text(),
  lat: real(),
  lng: real(),
  climate: text({ enum: CLIMATES }).notNull(),
  sex: text({ enum: SEXES }),
  sensitivities: text({ mode: 'json' }).$type<Sensitivity[]>().notNull(),
  isPregnantOrBreastfeeding: integer({ mode: 'boolean' }).notNull().default(false),
  /** A tone or skin type stated directly. It counts as an answer, in place of `skinAnswers`. */
  toneOverride: integer(),
  skinTypeOverride: text({ enum: SKIN_TYPES }),
  skinAnswers: text({ mode: 'json' }).$type<SkinQuestionAnswers>(),
  /** An answer counts until a clinic analysis that is newer than it. */
  toneAnsweredAt: text(),
  skinTypeAnsweredAt: text(),
  /** When the user last answered or skipped the whole set of questions. */
  skinQuestionsSeenAt: text(),
  /** Up to two concerns that the user chose, in the order of choice. */
  goals: text({ mode: 'json' }).$type<ConcernKey[]>().notNull().default([]),
  /** Whether the user recognises a concern of the result. `false` rejects it. */
  concernAnswers: text({ mode: 'json' })
    .$type<Partial<Record<ConcernKey, boolean>>>()
    .notNull()
    .default({}),
});

export type UserRow = typeof users.$inferSelect;
export type ProfileRow = typeof profiles.$inferSelect;

export type NewUser = typeof users.$inferInsert;
