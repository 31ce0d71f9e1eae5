import { queryOptions, useQuery } from '@tanstack/react-query';
import { addDaysToDate, toIsoDate } from '@/domain/dates';
import { getStepDate, WEEK_DAY_COUNT } from '@/domain/schedule';
import { useQueuedStepLogs } from '@/store/stepLogQueue';
import { MAX_PAGE_SIZE, requestApi } from './client';
import { routineKeys } from './routine';
import type { Schemas } from './types';

export type StepLog = Schemas['StepLog'];

/** The longest range that `GET /steplogs/due-steps` accepts. */
const MAX_DUE_STEPS_DAY_COUNT = 31;

/** The longest range that `GET /steplogs/adherence` returns. */
const MAX_ADHERENCE_DAY_COUNT = 366;

export const stepLogKeys = {
  all: ['stepLogs'],
  recent: ['stepLogs', 'recent'],
  adherence: ['stepLogs', 'adherence'],
} as const;

const getStepLogId = ({ date, period, category }: StepLog) => `${date} ${period} ${category}`;

/** Keeps one step log per date, period and category: the one that comes last. */
export function mergeStepLogs(savedLogs: StepLog[], newerLogs: StepLog[]): StepLog[] {
  const logs = [...savedLogs, ...newerLogs];
  return [...new Map(logs.map((log) => [getStepLogId(log), log])).values()];
}

/** The first date that either period's week can show. */
function getWeekStartDate(): string {
  return addDaysToDate(getStepDate('pm', new Date()), 1 - WEEK_DAY_COUNT);
}

// The key holds no date, so the cached week is still found when the app opens offline days later.
export const recentStepLogsQuery = queryOptions({
  queryKey: stepLogKeys.recent,
  async queryFn({ signal }): Promise<StepLog[]> {
    const from = getWeekStartDate();
    // A week of both periods has fewer step logs than one page holds.
    const params = { query: { from, limit: MAX_PAGE_SIZE } };
    return (await requestApi((api) => api.GET('/steplogs', { params }), { signal })).items;
  },
  meta: { persist: 'essential' },
});

/** The step logs of the last seven days, including the queued ones. */
export function useStepLogs(): StepLog[] {
  const { data: savedLogs = [] } = useQuery(recentStepLogsQuery);
  return mergeStepLogs(savedLogs, useQueuedStepLogs());
}

export function useDoneStepLogs(): StepLog[] {
  return useStepLogs().filter((log) => log.done);
}

/** The steps due on each date from the last week on. Later dates keep the week correct offline. */
export function useDueSteps() {
  return useQuery({
    queryKey: routineKeys.dueSteps,
    queryFn({ signal }) {
      const from = getWeekStartDate();
      const params = { query: { from, to: addDaysToDate(from, MAX_DUE_STEPS_DAY_COUNT - 1) } };
      return requestApi((api) => api.GET('/steplogs/due-steps', { params }), { signal });
    },
    select: ({ days }) => days,
    meta: { persist: 'essential' },
  });
}

const fetchLastYear = (signal: AbortSignal) =>
  requestApi((api) => api.GET('/steplogs/adherence'), { signal });

/** Holds the last year, so that any two of its dates can be compared offline. */
export const adherenceQuery = queryOptions({
  queryKey: stepLogKeys.adherence,
  queryFn: ({ signal }) => fetchLastYear(signal),
  meta: { persist: 'essential' },
});

/** Requests a range of any length, a year at a time. */
async function fetchAdherence(from: string, lastDate: string, signal: AbortSignal) {
  const days: Awaited<ReturnType<typeof fetchLastYear>>['days'] = [];
  for (let to = lastDate; to >= from; to = addDaysToDate(to, -MAX_ADHERENCE_DAY_COUNT)) {
    const params = { query: { from, to } };
    days.push(
      ...(await requestApi((api) => api.GET('/steplogs/adherence', { params }), { signal })).days,
    );
  }
  return { days };
}

/** Counts the steps that were due and done from `fromDate` up to, but excluding, `toDate`. */
export function useAdherence(fromDate: string, toDate: string) {
  const isInLastYear = fromDate > addDaysToDate(toIsoDate(new Date()), -MAX_ADHERENCE_DAY_COUNT);
  return useQuery({
    queryKey: isInLastYear ? adherenceQuery.queryKey : [...stepLogKeys.adherence, fromDate, toDate],
    queryFn: ({ signal }) =>
      isInLastYear ? fetchLastYear(signal) : fetchAdherence(fromDate, toDate, signal),
    meta: adherenceQuery.meta,
    select({ days }) {
      const selectedDays = days.filter(({ date }) => date >= fromDate && date < toDate);
      return {
        dueStepCount: selectedDays.reduce((sum, day) => sum + day.dueStepCount, 0),
        doneStepCount: selectedDays.reduce((sum, day) => sum + day.doneStepCount, 0),
      };
    },
  });
}
