import { z } from 'zod';
import { LANGUAGES } from '../../common/language.js';
import { BUDGETS, CLIMATES, SENSITIVITIES, SEXES } from '../../common/profile-options.js';
import {
  concernKeySchema,
  skinTypeSchema,
  toneSchema,
  traitSourceSchema,
} from '../../common/skin.schemas.js';
import { ACCOUNT_STATUSES } from './account-status.js';
import { GUARDIAN_MODES } from './guardians.tables.js';
import { PHONE_STATUSES } from './phone-status.js';
import { ROLES } from './role-resolver.js';
import { skinAnswersSchema } from './skin-answers.js';

export const sensitivitySchema = z.enum(SENSITIVITIES).meta({ id: 'Sensitivity' });

const profileSchema = z
  .object({
    budget: z.enum(BUDGETS),
    city: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    climate: z.enum(CLIMATES),
    sex: z.enum(SEXES).nullable(),
    sensitivities: z.array(sensitivitySchema),
    isPregnantOrBreastfeeding: z.boolean(),
    toneOverride: z.int().nullable(),
    skinTypeOverride: skinTypeSchema.nullable(),
    skinAnswers: skinAnswersSchema.nullable(),
    goals: z.array(concernKeySchema),
    concernAnswers: z
      .partialRecord(concernKeySchema, z.boolean())
      .describe('Whether the user recognises a concern of the result. false rejects it.'),
  })
  .meta({ id: 'Profile' });

const skinTraitsSchema = z
  .object({
    skinType: skinTypeSchema.nullable(),
    skinTypeSource: traitSourceSchema.nullable(),
    tone: toneSchema.nullable(),
    toneSource: traitSourceSchema.nullable(),
  })
  .meta({ id: 'SkinTraits', description: 'The current values; null without any source.' });

const guardianSchema = z
  .object({
    name: z.string(),
    phone: z.string(),
    mode: z.enum(GUARDIAN_MODES),
    confirmedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Guardian' });

export const accountSchema = z
  .object({
    id: z.uuid(),
    phone: z.string(),
    phoneStatus: z
      .enum(PHONE_STATUSES)
      .describe('Only a verified phone receives notifications. displaced: another account has it.'),
    birthDate: z.iso.date(),
    age: z.int(),
    role: z.enum(ROLES),
    status: z.enum(ACCOUNT_STATUSES),
    language: z.enum(LANGUAGES),
    timeZone: z.string().describe("The IANA name of the device's time zone."),
    consentAt: z.iso.datetime(),
    disclaimerAt: z.iso.datetime(),
    analysisConsentAt: z.iso
      .datetime()
      .nullable()
      .describe('null without a consent to the current text.'),
    skin: skinTraitsSchema,
    areSkinQuestionsDue: z.boolean().describe('True at first, and then every eight weeks.'),
    profile: profileSchema.nullable(),
    guardian: guardianSchema.nullable(),
    hasFamily: z.boolean().describe('Whether GET /family has a minor, an offer or a step to show.'),
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;
