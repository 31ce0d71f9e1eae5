import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ArrowsInIcon } from 'phosphor-react-native/src/icons/ArrowsIn';
import { CactusIcon } from 'phosphor-react-native/src/icons/Cactus';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { DropHalfIcon } from 'phosphor-react-native/src/icons/DropHalf';
import { FeatherIcon } from 'phosphor-react-native/src/icons/Feather';
import { FlameIcon } from 'phosphor-react-native/src/icons/Flame';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { Icon } from 'phosphor-react-native';
import type { Schemas } from '@/api/types';

export type SkinAnswers = Partial<Schemas['SkinAnswers']>;
export type SkinQuestionKey = keyof SkinAnswers;

export const SKIN_TYPE_QUESTIONS: SkinQuestionKey[] = ['afterWashing', 'midday', 'stinging'];
export const ALL_QUESTIONS: SkinQuestionKey[] = ['tone', ...SKIN_TYPE_QUESTIONS];

export const TONES = [1, 2, 3, 4, 5, 6] as const;

/** Each question's options, in display order. */
export const OPTION_ICONS: {
  [Key in Exclude<SkinQuestionKey, 'tone'>]: Record<NonNullable<SkinAnswers[Key]>, Icon>;
} = {
  afterWashing: { tight: ArrowsInIcon, comfortable: FeatherIcon, oily: DropIcon },
  midday: {
    dry: CactusIcon,
    comfortable: FeatherIcon,
    t_zone_shine: DropHalfIcon,
    full_shine: DropIcon,
  },
  stinging: { rarely: CheckCircleIcon, sometimes: LightningIcon, often: FlameIcon },
};
