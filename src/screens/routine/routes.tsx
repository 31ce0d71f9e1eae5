import { RootStack } from '@/navigation/RootStack';

export type RoutineRoutes = { Reminders: undefined; RoutineChanges: undefined };

export const routineScreens = (
  <>
    <RootStack.Screen name="Reminders">{() => null}</RootStack.Screen>
  </>
);
