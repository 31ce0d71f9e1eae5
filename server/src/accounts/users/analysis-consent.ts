import type { UserRow } from './users.tables.js';

/** Increment it whenever the meaning of the analysis consent text in the app changes. */
export const ANALYSIS_CONSENT_VERSION = '1';

/** A consent to an earlier text does not count. */
export function hasAnalysisConsent(user: UserRow): boolean {
  return (
    user.analysisConsentAt !== null && user.analysisConsentVersion === ANALYSIS_CONSENT_VERSION
  );
}
