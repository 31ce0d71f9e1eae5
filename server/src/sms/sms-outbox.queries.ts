import { and, eq, inArray, lte, min, sql } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { type OutboxRow, smsOutbox } from './sms-outbox.tables.js';
import type { SmsMessage } from './sms-sender.js';

const getDueMessagesQuery = definePreparedQuery((orm) => {
  const oldestIds = orm
    .select({ id: min(smsOutbox.id) })
    .from(smsOutbox)
    .groupBy(smsOutbox.recipient);
  return orm
    .select()
    .from(smsOutbox)
    .where(
      and(inArray(smsOutbox.id, oldestIds), lte(smsOutbox.nextAttemptAt, sql.placeholder('now'))),
    )
    .orderBy(smsOutbox.id)
    .limit(sql.placeholder('rowCount'))
    .prepare();
});

const getMessageInsert = definePreparedQuery((orm) =>
  orm
    .insert(smsOutbox)
    .values({ recipient: sql.placeholder('to'), text: sql.placeholder('text') })
    .prepare(),
);

/** Call it in the transaction of the change that the message reports. `SmsOutboxService` sends it. */
export function queueSms(database: Database, { to, text }: SmsMessage): void {
  getMessageInsert(database).run({ to, text });
}

/** Only each recipient's oldest message is due, so a confirmation never follows its cancellation. */
export function listDueMessages(database: Database, rowCount: number): OutboxRow[] {
  return getDueMessagesQuery(database).all({ now: new Date().toISOString(), rowCount });
}

export function updateMessage({ orm }: Database, id: number, columns: Partial<OutboxRow>): void {
  orm.update(smsOutbox).set(columns).where(eq(smsOutbox.id, id)).run();
}

export function redirectMessages({ orm }: Database, oldPhone: string, newPhone: string): void {
  orm.update(smsOutbox).set({ recipient: newPhone }).where(eq(smsOutbox.recipient, oldPhone)).run();
}

export function deleteMessage({ orm }: Database, id: number): void {
  orm.delete(smsOutbox).where(eq(smsOutbox.id, id)).run();
}

export function deleteRecipientMessages({ orm }: Database, phone: string): void {
  orm.delete(smsOutbox).where(eq(smsOutbox.recipient, phone)).run();
}

export function deleteAllMessages({ orm }: Database): void {
  orm.delete(smsOutbox).run();
}
