import { Injectable, UnprocessableEntityException } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { UserRow } from '../accounts/users/users.tables.js';
import { addDaysToDate, listDates } from '../common/dates/calendar-date.js';
import { toLocalTime } from '../common/dates/local-time.js';
import { getServerDate } from '../common/dates/server-date.js';
import { Database } from '../database/database.js';
import { createPage, decodeCursor, type Page } from '../http/pagination.js';
import { countAdherence, listDueSteps } from './adherence.js';
import { RoutineStore } from './routine-store.service.js';
import { getStepOrder } from './routine.mapper.js';
import { isSameStep } from './rules/routine-plan.js';
import { listDoneSteps, listStepLogPage, upsertStepLog } from './step-logs.queries.js';
import {
  type Adherence,
  type AdherenceQuery,
  type DueSteps,
  type DueStepsQuery,
  MAX_ADHERENCE_DAY_COUNT,
  type NewStepLog,
  type StepLog,
  type StepLogQuery,
} from './step-logs.schema.js';
import { listSchedules } from './step-schedules.queries.js';

const MAX_STEP_LOG_AGE_DAYS = 366;

const sortKeySchema = z.tuple([z.string(), z.string(), z.string()]);

/** A day of tolerance covers every time zone and a clock that runs fast. */
function assertNotInFuture(items: NewStepLog[]): void {
  const maxDate = addDaysToDate(getServerDate(), 1);
  const maxInstantMs = Date.now() + millisecondsInDay;
  const index = items.findIndex(
    ({ date, loggedAt }) => date > maxDate || Date.parse(loggedAt) > maxInstantMs,
  );
  if (index === -1) return;
  throw new UnprocessableEntityException(
    `items.${index}: date or loggedAt is more than one day in the future.`,
    { errorCode: 'step_log_in_future' },
  );
}

/** An offline device's logs arrive late, but without a bound one account could store millions. */
function assertNotTooOld(items: NewStepLog[]): void {
  const minDate = addDaysToDate(getServerDate(), -MAX_STEP_LOG_AGE_DAYS);
  const index = items.findIndex(({ date }) => date < minDate);
  if (index === -1) return;
  throw new UnprocessableEntityException(
    `items.${index}: date is more than ${MAX_STEP_LOG_AGE_DAYS} days in the past.`,
    { errorCode: 'step_log_too_old' },
  );
}

@Injectable()
export class StepLogsService {
  constructor(
    private readonly database: Database,
    private readonly store: RoutineStore,
  ) {}

  /** Saves all of `items` or none. For each date, period and category, the latest `loggedAt` wins. */
  saveStepLogs(userId: string, items: NewStepLog[]): void {
    assertNotInFuture(items);
    assertNotTooOld(items);
    this.database.runTransaction(() => {
      // The user followed the rechecked routine, so its schedules are the ones to count against.
      const routine = this.store.refreshExistingRoutine(userId, 'catalog');
      const findStepOrder = (item: NewStepLog) => {
        const step = routine?.steps.find((candidate) => isSameStep(candidate, item));
        return routine && step ? getStepOrder(routine, step) : null;
      };
      for (const item of items) {
        upsertStepLog(this.database, {
          ...item,
          userId,
          stepOrder: item.stepOrder ?? findStepOrder(item),
          // In UTC with milliseconds, instants compare correctly as text.
          loggedAt: new Date(item.loggedAt).toISOString(),
        });
      }
    });
  }

  /** Oldest first; `from` and `to` are inclusive. */
  listStepLogs(userId: string, { from, to, cursor, limit }: StepLogQuery): Page<StepLog> {
    const after = decodeCursor(cursor, sortKeySchema);
    const rows = listStepLogPage(this.database, userId, { from, to, after, rowCount: limit + 1 });
    return createPage(rows, limit, (row) => [row.date, row.period, row.category]);
  }

  getAdherence({ id, timeZone }: UserRow, query: AdherenceQuery): Adherence {
    const today = toLocalTime(new Date(), timeZone).localDate;
    const to = query.to && query.to < today ? query.to : today;
    const minDate = addDaysToDate(to, 1 - MAX_ADHERENCE_DAY_COUNT);
    const range = { from: query.from && query.from > minDate ? query.from : minDate, to };
    const doneSteps = listDoneSteps(this.database, id, range);
    return { days: countAdherence(listSchedules(this.database, id), doneSteps, range) };
  }

  getDueSteps(userId: string, range: DueStepsQuery): DueSteps {
    const schedules = listSchedules(this.database, userId);
    const doneSteps = listDoneSteps(this.database, userId, range);
    return { days: listDueSteps(schedules, doneSteps, listDates(range.from, range.to)) };
  }
}
