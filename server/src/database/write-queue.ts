import { setImmediate, setTimeout } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import { isBusyError } from './sqlite-errors.js';

const POLL_INTERVAL_MS = 10;

/** The operations that wait for another connection's write lock, in the order of their arrival. */
export class WriteQueue {
  private lastWait = Promise.resolve();
  length = 0;

  constructor(private readonly getConnection: () => Sqlite.Database) {}

  /** Resolves after the earlier waits, once the lock is free or `deadline` (epoch ms) has passed. */
  waitForLock(deadline: number): Promise<void> {
    this.length += 1;
    const wait = this.lastWait.then(async () => {
      // One operation resumes per event-loop iteration, so a long queue does not stall reads.
      await setImmediate();
      while (Date.now() < deadline && this.isLocked()) await setTimeout(POLL_INTERVAL_MS);
      this.length -= 1;
    });
    this.lastWait = wait;
    return wait;
  }

  /** Any other error is left for the resumed operation to meet. */
  private isLocked(): boolean {
    try {
      this.getConnection().exec('begin immediate; rollback');
      return false;
    } catch (error) {
      return isBusyError(error);
    }
  }
}
