import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { Period } from '@/api/routine';

export const PERIOD_ICONS = { am: SunIcon, pm: MoonIcon };

export function getPeriodsIcon([period, otherPeriod]: Period[]) {
  return period && !otherPeriod ? PERIOD_ICONS[period] : SunHorizonIcon;
}
