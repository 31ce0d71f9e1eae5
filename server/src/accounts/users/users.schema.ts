import { z } from 'zod';
import { cityNameSchema } from '../../cities/cities.schema.js';
import { LANGUAGES } from '../../common/language.js';
import { BUDGETS, CLIMATES, SENSITIVITIES, SEXES } from '../../common/profile-options.js';
import { concernKeySchema, skinTypeSchema, toneSchema } from '../../common/skin.schemas.js';
import { sensitivitySchema } from './account.schema.js';
import { skinAnswersSchema } from './skin-answers.js';

const MAX_GOAL_COUNT = 2;

const sensitivitiesSchema = z.array(sensitivitySchema).max(SENSITIVITIES.length);

const goalsSchema = z
  .array(concernKeySchema)
  .max(MAX_GOAL_COUNT)
  .refine((goals) => new Set(goals).size === goals.length, 'expected distinct concerns');

export const profileInputSchema = z
  .object({
    budget: z.enum(BUDGETS),
    city: cityNameSchema.nullable().meta({ description: '"Name, UF", or null for no city.' }),
    sensitivities: sensitivitiesSchema,
    climate: z
      .enum(CLIMATES)
      .optional()
      .meta({ description: "Defaults to the city's climate, or to temperate without a city." }),
    sex: z.enum(SEXES).nullable().default(null),
    isPregnantOrBreastfeeding: z.boolean().default(false),
    toneOverride: toneSchema.nullable().default(null),
    skinTypeOverride: skinTypeSchema.nullable().default(null),
    goals: goalsSchema.optional().describe('When omitted, the stored goals stay.'),
  })
  .meta({ id: 'ProfileInput' });

export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileChangesSchema = z
  .strictObject({
    budget: z.enum(BUDGETS),
    city: cityNameSchema
      .nullable()
      .describe('A new city sets its climate. null resets a climate that came from the city.'),
    climate: z.enum(CLIMATES),
    sex: z.enum(SEXES).nullable(),
    sensitivities: sensitivitiesSchema.describe('Replaces the whole list.'),
    addedSensitivities: sensitivitiesSchema,
    removedSensitivities: sensitivitiesSchema,
    isPregnantOrBreastfeeding: z.boolean(),
    toneOverride: toneSchema.nullable(),
    skinTypeOverride: skinTypeSchema.nullable(),
    skinAnswers: z
      .strictObject(skinAnswersSchema.shape)
      .partial()
      .describe('An omitted question keeps its answer, and null erases it.'),
    goals: goalsSchema.describe(
      'Replaces the whole list, and withdraws the rejection of each goal.',
    ),
    concernAnswers: z
      .partialRecord(concernKeySchema, z.boolean())
      .describe('An omitted concern keeps its answer. A rejected concern stops being a goal.'),
    hasSeenSkinQuestions: z.literal(true).describe('Clears areSkinQuestionsDue for eight weeks.'),
  })
  .partial()
  .meta({ id: 'ProfileChanges' });

export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const languageInputSchema = z.object({ language: z.enum(LANGUAGES) });

export type LanguageInput = z.infer<typeof languageInputSchema>;

function findCanonicalTimeZone(timeZone: string): string | undefined {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return undefined;
  }
}

export const timeZoneInputSchema = z.object({
  timeZone: z
    .string()
    .max(60)
    .transform((input, context) => {
      const timeZone = findCanonicalTimeZone(input);
      if (timeZone === undefined) context.addIssue('expected an IANA name such as America/Manaus');
      return timeZone ?? z.NEVER;
    }),
});

export type TimeZoneInput = z.infer<typeof timeZoneInputSchema>;
