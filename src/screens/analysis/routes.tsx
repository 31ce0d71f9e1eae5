import { RootStack } from '@/navigation/RootStack';

export type AnalysisRoutes = { AnalysisFlow: undefined; AnalysisResult: { analysisId: string } };

export const analysisScreens = (
  <>
    <RootStack.Screen name="AnalysisFlow">{() => null}</RootStack.Screen>
    <RootStack.Screen name="AnalysisResult">{() => null}</RootStack.Screen>
  </>
);
