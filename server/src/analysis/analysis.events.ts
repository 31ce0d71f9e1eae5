/** Emitted with the user's id, inside the transaction that saves the analysis. */
export const ANALYSIS_CREATED = 'analysis.created';

/** Emitted with the user's id and the analysis's id, inside the transaction that adds a photo. */
export const ANALYSIS_REFINED = 'analysis.refined';

/** Emitted with the user's id, inside the transaction that deletes one or more analyses. */
export const ANALYSIS_DELETED = 'analysis.deleted';
