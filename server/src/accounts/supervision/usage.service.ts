import { Injectable } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';
import { addDaysToDate, listDates } from '../../common/dates/calendar-date.js';
import { toLocalTime } from '../../common/dates/local-time.js';
import { getServerDate } from '../../common/dates/server-date.js';
import { Database } from '../../database/database.js';
import { Job } from '../../database/job.decorator.js';
import { getAge } from '../users/age.js';
import type { AuthenticatedUser } from '../users/authenticated-user.js';
import { getControls } from '../users/controls.js';
import { createGuardianError } from '../users/guardian-errors.js';
import { findAccountRows } from '../users/users.queries.js';
import type { UserRow } from '../users/users.tables.js';
import type { UsageDay } from './supervision.schema.js';
import { deleteUsageBefore, listUsageDays, upsertUsageDay } from './usage.queries.js';

const USAGE_DAY_COUNT = 7;

/** These limit how long one run of a job holds the event loop. */
const FLUSH_USER_COUNT = 100;
const PURGE_ROW_COUNT = 1000;

function getCurrentEpochMinute(): number {
  return Math.floor(Date.now() / millisecondsInMinute);
}

function getLocalDate(epochMinute: number, { timeZone }: UserRow): string {
  return toLocalTime(new Date(epochMinute * millisecondsInMinute), timeZone).localDate;
}

/**
 * Counts a linked minor's time in the app: every minute that the app reports, and every minute with
 * a limited request, so that the limit also holds for a client that reports nothing.
 */
@Injectable()
export class UsageService {
  /** The minutes with a request, by user id. They wait here for a job, because no read may write. */
  private readonly unsavedMinutes = new Map<string, Set<number>>();

  constructor(private readonly database: Database) {}

  /** Counts the current minute, or throws a 403 error when it would exceed the daily limit. */
  countRequest(user: AuthenticatedUser): void {
    const { guardianUserId, dailyLimitMinutes } = user.controls;
    if (guardianUserId === null) return;
    const minute = getCurrentEpochMinute();
    if (dailyLimitMinutes !== null) {
      const earlierMinutes = this.listMinutesToday(user).filter((other) => other !== minute);
      if (earlierMinutes.length >= dailyLimitMinutes) {
        throw createGuardianError(`The daily limit of ${dailyLimitMinutes} minutes was reached.`);
      }
    }
    this.unsavedMinutes.set(user.id, (this.unsavedMinutes.get(user.id) ?? new Set()).add(minute));
  }

  /** Ignores minutes outside the link, the kept days or the past: the device's clock may be wrong. */
  saveMinutes(userId: string, epochMinutes: Iterable<number>): void {
    const { user, guardian } = findAccountRows(this.database, userId) ?? {};
    if (!user || !guardian?.linkedAt) return;
    if (getControls(getAge(user.birthDate), guardian).guardianUserId === null) return;

    const firstMinute = Math.floor(Date.parse(guardian.linkedAt) / millisecondsInMinute);
    const lastMinute = getCurrentEpochMinute();
    const minutes = [...epochMinutes].filter(
      (other) => other >= firstMinute && other <= lastMinute,
    );
    const changedDates = new Set(minutes.map((minute) => getLocalDate(minute, user)));
    for (const day of this.listDays(user, USAGE_DAY_COUNT, minutes)) {
      if (changedDates.has(day.date)) upsertUsageDay(this.database, { userId, ...day });
    }
  }

  listMinutesToday(user: UserRow): number[] {
    return this.listDays(user, 1).flatMap(({ epochMinutes }) => epochMinutes);
  }

  /** The last days up to the minor's today, earliest first. */
  getUsage(user: UserRow): UsageDay[] {
    return this.listDays(user, USAGE_DAY_COUNT).map(({ date, epochMinutes }) => ({
      date,
      minuteCount: epochMinutes.length,
    }));
  }

  @Job({ intervalMs: 2000 })
  saveRequestMinutes(): void {
    // Waiting for the minute to end saves each minute once, however many requests it had.
    const minute = getCurrentEpochMinute();
    const entries = [...this.unsavedMinutes]
      .filter(([, minutes]) => minutes.size > 1 || !minutes.has(minute))
      .slice(0, FLUSH_USER_COUNT);
    if (entries.length === 0) return;
    this.database.runTransaction(() => {
      for (const [userId, minutes] of entries) this.saveMinutes(userId, minutes);
    });
    for (const [userId] of entries) this.unsavedMinutes.delete(userId);
  }

  @Job({ intervalMs: 10 * 60_000 })
  purgeOldUsage(): void {
    const firstDate = addDaysToDate(getServerDate(), -USAGE_DAY_COUNT);
    deleteUsageBefore(this.database, firstDate, PURGE_ROW_COUNT);
  }

  /** Each day's stored minutes, with the unsaved ones and `newMinutes`. */
  private listDays(user: UserRow, dayCount: number, newMinutes: number[] = []) {
    const today = getLocalDate(getCurrentEpochMinute(), user);
    const firstDate = addDaysToDate(today, 1 - dayCount);
    const rows = listUsageDays(this.database, user.id, firstDate);
    const addedMinutes = [...(this.unsavedMinutes.get(user.id) ?? []), ...newMinutes];
    return listDates(firstDate, today).map((date) => {
      const stored = rows.find((row) => row.date === date)?.epochMinutes ?? [];
      const added = addedMinutes.filter((minute) => getLocalDate(minute, user) === date);
      return { date, epochMinutes: [...new Set([...stored, ...added])] };
    });
  }
}
