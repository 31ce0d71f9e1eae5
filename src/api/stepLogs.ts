import { queryOptions, useQuery } from '@tanstack/react-query';
import { getStepDate, getWeekDates } from '@/domain/schedule';
import { useQueuedStepLogs } from '@/store/stepLogQueue';
import { MAX_PAGE_SIZE, requestApi } from './client';
import type { Schemas } from './types';

export type StepLog = Schemas['StepLog'];

export const stepLogKeys = {
  all: ['stepLogs'],
  recent: ['stepLogs', 'recent'],
  adherence: ['stepLogs', 'adherence'],
} as const;

const getStepLogKey = ({ date, period, category }: StepLog) => `${date} ${period} ${category}`;

/** Keeps one step log per date, period and category: the one that comes last. */
export function mergeStepLogs(savedLogs: StepLog[], newerLogs: StepLog[]): StepLog[] {
  const logs = [...savedLogs, ...newerLogs];
  return [...new Map(logs.map((log) => [getStepLogKey(log), log])).values()];
}

// The key holds no date, so the cached week is still found when the app opens offline days later.
export const recentStepLogsQuery = queryOptions({
  queryKey: stepLogKeys.recent,
  async queryFn({ signal }): Promise<StepLog[]> {
    const [from] = getWeekDates(getStepDate('pm', new Date()));
    // A week of both periods has fewer step logs than one page holds.
    const params = { query: { from, limit: MAX_PAGE_SIZE } };
    return (await requestApi((api) => api.GET('/steplogs', { params }), { signal })).items;
  },
  meta: { persist: 'essential' },
});

/** The steps ticked in the last seven days, including the ticks that are still queued. */
export function useDoneStepLogs(): StepLog[] {
  const { data: savedLogs = [] } = useQuery(recentStepLogsQuery);
  return mergeStepLogs(savedLogs, useQueuedStepLogs()).filter((log) => log.done);
}

/** Holds every day, so that any two dates can be compared offline. */
export const adherenceQuery = queryOptions({
  queryKey: stepLogKeys.adherence,
  queryFn: ({ signal }) => requestApi((api) => api.GET('/steplogs/adherence'), { signal }),
  meta: { persist: 'essential' },
});

/** Counts the steps that were due and done from `fromDate` up to, but excluding, `toDate`. */
export function useAdherence(fromDate: string, toDate: string) {
  return useQuery({
    ...adherenceQuery,
    select({ days }) {
      const selectedDays = days.filter(({ date }) => date >= fromDate && date < toDate);
      return {
        dueStepCount: selectedDays.reduce((sum, day) => sum + day.dueStepCount, 0),
        doneStepCount: selectedDays.reduce((sum, day) => sum + day.doneStepCount, 0),
      };
    },
  });
}
