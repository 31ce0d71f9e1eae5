import { RootStack } from '@/navigation/RootStack';

export type DoctorsRoutes = { MyAppointments: undefined; ProfessionalArea: undefined };

export const doctorsScreens = (
  <>
    <RootStack.Screen name="MyAppointments">{() => null}</RootStack.Screen>
    <RootStack.Screen name="ProfessionalArea">{() => null}</RootStack.Screen>
  </>
);
