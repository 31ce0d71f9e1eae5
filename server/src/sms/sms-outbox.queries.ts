import { eq } from 'drizzle-orm';
import type { Database } from '../database/database.js';
import { definePreparedQuery } from '../database/prepared-query.js';
import { smsOutbox } from './sms-outbox.tables.js';
import type { SmsMessage } from './sms-sender.js';

const getFirstMessageQuery = definePreparedQuery((orm) =>
  orm.select({ id: smsOutbox.id }).from(smsOutbox).limit(1).prepare(),
);

/** Call it in the transaction of the change that the message reports. `SmsOutboxService` sends it. */
export function queueSms({ orm }: Database, { to, text }: SmsMessage): void {
  orm.insert(smsOutbox).values({ recipient: to, text }).run();
}

/** Deletes and returns every queued message. An empty outbox takes no write lock. */
export function dequeueMessages(database: Database): SmsMessage[] {
  if (!getFirstMessageQuery(database).get()) return [];
  return database.orm
    .delete(smsOutbox)
    .returning({ to: smsOutbox.recipient, text: smsOutbox.text })
    .all();
}

export function deleteRecipientMessages({ orm }: Database, phone: string): void {
  orm.delete(smsOutbox).where(eq(smsOutbox.recipient, phone)).run();
}
