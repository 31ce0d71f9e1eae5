import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { findClinicByName, insertClinic } from '../../clinic-codes/clinics.queries.js';
import { Database } from '../../database/database.js';
import { Reapplies, recordRevocation } from '../../database/revocations/revocation.js';
import type { ActorId, AuditAction } from '../audit/audit.js';
import { recordAudit } from '../audit/audit.queries.js';
import {
  deleteStaffSessions,
  findStaffByEmail,
  insertStaff,
  updateStaff,
} from './staff.queries.js';
import { STAFF_ROLES, type StaffRow } from './staff.tables.js';
import { TEMPORARY_PASSWORD_LIFETIME_DAYS } from './temporary-password.js';

const STAFF_PASSWORD_CHANGE = { kind: 'staff_password_change', subjectTableName: 'staff' };
const STAFF_ACCESS_CHANGE = { kind: 'staff_access_change', subjectTableName: 'staff' };

const nameSchema = z.string().trim().min(1).max(80);

const newStaffSchema = z
  .object({
    email: z.string().trim().toLowerCase().pipe(z.email()),
    name: nameSchema,
    role: z.enum(STAFF_ROLES),
    clinic: nameSchema.optional(),
  })
  .refine(({ role, clinic }) => (role === 'clinic') === (clinic !== undefined), {
    path: ['clinic'],
    message: 'expected a name for the role clinic, and none for the role operator',
  });

interface PasswordChange extends Pick<StaffRow, 'passwordHash' | 'temporaryPasswordExpiresAt'> {
  keptTokenHash?: string;
}

const getTemporaryPasswordExpiry = () =>
  addDays(new Date(), TEMPORARY_PASSWORD_LIFETIME_DAYS).toISOString();

@Injectable()
export class StaffService {
  constructor(private readonly database: Database) {}

  /** Also creates the clinic on its first use. Throws an error that names every invalid field. */
  createStaff(fields: Record<string, unknown>, temporaryPasswordHash: string, actorId: ActorId) {
    const result = newStaffSchema.safeParse(fields);
    if (!result.success)
      throw new Error(`No account was created:\n${z.prettifyError(result.error)}`);
    const { clinic: clinicName, ...columns } = result.data;

    return this.database.runTransaction(() => {
      if (findStaffByEmail(this.database, columns.email)) {
        throw new Error(`A staff account has the email ${columns.email}.`);
      }
      const storedClinic = clinicName ? findClinicByName(this.database, clinicName) : undefined;
      const clinic =
        storedClinic ?? (clinicName ? insertClinic(this.database, clinicName) : undefined);
      const member = insertStaff(this.database, {
        ...columns,
        clinicId: clinic?.id,
        passwordHash: temporaryPasswordHash,
        temporaryPasswordExpiresAt: getTemporaryPasswordExpiry(),
      });
      this.recordChange(member, 'staff_created', actorId);
      return { member, newClinic: storedClinic ? undefined : clinic };
    });
  }

  /** Ends every session of `member`. */
  resetPassword(member: StaffRow, passwordHash: string, actorId: ActorId): void {
    const temporaryPasswordExpiresAt = getTemporaryPasswordExpiry();
    this.database.runTransaction(() => {
      this.savePassword(member.id, { passwordHash, temporaryPasswordExpiresAt });
      this.recordChange(member, 'password_reset', actorId);
    });
  }

  /** Ends every session of `member` except the one of `keptTokenHash`. */
  changePassword(member: StaffRow, passwordHash: string, keptTokenHash: string): void {
    this.database.runTransaction(() => {
      this.savePassword(member.id, {
        passwordHash,
        temporaryPasswordExpiresAt: null,
        keptTokenHash,
      });
      this.recordChange(member, 'password_changed', member.id);
    });
  }

  setDisabled(member: StaffRow, isDisabled: boolean, actorId: ActorId): void {
    if (isDisabled === (member.disabledAt !== null)) return;
    this.database.runTransaction(() => {
      this.saveAccess(member.id, isDisabled ? new Date().toISOString() : null);
      this.recordChange(member, isDisabled ? 'staff_disabled' : 'staff_enabled', actorId);
    });
  }

  @Reapplies(STAFF_PASSWORD_CHANGE)
  private savePassword(staffId: string, change: PasswordChange): void {
    const { keptTokenHash, ...columns } = change;
    updateStaff(this.database, staffId, columns);
    deleteStaffSessions(this.database, staffId, keptTokenHash);
    recordRevocation(this.database, STAFF_PASSWORD_CHANGE, staffId, change);
  }

  @Reapplies(STAFF_ACCESS_CHANGE)
  private saveAccess(staffId: string, disabledAt: string | null): void {
    updateStaff(this.database, staffId, { disabledAt });
    deleteStaffSessions(this.database, staffId);
    recordRevocation(this.database, STAFF_ACCESS_CHANGE, staffId, disabledAt);
  }

  private recordChange({ id, name }: StaffRow, action: AuditAction, actorId: ActorId): void {
    recordAudit(this.database, actorId, { topic: 'staff', action }, [
      { recordId: id, label: name },
    ]);
  }
}
