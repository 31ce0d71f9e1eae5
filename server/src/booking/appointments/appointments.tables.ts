import { sql } from 'drizzle-orm';
import {
  type AnySQLiteColumn,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from '../../accounts/users/users.tables.js';
import { analyses } from '../../analysis/analysis.tables.js';
import { createIdColumn, createTimestampColumn } from '../../database/columns.js';
import { professionals } from '../professionals/professionals.tables.js';
import { slots } from '../slots/slots.tables.js';
import { APPOINTMENT_STATUSES } from './transitions.js';

/** True for the one appointment that may occupy a slot. */
export const OCCUPIES_SLOT = sql`"appointments"."status" not in ('declined', 'cancelled')`;

export const appointments = sqliteTable(
  'appointments',
  {
    id: createIdColumn(),
    patientId: createUserIdColumn(),
    slotId: text().references(() => slots.id, { onDelete: 'set null' }),
    professionalId: text().references(() => professionals.id, { onDelete: 'set null' }),
    status: text({ enum: APPOINTMENT_STATUSES }).notNull(),
    patientName: text().notNull(),
    note: text(),
    /** The analysis that the professional may read; `null` once that access has ended. */
    sharedAnalysisId: text().references(() => analyses.id, { onDelete: 'set null' }),
    /** Whether the patient also shares age, trend, routine and sensitivities with that analysis. */
    sharesContext: integer({ mode: 'boolean' }).notNull().default(false),
    /** When the reminder SMS is due; `null` unless the appointment is confirmed and it is unsent. */
    remindAt: text(),
    /** The start before the latest reschedule. */
    previousStartsAt: text(),
    rescheduleCount: integer().notNull().default(0),
    /** True until a guardian approves a minor's booking. The professional never sees such a row. */
    isWithheld: integer({ mode: 'boolean' }).notNull().default(false),
    /** When the open request to the guardian, for this slot or for sharing, expires. */
    approvalExpiresAt: text(),
    /** The sharing that awaits the guardian. */
    requestedAnalysisId: text().references(() => analyses.id, { onDelete: 'set null' }),
    requestsContext: integer({ mode: 'boolean' }).notNull().default(false),
    /** The appointment that moves to this row's slot if the guardian approves. */
    replacedAppointmentId: text().references((): AnySQLiteColumn => appointments.id, {
      onDelete: 'cascade',
    }),
    createdAt: createTimestampColumn(),
    // Copied at booking, so that the patient's history remains after the slot or the professional is deleted.
    professionalName: text().notNull(),
    startsAt: text().notNull(),
    minutes: integer().notNull(),
    timeZone: text().notNull(),
  },
  (table) => [
    uniqueIndex('appointments_held_slot_id').on(table.slotId).where(OCCUPIES_SLOT),
    index('appointments_slot_id').on(table.slotId),
    index('appointments_patient_id_starts_at').on(table.patientId, table.startsAt),
    index('appointments_professional_id_status').on(
      table.professionalId,
      table.status,
      table.startsAt,
    ),
    index('appointments_status_starts_at').on(table.status, table.startsAt),
    index('appointments_shared_analysis_id').on(table.sharedAnalysisId),
    index('appointments_remind_at')
      .on(table.remindAt)
      .where(sql`remind_at is not null`),
    index('appointments_approval_expires_at')
      .on(table.approvalExpiresAt)
      .where(sql`approval_expires_at is not null`),
    index('appointments_requested_analysis_id').on(table.requestedAnalysisId),
    index('appointments_replaced_appointment_id').on(table.replacedAppointmentId),
  ],
);

export type AppointmentRow = typeof appointments.$inferSelect;

export type NewAppointmentRow = typeof appointments.$inferInsert;
