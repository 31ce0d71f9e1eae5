import { z } from 'zod';
import { analysisSchema } from '../../analysis/analysis.schema.js';
import { productCategorySchema } from '../../catalog/product.schema.js';
import { SENSITIVITIES } from '../../common/profile-options.js';
import { periodSchema } from '../../routines/period.schema.js';

const scoresSchema = z
  .object(analysisSchema.shape)
  .pick({
    createdAt: true,
    source: true,
    modelVersion: true,
    skinTypeSource: true,
    texture: true,
    oiliness: true,
    severities: true,
    ranges: true,
    hiddenScores: true,
    unconfirmedConcerns: true,
    measurementNoise: true,
  })
  .meta({ id: 'SharedScores' });

const stepSchema = z.object({
  period: periodSchema,
  category: productCategorySchema,
  name: z.string(),
  brand: z.string().nullable(),
  weekdays: z.array(z.int()).describe('When the step is due; 1 is Monday.'),
});

const contextSchema = z
  .object({
    age: z.int(),
    sensitivities: z.array(z.enum(SENSITIVITIES)),
    routineSteps: z.array(stepSchema),
    analyses: z
      .array(scoresSchema)
      .describe('The shared one, then earlier ones with its source and modelVersion.'),
  })
  .meta({ id: 'SharedContext' });
export type SharedContext = z.infer<typeof contextSchema>;

/** Omits the advice, which depends on profile answers that the patient did not share. */
export const sharedAnalysisSchema = z
  .object({
    ...scoresSchema.shape,
    skinType: analysisSchema.shape.skinType,
    tone: analysisSchema.shape.tone,
    toneSource: analysisSchema.shape.toneSource,
    context: contextSchema.nullable().describe('null unless the appointment has shareContext.'),
  })
  .meta({ id: 'SharedAnalysis' });
export type SharedAnalysis = z.infer<typeof sharedAnalysisSchema>;
