import { Injectable } from '@nestjs/common';
import {
  listPhoneClinicCodes,
  markClinicCodeRevoked,
} from '../../clinic-codes/clinic-codes.queries.js';
import type { ClinicCodeRow } from '../../clinic-codes/clinic-codes.tables.js';
import type { ClinicRow } from '../../clinic-codes/clinics.tables.js';
import { type ClinicPatient, replaceClinicCode } from '../../clinic-codes/issue-clinic-code.js';
import { Database } from '../../database/database.js';
import { Reapplies, recordRevocation } from '../../database/revocations/revocation.js';
import type { UnsentCode } from './code-sms.service.js';
import { getCodeStatus } from './code-status.js';
import { issueAuditedCode, recordCodeAudit } from './issue-audited-code.js';

const CODE_REVOCATION = { kind: 'clinic_code_revocation', subjectTableName: 'clinics' };

export interface ClinicStaff {
  staffId: string;
  clinic: ClinicRow;
}

/** What a clinic's staff do with that clinic's codes. Pass only a row of `findClinicCode`. */
@Injectable()
export class ClinicDeskService {
  constructor(private readonly database: Database) {}

  listOpenCodes({ clinic }: ClinicStaff, phone: string): ClinicCodeRow[] {
    const rows = listPhoneClinicCodes(this.database, clinic.id, phone);
    return rows.filter((row) => getCodeStatus(row) === 'open');
  }

  /** Revokes the clinic's open codes for the phone, so that a patient holds one. */
  issueCode(desk: ClinicStaff, patient: ClinicPatient): UnsentCode {
    return this.database.runTransaction(() => {
      for (const row of this.listOpenCodes(desk, patient.phone)) this.revokeCode(desk, row);
      const { id, code } = issueAuditedCode(this.database, patient, desk.staffId, desk.clinic);
      return { id, code, phone: patient.phone, clinic: desk.clinic };
    });
  }

  /** `phone` corrects a mistyped one. */
  reissueCode(desk: ClinicStaff, row: ClinicCodeRow, phone: string): UnsentCode {
    return this.database.runTransaction(() => {
      const code = replaceClinicCode(this.database, row.codeHash, phone);
      recordRevocation(this.database, CODE_REVOCATION, desk.clinic.id, row.codeHash);
      this.recordChange(desk, row, 'code_reissued');
      return { id: row.id ?? '', code, phone, clinic: desk.clinic };
    });
  }

  revokeCode(desk: ClinicStaff, row: ClinicCodeRow): void {
    this.database.runTransaction(() => {
      this.revokeCodeHash(desk.clinic.id, row.codeHash);
      this.recordChange(desk, row, 'code_revoked');
    });
  }

  @Reapplies(CODE_REVOCATION)
  private revokeCodeHash(clinicId: string, codeHash: string): void {
    markClinicCodeRevoked(this.database, codeHash);
    recordRevocation(this.database, CODE_REVOCATION, clinicId, codeHash);
  }

  private recordChange(
    { staffId, clinic }: ClinicStaff,
    row: ClinicCodeRow,
    action: 'code_reissued' | 'code_revoked',
  ) {
    recordCodeAudit(this.database, staffId, {
      action,
      codeId: row.id ?? '',
      clinicName: clinic.name,
    });
  }
}
