export const SKIN_TYPES = ['dry', 'oily', 'combination', 'normal', 'sensitive'] as const;
export type SkinType = (typeof SKIN_TYPES)[number];

/** Where a skin type or a tone comes from. */
export const TRAIT_SOURCES = ['answers', 'clinic', 'photo'] as const;
export type TraitSource = (typeof TRAIT_SOURCES)[number];

export const CONCERN_KEYS = [
  'acne',
  'spots',
  'redness',
  'wrinkles',
  'pores',
  'dehydration',
  'dark_circles',
] as const;
export type ConcernKey = (typeof CONCERN_KEYS)[number];

export const SCORE_KEYS = [...CONCERN_KEYS, 'texture', 'oiliness'] as const;
export type ScoreKey = (typeof SCORE_KEYS)[number];

/** Left and right are the person's own, in a photo that is not mirrored. */
export const ZONES = [
  'forehead',
  'nose',
  'left_cheek',
  'right_cheek',
  'chin',
  'under_eye',
] as const;
export type Zone = (typeof ZONES)[number];

export const CONFIDENCE_LEVELS = ['low', 'medium', 'high'] as const;
export type Confidence = (typeof CONFIDENCE_LEVELS)[number];
