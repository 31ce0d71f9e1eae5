import { millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';
import type { SkinType } from '../../common/skin-options.js';
import { toneSchema } from '../../common/skin.schemas.js';

const QUESTION_INTERVAL_MS = 8 * millisecondsInWeek;

export const skinAnswersSchema = z
  .object({
    tone: toneSchema.nullable(),
    afterWashing: z.enum(['tight', 'comfortable', 'oily']).nullable(),
    midday: z.enum(['dry', 'comfortable', 't_zone_shine', 'full_shine']).nullable(),
    stinging: z.enum(['rarely', 'sometimes', 'often']).nullable(),
  })
  .meta({ id: 'SkinAnswers', description: 'null for a question without an answer.' });

export type SkinQuestionAnswers = z.infer<typeof skinAnswersSchema>;

export const NO_SKIN_ANSWERS: SkinQuestionAnswers = {
  tone: null,
  afterWashing: null,
  midday: null,
  stinging: null,
};

const AFTER_WASHING_TYPES = { tight: 'dry', comfortable: 'normal', oily: 'oily' } as const;

/** The type by oil alone. Midday decides, because a harsh cleanser makes any skin feel tight. */
export function getBaseSkinType({
  afterWashing,
  midday,
}: SkinQuestionAnswers): Exclude<SkinType, 'sensitive'> | null {
  if (midday === null) return afterWashing && AFTER_WASHING_TYPES[afterWashing];
  if (midday === 'full_shine') return 'oily';
  if (midday === 't_zone_shine' || afterWashing === 'oily') return 'combination';
  return midday === 'dry' || afterWashing === 'tight' ? 'dry' : 'normal';
}

export function getAnsweredSkinType(answers: SkinQuestionAnswers): SkinType | null {
  return answers.stinging === 'often' ? 'sensitive' : getBaseSkinType(answers);
}

export function areSkinQuestionsDue(askedAt: string | null): boolean {
  return askedAt === null || Date.now() - Date.parse(askedAt) >= QUESTION_INTERVAL_MS;
}
