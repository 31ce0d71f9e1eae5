import { ConflictException } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import type { AnalysisRow } from './analysis.tables.js';

const MAX_PHOTO_COUNT = 3;
const REFINEMENT_MINUTES = 15;

/** Until when `row` accepts another photo; `null` if it accepts none. */
export function getRefinementDeadline({ createdAt, readingCount }: AnalysisRow): string | null {
  if (readingCount === 0 || readingCount >= MAX_PHOTO_COUNT) return null;
  return addMinutes(createdAt, REFINEMENT_MINUTES).toISOString();
}

export function createRefinementClosedException(): ConflictException {
  return new ConflictException(
    `refinesAnalysisId: an analysis accepts ${MAX_PHOTO_COUNT} photos of one model version ` +
      `within ${REFINEMENT_MINUTES} minutes.`,
    { errorCode: 'refinement_closed' },
  );
}

export function requireRefinable(row: AnalysisRow): void {
  const deadline = getRefinementDeadline(row);
  if (deadline === null || deadline < new Date().toISOString()) {
    throw createRefinementClosedException();
  }
}
