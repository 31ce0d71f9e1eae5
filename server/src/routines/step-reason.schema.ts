import { z } from 'zod';
import { sensitivitySchema } from '../accounts/users/account.schema.js';
import { activeSchema } from '../catalog/product.schema.js';
import { concernKeySchema, skinTypeSchema, toneSchema } from '../common/skin.schemas.js';

/** Why a step has its product, or has none. The app has a text for each code. */
export const stepReasonSchema = z
  .discriminatedUnion('code', [
    z.object({
      code: z.literal('concern'),
      concern: concernKeySchema,
      active: activeSchema.nullable(),
    }),
    z.object({ code: z.literal('skin_type'), skinType: skinTypeSchema }),
    z.object({ code: z.literal('climate'), climate: z.enum(['humid', 'dry', 'cold']) }),
    z.object({ code: z.enum(['tone', 'tinted_for_tone']), tone: toneSchema }),
    z.object({ code: z.literal('spf'), spf: z.int() }),
    z.object({ code: z.literal('free_of'), sensitivities: z.array(sensitivitySchema) }),
    z.object({ code: z.literal('budget'), limitCents: z.int() }),
    z.object({
      code: z.enum([
        'tinted_for_spots',
        'age',
        'gentle',
        'pregnancy',
        'minor',
        'shared',
        'manual',
        'paused',
        'none_in_catalog',
        'none_for_skin',
        'none_without_exclusions',
        'none_within_budget',
      ]),
    }),
  ])
  .meta({ id: 'StepReason' });

export type StepReason = z.infer<typeof stepReasonSchema>;
