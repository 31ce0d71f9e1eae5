import { jest } from '@jest/globals';
import { createAnalysis } from './analyses';

/** An analysis made at 09:00 on `day` of January 2027, with the id `analysis-<day>`. */
export function createAnalysisOn(
  day: number,
  overrides: Parameters<typeof createAnalysis>[0] = {},
) {
  const createdAt = new Date(2027, 0, day, 9).toISOString();
  return createAnalysis({ id: `analysis-${day}`, createdAt, ...overrides });
}

/** Sets the clock to `hour` on `day` of January 2027. */
export function setCurrentDay(day: number, hour = 10): void {
  jest.setSystemTime(new Date(2027, 0, day, hour));
}
