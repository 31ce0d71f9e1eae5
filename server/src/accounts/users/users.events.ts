/** Emitted with the user's id, inside the transaction that saves the profile. */
export const PROFILE_UPDATED = 'profile.updated';

/** Emitted with the user's id, inside the transaction that revokes the consent. */
export const ANALYSIS_CONSENT_REVOKED = 'analysis-consent.revoked';
