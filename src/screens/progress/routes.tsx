import { RootStack } from '@/navigation/RootStack';
import { CompareScreen } from './compare/CompareScreen';

export type ProgressRoutes = { CompareAnalyses: undefined };

export const progressScreens = (
  <RootStack.Screen name="CompareAnalyses" component={CompareScreen} />
);
