import { addHours } from 'date-fns/addHours';
import type { FamilyEventKind } from '../../accounts/supervision/family-event-kinds.js';
import { recordFamilyEvent } from '../../accounts/supervision/family-events.js';
import type { Database } from '../../database/database.js';
import type { AppointmentRow } from './appointments.tables.js';
import type { Sharing } from './sharing.js';
import { isFinalStatus } from './transitions.js';

const APPROVAL_HOURS = 24;

/** The columns of an appointment with nothing for the guardian to decide. */
export const NO_REQUEST = {
  approvalExpiresAt: null,
  requestedAnalysisId: null,
  requestsContext: false,
};

/** 24 hours from now, or the earliest of `limits` if that is sooner. */
export function getApprovalExpiry(...limits: (string | null | undefined)[]): string {
  const latest = addHours(new Date(), APPROVAL_HOURS).toISOString();
  return limits.reduce<string>((time, limit) => (limit && limit < time ? limit : time), latest);
}

export interface ApprovalRequest extends Sharing {
  kind: 'booking' | 'reschedule' | 'sharing';
  expiresAt: string;
}

/** What the guardian has to decide now, if anything. */
export function findApprovalRequest(row: AppointmentRow): ApprovalRequest | undefined {
  const { approvalExpiresAt: expiresAt, isWithheld, replacedAppointmentId } = row;
  if (expiresAt === null || expiresAt <= new Date().toISOString()) return;
  const shareAnalysis = row.requestedAnalysisId !== null;
  if (isFinalStatus(row.status) || !(isWithheld || shareAnalysis)) return;

  const slotKind = replacedAppointmentId === null ? 'booking' : 'reschedule';
  const shareContext = shareAnalysis && row.requestsContext;
  return { kind: isWithheld ? slotKind : 'sharing', expiresAt, shareAnalysis, shareContext };
}

export function recordAppointmentEvent(
  database: Database,
  kind: FamilyEventKind,
  { patientId, professionalName }: AppointmentRow,
): void {
  recordFamilyEvent(database, patientId, { kind, professionalName });
}
