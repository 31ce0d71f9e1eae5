import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Period } from '@/api/routine';
import type { AnalysisRoutes } from '@/screens/analysis/routes';
import type { AuthRoutes } from '@/screens/auth/routes';
import type { BookingRoutes } from '@/screens/booking/routes';
import type { FamilyRoutes } from '@/screens/family/routes';
import type { ProductsRoutes } from '@/screens/products/routes';
import type { ProfileRoutes } from '@/screens/profile/routes';
import type { ProgressRoutes } from '@/screens/progress/routes';
import type { RoutineRoutes } from '@/screens/routine/routes';

export type TabRoutes = {
  Home: undefined;
  Routine: { period?: Period } | undefined;
  Products: undefined;
  Professionals: undefined;
  Progress: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AnalysisRoutes &
  AuthRoutes &
  BookingRoutes &
  FamilyRoutes &
  ProductsRoutes &
  ProfileRoutes &
  ProgressRoutes &
  RoutineRoutes;

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootRoutes {}
  }
}
