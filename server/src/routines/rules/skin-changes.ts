import type { AnalysisRow } from '../../analysis/analysis.tables.js';
import { CONCERN_KEYS } from '../../common/skin-options.js';
import type { SkinChange } from '../routine-update.schema.js';

const MIN_SEVERITY_CHANGE = 15;

type SkinReading = Pick<AnalysisRow, 'skinType' | 'concerns'>;

/**
 * The changes that start a new routine version. Each is reported against the first of
 * `references` that shows it. A severity that was not measured is never compared.
 */
export function findSkinChanges(latest: SkinReading, references: SkinReading[]): SkinChange[] {
  const changes: SkinChange[] = [];
  const otherType = references.find(({ skinType }) => skinType !== latest.skinType)?.skinType;
  if (otherType) changes.push({ kind: 'skin_type', from: otherType, to: latest.skinType });

  for (const concern of CONCERN_KEYS) {
    const to = latest.concerns[concern]?.severity;
    if (to === undefined) continue;
    const from = references
      .flatMap((reference) => reference.concerns[concern]?.severity ?? [])
      .find((severity) => Math.abs(to - severity) >= MIN_SEVERITY_CHANGE);
    if (from !== undefined) changes.push({ kind: 'severity', concern, from, to });
  }
  return changes;
}
