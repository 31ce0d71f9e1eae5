import { type ClinicPatient, issueClinicCode } from '../../clinic-codes/issue-clinic-code.js';
import type { Database } from '../../database/database.js';
import type { ActorId, AuditAction } from '../audit/audit.js';
import { recordAudit } from '../audit/audit.queries.js';

/** The log names the clinic and never the patient, who may have no account to delete. */
export function recordCodeAudit(
  database: Database,
  actorId: ActorId,
  { action, codeId, clinicName }: { action: AuditAction; codeId: string; clinicName?: string },
): void {
  const subject = { recordId: codeId, label: clinicName ?? '' };
  recordAudit(database, actorId, { topic: 'clinic_codes', action }, [subject]);
}

/** A command issues a code for no clinic. */
export function issueAuditedCode(
  database: Database,
  patient: ClinicPatient,
  actorId: ActorId,
  clinic?: { id: string; name: string },
) {
  return database.runTransaction(() => {
    const issuedCode = issueClinicCode(database, patient, clinic?.id);
    recordCodeAudit(database, actorId, {
      action: 'code_issued',
      codeId: issuedCode.id,
      clinicName: clinic?.name,
    });
    return issuedCode;
  });
}
