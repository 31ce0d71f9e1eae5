import type { Icon } from 'phosphor-react-native';
import { CirclesThreeIcon } from 'phosphor-react-native/src/icons/CirclesThree';
import { DotsNineIcon } from 'phosphor-react-native/src/icons/DotsNine';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { LeafIcon } from 'phosphor-react-native/src/icons/Leaf';
import { SunDimIcon } from 'phosphor-react-native/src/icons/SunDim';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import type { Schemas } from '@/api/types';

export const CONCERN_ICONS: Record<Schemas['ConcernKey'], Icon> = {
  acne: CirclesThreeIcon,
  spots: SunDimIcon,
  redness: LeafIcon,
  wrinkles: WavesIcon,
  pores: DotsNineIcon,
  dehydration: DropIcon,
  dark_circles: EyeIcon,
};
