import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useReminderNavigation } from '@/components/routine/useReminderNavigation';
import { ProfessionalsScreen } from '@/screens/booking/ProfessionalsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ProductsScreen } from '@/screens/products/ProductsScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { RoutineScreen } from '@/screens/routine/RoutineScreen';
import { PillTabBar } from './PillTabBar';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  useReminderNavigation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <PillTabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Routine" component={RoutineScreen} />
      <Tabs.Screen name="Products" component={ProductsScreen} />
      <Tabs.Screen name="Professionals" component={ProfessionalsScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
    </Tabs.Navigator>
  );
}
