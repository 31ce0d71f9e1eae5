import type { Analysis, Concern } from '@/api/analysis';
import { FaceMap } from './FaceMap';
import { getZoneHighlights } from './zoneHighlights';

interface AnalysisZoneMapProps {
  analysis: Pick<Analysis, 'concerns'>;
  width: number;
  /** Highlights the zones of this concern only. */
  selectedConcernKey?: Concern['key'];
  isOnDark?: boolean;
  hasContourLines?: boolean;
  /** Omit it where text beside the map already lists the concerns. */
  accessibilityLabel?: string;
}

/** The face with each concern's zones in its colour. A clinic's analysis has no zones. */
export function AnalysisZoneMap({ analysis, selectedConcernKey, ...props }: AnalysisZoneMapProps) {
  const concerns = analysis.concerns.filter(
    ({ key }) => selectedConcernKey === undefined || key === selectedConcernKey,
  );
  return <FaceMap highlights={getZoneHighlights(concerns)} {...props} />;
}
