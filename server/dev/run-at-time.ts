import { install } from '@sinonjs/fake-timers';

/** Runs the synchronous `callback` while `Date` reports `instant`, to create backdated records. */
export function runAtTime<Result>(instant: Date, callback: () => Result): Result {
  const clock = install({ now: instant, toFake: ['Date'] });
  try {
    return callback();
  } finally {
    clock.uninstall();
  }
}
