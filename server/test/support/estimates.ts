import { addDays } from 'date-fns';
import { type EarlierAnalysis, estimateSkin } from '../../src/analysis/estimate/estimate-skin.js';

/** Estimates each of `analyses`, a list of readings each, with the earlier ones as its history. */
export function estimateSeries(analyses, { intervalDays = 14, answers = null } = {}) {
  const history: EarlierAnalysis[] = [];
  return analyses.map((readings, index) => {
    const createdAt = addDays('2026-02-01T12:00:00Z', index * intervalDays).toISOString();
    const estimate = estimateSkin({ createdAt, readings, history, answers });
    history.push({ ...estimate, createdAt, source: 'app', readings });
    return estimate;
  });
}
