import type { Analysis, Concern } from '@/api/analysis';
import { getFocusConcerns } from '@/domain/concerns';
import { FaceMap } from './FaceMap';
import { useSkinTraits } from './useSkinTraits';
import { getZoneHighlights } from './zoneHighlights';

interface AnalysisZoneMapProps {
  analysis: Analysis;
  width: number;
  /** The concerns to highlight, in place of the analysis's first two. */
  concerns?: Concern[];
  /** Omit it where text beside the map already lists the concerns. */
  accessibilityLabel?: string;
}

/** The face in the user's tone, with each concern's zones. A clinic's analysis has no zones. */
export function AnalysisZoneMap({ analysis, concerns, ...props }: AnalysisZoneMapProps) {
  const { tone } = useSkinTraits(analysis);
  const highlights = getZoneHighlights(concerns ?? getFocusConcerns(analysis));
  return <FaceMap tone={tone} highlights={highlights} {...props} />;
}
