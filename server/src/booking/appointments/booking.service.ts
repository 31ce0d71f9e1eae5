import {
  ConflictException,
  ForbiddenException,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import type { AuthenticatedUser } from '../../accounts/users/authenticated-user.js';
import { Database } from '../../database/database.js';
import { isOfferedAtAge } from '../professionals/specialties.js';
import { isInFuture } from '../slots/slot-time.js';
import type { SlotRow } from '../slots/slots.tables.js';
import { moveAppointment, queueAppointmentSms } from './appointment-changes.js';
import {
  findAppointment,
  findExpiredSlotRequest,
  findRescheduleRequest,
  findSlotWithHolder,
  insertAppointment,
  updateAppointment,
} from './appointments.queries.js';
import {
  type Appointment,
  type DetailChanges,
  type NewAppointment,
  type SlotChange,
  toOwnAppointment,
} from './appointments.schema.js';
import type { AppointmentRow } from './appointments.tables.js';
import { getApprovalExpiry, recordAppointmentEvent } from './approval-requests.js';
import { ApprovalsService } from './approvals.service.js';
import {
  assertCanRequestSlot,
  assertWithinDailyLimit,
  assertWithinRescheduleLimit,
} from './booking-limits.js';
import { planSharingChange } from './sharing-changes.js';
import { getSharingColumns, recordSharingWithdrawal } from './sharing.js';
import { isFinalStatus } from './transitions.js';

type SlotWithHolder = NonNullable<ReturnType<typeof findSlotWithHolder>>;

const WITHHELD = { status: 'awaiting_guardian', isWithheld: true } as const;

function assertBookable(
  user: AuthenticatedUser,
  target: SlotWithHolder | undefined,
): asserts target is SlotWithHolder {
  if (target && !isOfferedAtAge(target.professional.specialty, user.age)) {
    throw new ForbiddenException(`A minor cannot book ${target.professional.specialty}.`, {
      errorCode: 'specialty_not_offered',
    });
  }
  const isOffered =
    target?.professional.retiredAt === null && !target.slot.isBlocked && isInFuture(target.slot);
  if (isOffered && !target.holder) return;
  throw new ConflictException('The slot is taken, has started, is blocked or was removed.', {
    errorCode: 'slot_unavailable',
  });
}

function assertNotFinal({ status }: AppointmentRow): void {
  if (!isFinalStatus(status)) return;
  throw new ConflictException(`A ${status} appointment cannot be changed.`, {
    errorCode: 'invalid_transition',
  });
}

function toSlotColumns({ id, startsAt, minutes }: SlotRow) {
  return { slotId: id, startsAt, minutes };
}

/** What a patient does: booking, rescheduling, and changing what the professional sees. */
@Injectable()
export class BookingService {
  constructor(
    private readonly database: Database,
    private readonly approvals: ApprovalsService,
  ) {}

  /** For a patient who already holds the slot, updates and returns that appointment. */
  bookAppointment(user: AuthenticatedUser, request: NewAppointment): Appointment {
    return this.database.runTransaction(() => {
      const target = this.findSlot(request.slotId);
      if (target?.holder?.patientId === user.id && isInFuture(target.slot)) {
        return this.changeAppointmentDetails(user, target.holder.id, request);
      }
      assertBookable(user, target);
      const { slot, professional } = target;
      if (professional.phone === user.phone) {
        throw new UnprocessableEntityException(`The slot ${slot.id} is in the user's own agenda.`, {
          errorCode: 'own_slot',
        });
      }
      assertCanRequestSlot(this.database, user.id, slot);
      assertWithinDailyLimit(this.database, user.id);

      const sharing = getSharingColumns(this.database, user, request);
      const state = user.controls.needsApproval
        ? {
            ...WITHHELD,
            approvalExpiresAt: getApprovalExpiry(slot.startsAt),
            requestedAnalysisId: sharing.sharedAnalysisId,
            requestsContext: sharing.sharesContext,
          }
        : { status: 'pending' as const, ...sharing };
      const row = insertAppointment(this.database, {
        ...toSlotColumns(slot),
        ...state,
        patientId: user.id,
        professionalId: professional.id,
        patientName: request.patientName,
        note: request.note || null,
        professionalName: professional.name,
        timeZone: professional.timeZone,
      });
      this.announceBooking(user, row);
      return toOwnAppointment(row);
    });
  }

  /**
   * Moves the appointment to another slot of its professional, who must confirm it again. Under 16
   * it stays until the guardian approves, and the result is the request that holds the new slot.
   */
  rescheduleAppointment(user: AuthenticatedUser, id: string, { slotId }: SlotChange): Appointment {
    return this.database.runTransaction(() => {
      const appointment = this.getOwnAppointment(user, id);
      assertNotFinal(appointment);
      if (appointment.slotId === slotId) return toOwnAppointment(appointment);
      // An open request moves, so that one appointment never holds more than two slots.
      const row = findRescheduleRequest(this.database, id) ?? appointment;
      if (row.slotId === slotId) return toOwnAppointment(row);
      if (!isInFuture(row)) {
        throw new ConflictException(`The appointment started at ${row.startsAt}.`, {
          errorCode: 'visit_started',
        });
      }
      const found = this.findSlot(slotId);
      const target = found?.professional.id === row.professionalId ? found : undefined;
      assertBookable(user, target);
      assertCanRequestSlot(this.database, user.id, target.slot, [
        row.id,
        row.replacedAppointmentId,
      ]);
      assertWithinRescheduleLimit(row);
      assertWithinDailyLimit(this.database, user.id);

      if (row.isWithheld) return toOwnAppointment(this.moveRequest(row, target.slot));
      if (user.controls.needsApproval) return toOwnAppointment(this.requestMove(row, target.slot));
      if (user.controls.guardianUserId) {
        recordAppointmentEvent(this.database, 'appointment_rescheduled', row);
      }
      return toOwnAppointment(moveAppointment(this.database, row, toSlotColumns(target.slot)));
    });
  }

  /** Sharing can be withdrawn in any status. Every other change needs an open appointment. */
  changeAppointmentDetails(
    user: AuthenticatedUser,
    id: string,
    changes: DetailChanges,
  ): Appointment {
    return this.database.runTransaction(() => {
      const row = this.getOwnAppointment(user, id);
      if (row.replacedAppointmentId !== null) {
        throw new ConflictException(
          `Change the appointment ${row.replacedAppointmentId} instead.`,
          {
            errorCode: 'invalid_transition',
          },
        );
      }
      if (Object.values(changes).some((value) => value !== false)) assertNotFinal(row);

      const sharingChange = planSharingChange(this.database, user, row, changes);
      const columns = {
        patientName: changes.patientName ?? row.patientName,
        note: changes.note === undefined ? row.note : changes.note || null,
        ...sharingChange.columns,
      };
      updateAppointment(this.database, id, columns);
      recordSharingWithdrawal(this.database, row, { ...row, ...columns });
      if (sharingChange.event) recordAppointmentEvent(this.database, sharingChange.event, row);
      return toOwnAppointment({ ...row, ...columns });
    });
  }

  private announceBooking({ controls }: AuthenticatedUser, row: AppointmentRow): void {
    if (row.isWithheld) return recordAppointmentEvent(this.database, 'booking_requested', row);
    queueAppointmentSms(this.database, 'requested', row);
    if (controls.guardianUserId === null) return;
    recordAppointmentEvent(this.database, 'appointment_booked', row);
    if (row.sharedAnalysisId) recordAppointmentEvent(this.database, 'analysis_shared', row);
  }

  private requestMove(row: AppointmentRow, slot: SlotRow): AppointmentRow {
    const { patientId, patientName, professionalId, professionalName, timeZone } = row;
    recordAppointmentEvent(this.database, 'reschedule_requested', row);
    return insertAppointment(this.database, {
      ...toSlotColumns(slot),
      ...WITHHELD,
      approvalExpiresAt: getApprovalExpiry(slot.startsAt, row.startsAt),
      replacedAppointmentId: row.id,
      previousStartsAt: row.startsAt,
      patientId,
      patientName,
      professionalId,
      professionalName,
      timeZone,
    });
  }

  /** Keeps the request's expiry, so that moving it cannot extend the hold. */
  private moveRequest(row: AppointmentRow, slot: SlotRow): AppointmentRow {
    const columns = {
      ...toSlotColumns(slot),
      approvalExpiresAt: getApprovalExpiry(slot.startsAt, row.approvalExpiresAt),
      rescheduleCount: row.rescheduleCount + 1,
    };
    updateAppointment(this.database, row.id, columns);
    return { ...row, ...columns };
  }

  /** An expired request occupies its slot in the unique index until its expiry is stored. */
  private findSlot(slotId: string): SlotWithHolder | undefined {
    const expiredRequest = findExpiredSlotRequest(this.database, slotId);
    if (expiredRequest) this.approvals.expireRequest(expiredRequest);
    return findSlotWithHolder(this.database, slotId);
  }

  private getOwnAppointment(user: AuthenticatedUser, id: string): AppointmentRow {
    const row = findAppointment(this.database, id);
    if (row?.patientId === user.id) return row;
    throw new NotFoundException(`The patient has no appointment with the id ${id}.`);
  }
}
