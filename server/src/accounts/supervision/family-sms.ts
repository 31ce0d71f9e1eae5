import type { Database } from '../../database/database.js';
import { composeSms } from '../../sms/compose-sms.js';
import { queueSms } from '../../sms/sms-outbox.queries.js';
import { isOfferOpen, type MinorRows } from '../users/link-status.js';
import { getSignInPhone, getVerifiedPhone } from '../users/phone-status.js';
import { findUser } from '../users/users.queries.js';
import type { UserRow } from '../users/users.tables.js';
import { FAMILY_SMS_TEXTS, type GuardianTopic, type MinorTopic } from './family-sms-texts.js';

export function getPhoneSuffix(user: UserRow): string {
  return getSignInPhone(user).slice(-4);
}

/** Skips a phone that has neither the link nor an open offer of it: it may have changed hands. */
export function queueGuardianSms(database: Database, minor: MinorRows, topic: GuardianTopic): void {
  const { user, guardian } = minor;
  const account = guardian.guardianUserId ? findUser(database, guardian.guardianUserId) : undefined;
  if (!account && !isOfferOpen(minor)) return;

  const texts = FAMILY_SMS_TEXTS[(account ?? user).language];
  const name = guardian.nickname ?? texts.describeMinor(getPhoneSuffix(user));
  const text = composeSms((teen) => `Viço: ${texts.guardian[topic](teen)}`, name);
  queueSms(database, { to: guardian.phone, text });
}

export function queueMinorSms(database: Database, minor: UserRow, topic: MinorTopic): void {
  const to = getVerifiedPhone(minor);
  const text = composeSms(() => `Viço: ${FAMILY_SMS_TEXTS[minor.language].minor[topic]}`);
  if (to) queueSms(database, { to, text });
}
