import type { TestServer } from './test-server.js';

/** Inserts one step log for each of `count` days from the year 1000, as the first release allowed. */
export function insertStepLogs({ database }: TestServer, user: { id: string }, count: number) {
  database.connection
    .prepare(
      `with recursive days(number) as (select 1 union all select number + 1 from days limit ?)
       insert into step_logs (user_id, date, period, category, done, logged_at)
       select ?, date('1000-01-01', number || ' days'), 'am', 'cleanser', 1, '2026-01-01T10:00:00.000Z'
       from days`,
    )
    .run(count, user.id);
}
