import { addDays } from 'date-fns/addDays';
import { hasAnalysisConsent } from '../../accounts/users/analysis-consent.js';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { findLatestAnalysis } from '../../analysis/analysis.queries.js';
import type { Database } from '../../database/database.js';
import { recordRevocation } from '../../database/revocations/revocation.js';
import type { AppointmentRow } from './appointments.tables.js';

/** The routine and the sensitivities are read live, so that access has an end. */
const CONTEXT_ACCESS_DAYS = 7;

export interface Sharing {
  shareAnalysis: boolean;
  shareContext: boolean;
}

/** What the professional can read now. */
export function getSharing({ sharedAnalysisId, sharesContext, startsAt }: AppointmentRow): Sharing {
  const shareAnalysis = sharedAnalysisId !== null;
  const isWithinAccessPeriod = addDays(startsAt, CONTEXT_ACCESS_DAYS) > new Date();
  return { shareAnalysis, shareContext: shareAnalysis && sharesContext && isWithinAccessPeriod };
}

/** Keeps the analysis `currentAnalysisId` if there is one, and else takes the patient's latest. */
export function getSharingColumns(
  database: Database,
  patient: UserRow,
  { shareAnalysis, shareContext }: Sharing,
  currentAnalysisId: string | null = null,
): Pick<AppointmentRow, 'sharedAnalysisId' | 'sharesContext'> {
  const sharedAnalysisId =
    shareAnalysis && hasAnalysisConsent(patient)
      ? (currentAnalysisId ?? findLatestAnalysis(database, patient.id)?.id ?? null)
      : null;
  return { sharedAnalysisId, sharesContext: sharedAnalysisId !== null && shareContext };
}

/** Its details are the appointment's id. */
export const SHARING_WITHDRAWAL = { kind: 'sharing_withdrawal', subjectTableName: 'users' };

/** Call it with every change of an appointment, so that a restore does not share more again. */
export function recordSharingWithdrawal(
  database: Database,
  before: AppointmentRow,
  after: AppointmentRow,
): void {
  const endsAnalysis = before.sharedAnalysisId !== null && after.sharedAnalysisId === null;
  const endsContext = before.sharesContext && !after.sharesContext;
  const endsRequest = before.requestedAnalysisId !== null && after.requestedAnalysisId === null;
  if (endsAnalysis || endsContext || endsRequest) {
    recordRevocation(database, SHARING_WITHDRAWAL, before.patientId, before.id);
  }
}
