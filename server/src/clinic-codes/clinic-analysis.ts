import { z } from 'zod';
import type { NewAnalysis, StoredConcern } from '../analysis/analysis.tables.js';
import { CONCERN_KEYS, type ConcernKey } from '../common/skin-options.js';
import {
  concernKeySchema,
  scoreSchema,
  skinTypeSchema,
  toneSchema,
} from '../common/skin.schemas.js';

/** The JSON file that a clinic supplies. An unknown field is an error, because it may be a typo. */
export const clinicAnalysisSchema = z.strictObject({
  skinType: skinTypeSchema,
  tone: toneSchema,
  texture: scoreSchema,
  oiliness: scoreSchema,
  concerns: z
    .array(z.strictObject({ key: concernKeySchema, severity: scoreSchema }))
    .refine(
      (concerns) => new Set(concerns.map(({ key }) => key)).size === concerns.length,
      'expected each key at most once',
    ),
});

export type ClinicAnalysis = z.infer<typeof clinicAnalysisSchema>;

/** A concern that the clinic omitted is `null`, which means not measured. */
export function toAnalysisColumns(analysis: ClinicAnalysis): Omit<NewAnalysis, 'userId'> {
  const findConcern = (key: ConcernKey): StoredConcern | null => {
    const concern = analysis.concerns.find((candidate) => candidate.key === key);
    return concern ? { severity: concern.severity, confidence: null, zones: {} } : null;
  };
  const concerns = Object.fromEntries(CONCERN_KEYS.map((key) => [key, findConcern(key)]));
  return {
    ...analysis,
    source: 'clinic',
    skinTypeSource: 'clinic',
    toneSource: 'clinic',
    concerns: concerns as NewAnalysis['concerns'],
    coveredZones: [],
  };
}
