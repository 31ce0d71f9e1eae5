import type { Analysis, Concern } from '@/api/analysis';
import { getAffectedZones, getFocusConcerns } from '@/domain/concerns';
import { FaceMap } from './FaceMap';
import { useSkinTraits } from './useSkinTraits';

interface AnalysisZoneMapProps {
  analysis: Analysis;
  width: number;
  /** Defaults to the concern that the analysis leads with. */
  concern?: Concern;
  /** Omit it where text beside the map already names the zones. */
  accessibilityLabel?: string;
}

/** The face in the user's tone, with the zones of one concern. A clinic's analysis has no zones. */
export function AnalysisZoneMap({
  analysis,
  concern = getFocusConcerns(analysis)[0],
  ...props
}: AnalysisZoneMapProps) {
  const { tone } = useSkinTraits(analysis);
  return <FaceMap tone={tone} zones={concern ? getAffectedZones(concern) : []} {...props} />;
}
