import { z } from 'zod';
import type { Language } from '../common/language.js';
import { CONCERN_KEYS, CONFIDENCE_LEVELS, SCORE_KEYS, ZONES } from '../common/skin-options.js';
import {
  concernKeySchema,
  scoreSchema,
  skinTypeSchema,
  toneSchema,
} from '../common/skin.schemas.js';
import { createPageSchema } from '../http/pagination.js';
import { getMeasurementNoise } from '../skin-model/measurement-noise.js';
import {
  type AdviceRecipient,
  allowsStrongIngredients,
  findStrongAdviceKey,
  getAdvice,
} from './advice.js';
import { ANALYSIS_SOURCES, type AnalysisRow } from './analysis.tables.js';
import {
  getSeverities,
  getSeverityLevel,
  getTopConcerns,
  MAX_CONCERN_COUNT,
  SEVERITY_LEVELS,
} from './concerns.js';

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
    confidence: z.enum(CONFIDENCE_LEVELS).nullable().describe('null for a clinic analysis.'),
    zones: z
      .array(z.object({ zone: zoneSchema, intensity: scoreSchema }))
      .describe('Empty for a clinic analysis.'),
  })
  .meta({ id: 'Concern' });

export const analysisSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    createdAt: z.iso.datetime(),
    source: z.enum(ANALYSIS_SOURCES),
    modelVersion: z.string().nullable(),
    skinType: skinTypeSchema,
    tone: toneSchema,
    texture: scoreSchema.describe('100 is the smoothest skin.'),
    oiliness: scoreSchema,
    concerns: z.array(concernSchema).max(MAX_CONCERN_COUNT).describe('By descending severity.'),
    severities: createKeyedSchema(CONCERN_KEYS, scoreSchema.nullable()).describe(
      'null for a concern that was not measured.',
    ),
    coveredZones: z.array(zoneSchema),
    measurementNoise: createKeyedSchema(SCORE_KEYS, z.number()).describe(
      'The change of each score, in points, that 95% of retakes of unchanged skin stay within.',
    ),
  })
  .meta({ id: 'Analysis' });

export type Analysis = z.infer<typeof analysisSchema>;

export const analysisPageSchema = createPageSchema(analysisSchema).meta({ id: 'AnalysisPage' });

export function toAnalysis(
  row: AnalysisRow,
  recipient: AdviceRecipient,
  language: Language,
): Analysis {
  const topConcerns = getTopConcerns(row);
  const strongAdviceKey = allowsStrongIngredients(recipient, row.skinType)
    ? findStrongAdviceKey(topConcerns.map(({ key }) => key))
    : undefined;
  const concerns = topConcerns.map(({ key, severity, confidence, zones }) => {
    const level = getSeverityLevel(severity);
    return {
      key,
      severity,
      level,
      advice: getAdvice(key, level, { language, isStrongAllowed: key === strongAdviceKey }),
      confidence,
      zones: ZONES.flatMap((zone) =>
        zones[zone] === undefined ? [] : [{ zone, intensity: zones[zone] }],
      ),
    };
  });
  return {
    ...row,
    concerns,
    severities: getSeverities(row),
    measurementNoise: getMeasurementNoise(),
  };
}
