import { RootStack } from '@/navigation/RootStack';
import { RemindersScreen } from './RemindersScreen';
import { RoutineChangesScreen } from './RoutineChangesScreen';

export type RoutineRoutes = { Reminders: undefined; RoutineChanges: undefined };

export const routineScreens = (
  <>
    <RootStack.Screen name="Reminders" component={RemindersScreen} />
    <RootStack.Screen name="RoutineChanges" component={RoutineChangesScreen} />
  </>
);
