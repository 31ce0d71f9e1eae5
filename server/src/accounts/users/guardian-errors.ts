import { ForbiddenException } from '@nestjs/common';
import type { Controls } from './controls.js';

/** One code for everything that only the guardian can change, which every released app can word. */
export function createGuardianError(message: string): ForbiddenException {
  return new ForbiddenException(message, { errorCode: 'guardian_required' });
}

export function assertAnalysisAllowed({ isAnalysisAllowed }: Controls): void {
  if (!isAnalysisAllowed) throw createGuardianError('The guardian withdrew the analysis consent.');
}
