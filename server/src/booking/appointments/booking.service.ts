import {
  ConflictException,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import type { UserRow } from '../../accounts/users/users.tables.js';
import { Database } from '../../database/database.js';
import { isInFuture } from '../slots/slot-time.js';
import { queueAppointmentSms } from './appointment-changes.js';
import {
  findAppointment,
  findSlotWithHolder,
  insertAppointment,
  updateAppointment,
} from './appointments.queries.js';
import {
  type Appointment,
  type DetailChanges,
  type NewAppointment,
  type SlotChange,
  toAppointment,
} from './appointments.schema.js';
import type { AppointmentRow } from './appointments.tables.js';
import {
  assertCanRequestSlot,
  assertWithinDailyLimit,
  assertWithinRescheduleLimit,
} from './booking-limits.js';
import { getSharing, getSharingColumns, recordSharingWithdrawal } from './sharing.js';
import { isFinalStatus } from './transitions.js';

type SlotWithHolder = NonNullable<ReturnType<typeof findSlotWithHolder>>;

function assertBookable(target: SlotWithHolder | undefined): asserts target is SlotWithHolder {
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

/** What a patient does: booking, rescheduling, and changing what the professional sees. */
@Injectable()
export class BookingService {
  constructor(private readonly database: Database) {}

  /** For a patient who already holds the slot, updates and returns that appointment. */
  bookAppointment(user: UserRow, request: NewAppointment): Appointment {
    return this.database.runTransaction(() => {
      const target = findSlotWithHolder(this.database, request.slotId);
      if (target?.holder?.patientId === user.id && isInFuture(target.slot)) {
        return this.changeAppointmentDetails(user, target.holder.id, request);
      }
      assertBookable(target);
      const { slot, professional } = target;
      if (professional.phone === user.phone) {
        throw new UnprocessableEntityException(`The slot ${slot.id} is in the user's own agenda.`, {
          errorCode: 'own_slot',
        });
      }
      assertCanRequestSlot(this.database, user.id, slot);
      assertWithinDailyLimit(this.database, user.id);

      const row = insertAppointment(this.database, {
        slotId: slot.id,
        patientId: user.id,
        professionalId: professional.id,
        status: 'pending',
        patientName: request.patientName,
        note: request.note || null,
        ...getSharingColumns(this.database, user, request),
        professionalName: professional.name,
        startsAt: slot.startsAt,
        minutes: slot.minutes,
        timeZone: professional.timeZone,
      });
      queueAppointmentSms(this.database, 'requested', row);
      return toAppointment(row);
    });
  }

  /** Moves the appointment to another slot of its professional, who must confirm it again. */
  rescheduleAppointment(user: UserRow, id: string, { slotId }: SlotChange): Appointment {
    return this.database.runTransaction(() => {
      const row = this.getOwnAppointment(user, id);
      assertNotFinal(row);
      if (row.slotId === slotId) return toAppointment(row);
      if (!isInFuture(row)) {
        throw new ConflictException(`The appointment started at ${row.startsAt}.`, {
          errorCode: 'visit_started',
        });
      }
      const found = findSlotWithHolder(this.database, slotId);
      const target = found?.professional.id === row.professionalId ? found : undefined;
      assertBookable(target);
      assertCanRequestSlot(this.database, user.id, target.slot, id);
      assertWithinRescheduleLimit(row);
      assertWithinDailyLimit(this.database, user.id);

      const columns = {
        slotId,
        startsAt: target.slot.startsAt,
        minutes: target.slot.minutes,
        status: 'pending' as const,
        remindAt: null,
        previousStartsAt: row.startsAt,
        rescheduleCount: row.rescheduleCount + 1,
      };
      updateAppointment(this.database, id, columns);
      queueAppointmentSms(this.database, 'rescheduled', { ...row, ...columns });
      return toAppointment({ ...row, ...columns });
    });
  }

  /** Sharing can be withdrawn in any status. Every other change needs an open appointment. */
  changeAppointmentDetails(user: UserRow, id: string, changes: DetailChanges): Appointment {
    return this.database.runTransaction(() => {
      const row = this.getOwnAppointment(user, id);
      if (Object.values(changes).some((value) => value !== false)) assertNotFinal(row);

      const sharing = { ...getSharing(row), ...changes };
      const columns = {
        patientName: changes.patientName ?? row.patientName,
        note: changes.note === undefined ? row.note : changes.note || null,
        ...getSharingColumns(this.database, user, sharing, row.sharedAnalysisId),
      };
      updateAppointment(this.database, id, columns);
      recordSharingWithdrawal(this.database, row, { ...row, ...columns });
      return toAppointment({ ...row, ...columns });
    });
  }

  private getOwnAppointment(user: UserRow, id: string): AppointmentRow {
    const row = findAppointment(this.database, id);
    if (row?.patientId === user.id) return row;
    throw new NotFoundException(`The patient has no appointment with the id ${id}.`);
  }
}
