import type { INestApplication } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import { getUser } from '../../src/accounts/users/users.queries.js';
import { UsersService } from '../../src/accounts/users/users.service.js';
import { AnalysisService } from '../../src/analysis/analysis.service.js';
import { getServerDate } from '../../src/common/dates/server-date.js';
import { Database } from '../../src/database/database.js';
import type { Routine } from '../../src/routines/routines.schema.js';
import { RoutinesService } from '../../src/routines/routines.service.js';
import type { NewStepLog } from '../../src/routines/step-logs.schema.js';
import { StepLogsService } from '../../src/routines/step-logs.service.js';
import { isScheduledOn } from '../../src/routines/step-schedules.js';
import { runAtTime } from '../run-at-time.js';
import { SeededRandom } from '../seeded-random.js';
import type { TestUserIds } from '../test-logins.js';
import { SAMPLE_READINGS, toAnalysisColumns } from './sample-history.js';

const PERIOD_HABITS = {
  am: { time: '07:15', doneProbability: 0.92 },
  pm: { time: '22:10', doneProbability: 0.76 },
};

function getDate(daysAgo: number): string {
  return getServerDate(new Date(Date.now() - daysAgo * millisecondsInDay));
}

/** São Paulo is at UTC-3 all year. */
function getInstant(daysAgo: number, time: string): Date {
  return new Date(`${getDate(daysAgo)}T${time}-03:00`);
}

function createStepLogs(routine: Routine, daysAgo: number): NewStepLog[] {
  const date = getDate(daysAgo);
  return routine.steps
    .filter((step) => isScheduledOn(step, date))
    .filter(({ period }) => {
      const random = new SeededRandom(`${daysAgo} ${period}`);
      return random.getFloat() < PERIOD_HABITS[period].doneProbability;
    })
    .map(({ period, category, order }) => ({
      date,
      period,
      category,
      stepOrder: order,
      done: true,
      loggedAt: getInstant(daysAgo, PERIOD_HABITS[period].time).toISOString(),
    }));
}

/** Replays three months of `adultWithHistory`, up to yesterday. The last update stays unseen. */
export function seedHistory(app: INestApplication, userIds: TestUserIds): void {
  const userId = userIds.adultWithHistory;
  const analyses = app.get(AnalysisService);
  const users = app.get(UsersService);
  const routines = app.get(RoutinesService);
  const stepLogs = app.get(StepLogsService);

  SAMPLE_READINGS.forEach((reading, index) => {
    const routine = runAtTime(getInstant(reading.daysAgo, reading.time), () => {
      users.grantAnalysisConsent(getUser(app.get(Database), userId));
      routines.markUpdatesSeen(userId);
      analyses.saveAnalysis({ ...toAnalysisColumns(reading), userId });
      return routines.buildRoutine(userId);
    });

    const nextDaysAgo = SAMPLE_READINGS[index + 1]?.daysAgo ?? 0;
    for (let daysAgo = reading.daysAgo; daysAgo > nextDaysAgo; daysAgo -= 1) {
      stepLogs.saveStepLogs(userId, createStepLogs(routine, daysAgo));
    }
  });
}
