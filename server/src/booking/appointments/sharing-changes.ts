import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import type { Database } from '../../database/database.js';
import type { AppointmentRow } from './appointments.tables.js';
import { findApprovalRequest, getApprovalExpiry, NO_REQUEST } from './approval-requests.js';
import { getSharing, getSharingColumns, type Sharing } from './sharing.js';

function sharesMore(sharing: Sharing, other: Sharing): boolean {
  return (
    (sharing.shareAnalysis && !other.shareAnalysis) || (sharing.shareContext && !other.shareContext)
  );
}

/**
 * The columns that apply `changes`, and the event for the guardian. Sharing less takes effect at
 * once. Under 16, sharing more becomes a request.
 */
export function planSharingChange(
  database: Database,
  patient: AuthenticatedUser,
  row: AppointmentRow,
  changes: Partial<Sharing>,
): { columns: Partial<AppointmentRow>; event?: 'sharing_requested' | 'analysis_shared' } {
  const current = getSharing(row);
  const request = findApprovalRequest(row);
  const previous = request?.shareAnalysis ? request : current;
  const analysisId = (request && row.requestedAnalysisId) ?? row.sharedAnalysisId;
  const chosen = getSharingColumns(database, patient, { ...previous, ...changes }, analysisId);
  const sharing = getSharing({ ...row, ...chosen });

  const { needsApproval, guardianUserId } = patient.controls;
  if (!row.isWithheld && !(needsApproval && sharesMore(sharing, current))) {
    const isNews = guardianUserId !== null && sharesMore(sharing, current);
    return { columns: { ...chosen, ...NO_REQUEST }, event: isNews ? 'analysis_shared' : undefined };
  }
  const columns = {
    requestedAnalysisId: chosen.sharedAnalysisId,
    requestsContext: chosen.sharesContext,
    approvalExpiresAt: request?.expiresAt ?? getApprovalExpiry(),
  };
  return { columns, event: sharesMore(sharing, previous) ? 'sharing_requested' : undefined };
}
