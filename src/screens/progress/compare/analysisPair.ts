import type { Analysis } from '@/api/analysis';
import { getMethodDifference } from '@/domain/comparison';
import { getItemAt } from '../getItemAt';

export const SIDES = ['before', 'after'] as const;

export type Side = (typeof SIDES)[number];
export type AnalysisPair = Record<Side, Analysis>;

/** The two selected analyses in order, or else the latest and the first that is comparable to it. */
export function getPair(history: Analysis[], selectedIds: string[]): AnalysisPair {
  const latest = getItemAt(history, 0);
  const selection = history.filter(({ id }) => selectedIds.includes(id));
  const comparable = history.filter((analysis) => !getMethodDifference(analysis, latest));
  const analyses = [selection, comparable].find(({ length }) => length >= 2) ?? history;
  return { before: getItemAt(analyses, -1), after: getItemAt(analyses, 0) };
}
