import { useState } from 'react';
import { type Analysis, useAnalysis } from '@/api/analysis';
import { useControls } from '@/api/supervision';
import type { RootScreenProps } from '@/navigation/types';
import { AnalysisPausedStep } from './flow/AnalysisPausedStep';
import { CaptureLayout } from './flow/CaptureLayout';
import { PhotoCapture } from './flow/PhotoCapture';
import { RefinedStep } from './flow/RefinedStep';

interface RefinementFlowProps {
  analysisId: string;
  onFinish: (analysisId: string) => void;
}

/** Alternates between a photo and its effect on the analysis. */
function RefinementFlow({ analysisId, onFinish }: RefinementFlowProps) {
  const { data: analysis } = useAnalysis(analysisId);
  // A copy, because the upload replaces the cached analysis.
  const [before, setBefore] = useState<Analysis>();
  const [after, setAfter] = useState<Analysis>();
  if (!before) {
    if (analysis) setBefore(analysis);
    return <CaptureLayout />;
  }

  if (after) {
    const addPhoto = () => {
      setBefore(after);
      setAfter(undefined);
    };
    return (
      <RefinedStep
        before={before}
        after={after}
        onAddPhoto={addPhoto}
        onFinish={() => onFinish(analysisId)}
      />
    );
  }
  return (
    <PhotoCapture
      refinedAnalysis={before}
      onAnalyzed={(result) => (result.id === analysisId ? setAfter(result) : onFinish(result.id))}
    />
  );
}

export function AnalysisFlowScreen({ navigation, route }: RootScreenProps<'AnalysisFlow'>) {
  const refinesAnalysisId = route.params?.refinesAnalysisId;
  if (!useControls().isAnalysisAllowed) return <AnalysisPausedStep />;
  return refinesAnalysisId ? (
    <RefinementFlow
      analysisId={refinesAnalysisId}
      onFinish={(analysisId) => navigation.popTo('AnalysisResult', { analysisId })}
    />
  ) : (
    <PhotoCapture
      onAnalyzed={({ id }) => navigation.replace('AnalysisResult', { analysisId: id })}
    />
  );
}
