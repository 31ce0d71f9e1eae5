import type { TraitKey } from '@/components/analysis/result/TraitTiles';
import { RootStack } from '@/navigation/RootStack';
import { AnalysisFlowScreen } from './AnalysisFlowScreen';
import { AnalysisResultScreen } from './AnalysisResultScreen';
import { SkinQuestionsScreen } from './SkinQuestionsScreen';

export type AnalysisRoutes = {
  AnalysisFlow: { refinesAnalysisId: string } | undefined;
  AnalysisResult: { analysisId: string };
  SkinQuestions: { traitKey: TraitKey } | undefined;
};

export const analysisScreens = (
  <>
    <RootStack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
      <RootStack.Screen name="AnalysisFlow" component={AnalysisFlowScreen} />
      <RootStack.Screen name="AnalysisResult" component={AnalysisResultScreen} />
    </RootStack.Group>
    <RootStack.Screen name="SkinQuestions" component={SkinQuestionsScreen} />
  </>
);
