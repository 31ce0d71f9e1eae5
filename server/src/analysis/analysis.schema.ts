import { z } from 'zod';
import { CONCERN_KEYS, CONFIDENCE_LEVELS, SCORE_KEYS, ZONES } from '../common/skin-options.js';
import {
  concernKeySchema,
  scoreSchema,
  skinTypeSchema,
  toneSchema,
  traitSourceSchema,
} from '../common/skin.schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { HIDDEN_REASONS } from '../skin-model/skin-model.js';
import { ANALYSIS_SOURCES } from './analysis.tables.js';
import { MAX_CONCERN_COUNT, SEVERITY_LEVELS } from './concerns.js';

/** Unlike `z.record`, an object keeps its keys in the app's generated types. */
function createKeyedSchema<Key extends string, Value extends z.ZodType>(
  keys: readonly Key[],
  valueSchema: Value,
) {
  return z.object(Object.fromEntries(keys.map((key) => [key, valueSchema])) as Record<Key, Value>);
}

const zoneSchema = z.enum(ZONES).meta({ id: 'Zone' });

const concernSchema = z
  .object({
    key: concernKeySchema,
    severity: scoreSchema,
    level: z.enum(SEVERITY_LEVELS),
    advice: z.string(),
    rank: z
      .int()
      .nullable()
      .describe("From 0, with the user's goals first; null if they rejected it."),
    confidence: z.enum(CONFIDENCE_LEVELS).nullable().describe('null for a clinic analysis.'),
    zones: z
      .array(z.object({ zone: zoneSchema, intensity: scoreSchema }))
      .describe('Empty for a clinic analysis.'),
  })
  .meta({ id: 'Concern' });

const rangeSchema = z.object({ low: scoreSchema, high: scoreSchema }).meta({ id: 'ScoreRange' });

export const analysisSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    createdAt: z.iso.datetime(),
    source: z.enum(ANALYSIS_SOURCES),
    modelVersion: z.string().nullable(),
    skinType: skinTypeSchema,
    skinTypeSource: traitSourceSchema,
    tone: toneSchema,
    toneSource: traitSourceSchema,
    texture: scoreSchema.describe('100 is the smoothest skin.'),
    oiliness: scoreSchema,
    concerns: z.array(concernSchema).max(MAX_CONCERN_COUNT).describe('By descending severity.'),
    otherConcerns: z
      .array(z.object({ key: concernKeySchema, zones: concernSchema.shape.zones }))
      .describe('The zones of each measured concern that concerns omits.'),
    severities: createKeyedSchema(CONCERN_KEYS, scoreSchema.nullable()).describe(
      'null for a concern that was not measured.',
    ),
    ranges: createKeyedSchema(SCORE_KEYS, rangeSchema.nullable()).describe(
      'The 90% interval of each score; null for a clinic analysis or a null severity.',
    ),
    coveredZones: z.array(zoneSchema),
    hiddenScores: z
      .array(z.object({ key: z.enum(SCORE_KEYS), reason: z.enum(HIDDEN_REASONS) }))
      .describe('What no photo showed. A hidden texture or oiliness repeats an earlier estimate.'),
    unconfirmedConcerns: z
      .array(concernKeySchema)
      .describe('These keep their earlier severity until another photo confirms a large change.'),
    photoCount: z.int(),
    refinableUntil: z.iso.datetime().nullable().describe('null if it accepts no further photo.'),
    mayBeMirrored: z.boolean().describe('Left and right are unknown, so both cheeks are equal.'),
    measurementNoise: createKeyedSchema(SCORE_KEYS, z.number()).describe(
      'The change of each score, in points, that 95% of retakes of unchanged skin stay within.',
    ),
  })
  .meta({
    id: 'Analysis',
    description: 'skinType and tone are as of createdAt; see Account.skin.',
  });

export type Analysis = z.infer<typeof analysisSchema>;

export const analysisPageSchema = createPageSchema(analysisSchema).meta({ id: 'AnalysisPage' });

export const photoFieldsSchema = z.object({
  refinesAnalysisId: z
    .uuid()
    .optional()
    .describe('Adds the photo to this analysis, until its refinableUntil, and returns it.'),
  photoSource: z
    .enum(['camera', 'gallery'])
    .optional()
    .describe('Defaults to camera, whose photo must not be mirrored.'),
});

export type PhotoFields = z.infer<typeof photoFieldsSchema>;
