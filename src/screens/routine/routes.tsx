import type { Period, StepKey } from '@/api/routine';
import { RootStack } from '@/navigation/RootStack';
import { RoutineChangesScreen } from './changes/RoutineChangesScreen';
import { GuidedRoutineScreen } from './guided/GuidedRoutineScreen';
import { AddOwnedProductScreen } from './owned/AddOwnedProductScreen';
import { CustomProductScreen } from './owned/CustomProductScreen';
import { OwnedProductScreen } from './owned/OwnedProductScreen';
import { OwnedProductsScreen } from './owned/OwnedProductsScreen';
import { RoutinePlanScreen } from './plan/RoutinePlanScreen';
import { RemindersScreen } from './reminders/RemindersScreen';
import { GoalsScreen } from './setup/GoalsScreen';
import { PaceScreen } from './setup/PaceScreen';
import { RoutineSetupScreen } from './setup/RoutineSetupScreen';
import { ShoppingPlanScreen } from './shopping/ShoppingPlanScreen';
import { IrritationScreen } from './swap/IrritationScreen';
import { SwapProductScreen } from './swap/SwapProductScreen';

export type RoutineRoutes = {
  RoutineSetup: undefined;
  Goals: undefined;
  Pace: undefined;
  GuidedRoutine: { period: Period };
  RoutinePlan: undefined;
  ShoppingPlan: undefined;
  SwapProduct: StepKey;
  /** `shouldPause` pauses the product on opening. */
  Irritation: { productId: string; shouldPause?: boolean };
  OwnedProducts: undefined;
  AddOwnedProduct: undefined;
  /** With `id`, edits that product. */
  CustomProduct: { id?: string; name?: string };
  OwnedProduct: { id: string };
  Reminders: undefined;
  RoutineChanges: undefined;
};

export const routineScreens = (
  <>
    <RootStack.Screen name="RoutineSetup" component={RoutineSetupScreen} />
    <RootStack.Screen name="Goals" component={GoalsScreen} />
    <RootStack.Screen name="Pace" component={PaceScreen} />
    <RootStack.Screen
      name="GuidedRoutine"
      component={GuidedRoutineScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen name="RoutinePlan" component={RoutinePlanScreen} />
    <RootStack.Screen name="ShoppingPlan" component={ShoppingPlanScreen} />
    <RootStack.Screen name="SwapProduct" component={SwapProductScreen} />
    <RootStack.Screen name="Irritation" component={IrritationScreen} />
    <RootStack.Screen name="OwnedProducts" component={OwnedProductsScreen} />
    <RootStack.Screen name="AddOwnedProduct" component={AddOwnedProductScreen} />
    <RootStack.Screen name="CustomProduct" component={CustomProductScreen} />
    <RootStack.Screen name="OwnedProduct" component={OwnedProductScreen} />
    <RootStack.Screen name="Reminders" component={RemindersScreen} />
    <RootStack.Screen name="RoutineChanges" component={RoutineChangesScreen} />
  </>
);
