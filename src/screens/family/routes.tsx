import { RootStack } from '@/navigation/RootStack';
import { DeleteMinorScreen } from './guardian/DeleteMinorScreen';
import { FamilyScreen } from './guardian/FamilyScreen';
import { MinorAppointmentsScreen } from './guardian/MinorAppointmentsScreen';
import { MinorScreen } from './guardian/MinorScreen';
import { NicknameScreen } from './guardian/NicknameScreen';
import { SupervisionScreen } from './minor/SupervisionScreen';

export type FamilyRoutes = {
  Family: undefined;
  Minor: { minorId: string };
  MinorAppointments: { minorId: string; name: string };
  Nickname: { minorId: string; nickname: string };
  DeleteMinor: { minorId: string; name: string };
  Supervision: undefined;
};

/** For any adult. Family is the first screen of a guardian without a profile. */
export const familyScreens = (
  <>
    <RootStack.Screen name="Family" component={FamilyScreen} />
    <RootStack.Screen name="Minor" component={MinorScreen} />
    <RootStack.Screen name="MinorAppointments" component={MinorAppointmentsScreen} />
    <RootStack.Screen name="Nickname" component={NicknameScreen} />
    <RootStack.Screen name="DeleteMinor" component={DeleteMinorScreen} />
  </>
);

export const supervisionScreens = (
  <RootStack.Screen name="Supervision" component={SupervisionScreen} />
);
