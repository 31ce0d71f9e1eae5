import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { SunIcon } from 'phosphor-react-native/src/icons/Sun';

export const PERIOD_ICONS = { am: SunIcon, pm: MoonIcon };
