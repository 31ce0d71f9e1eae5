import { RootStack } from '@/navigation/RootStack';

export type ProgressRoutes = { CompareAnalyses: undefined };

export const progressScreens = (
  <>
    <RootStack.Screen name="CompareAnalyses">{() => null}</RootStack.Screen>
  </>
);
