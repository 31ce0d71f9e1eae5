import { RootStack } from '@/navigation/RootStack';
import { AnalysisFlowScreen } from './AnalysisFlowScreen';
import { AnalysisResultScreen } from './AnalysisResultScreen';

export type AnalysisRoutes = { AnalysisFlow: undefined; AnalysisResult: { analysisId: string } };

export const analysisScreens = (
  <RootStack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
    <RootStack.Screen name="AnalysisFlow" component={AnalysisFlowScreen} />
    <RootStack.Screen name="AnalysisResult" component={AnalysisResultScreen} />
  </RootStack.Group>
);
