import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes } from './types';

/** Each feature declares its screens of this stack in its own `routes.tsx`. */
export const RootStack = createNativeStackNavigator<RootRoutes>();
