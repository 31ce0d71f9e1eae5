import { subHours } from 'date-fns/subHours';
import type { Database } from '../../database/database.js';
import { getAccountRows } from '../users/users.queries.js';
import { countEventsSince, insertEvent } from './family-events.queries.js';
import type { NewFamilyEvent } from './family-events.tables.js';
import { FAMILY_SMS_TEXTS } from './family-sms-texts.js';
import { queueGuardianSms, queueMinorSms } from './family-sms.js';

/** Per minor and kind, so that no loop of taps spends the SMS budget. Later events show in the app. */
export const MAX_DAILY_SMS_COUNT = 5;

export type FamilyEventDetails = Omit<NewFamilyEvent, 'id' | 'userId' | 'isSeen'>;

function hasKey<Texts extends object>(texts: Texts, key: string): key is keyof Texts & string {
  return key in texts;
}

/** Adds to the minor's history, and queues an SMS to each party that has a text for the kind. */
export function recordFamilyEvent(database: Database, minorId: string, event: FamilyEventDetails) {
  const { kind } = event;
  insertEvent(database, { ...event, userId: minorId });
  const dayStart = subHours(new Date(), 24).toISOString();
  if (countEventsSince(database, minorId, kind, dayStart) > MAX_DAILY_SMS_COUNT) return;

  const { user, guardian } = getAccountRows(database, minorId);
  const texts = FAMILY_SMS_TEXTS[user.language];
  if (guardian && hasKey(texts.guardian, kind))
    queueGuardianSms(database, { user, guardian }, kind);
  if (hasKey(texts.minor, kind)) queueMinorSms(database, user, kind);
}
