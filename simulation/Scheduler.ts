import { setImmediate } from 'node:timers/promises';
import type { Random } from './Random';

/** An app process. Once it is killed, none of its awaits resumes. */
export interface AppProcess {
  isAlive: boolean;
}

interface PendingEvent {
  /** Null for a request that has left its device, and so survives the process. */
  process: AppProcess | null;
  perform(): Promise<unknown>;
}

/**
 * Holds back every storage operation, request and response, and performs them one at a time in a
 * seeded order. A schedule can therefore stop between any two awaits of the app.
 */
export class Scheduler {
  /** Faults are injected only while this is set. */
  hasFaults = false;
  private events: PendingEvent[] = [];

  constructor(readonly random: Random) {}

  drawFault(probability: number) {
    return this.hasFaults && this.random.drawBoolean(probability);
  }

  /** Runs `operation` when its turn comes, unless `process` has been killed by then. */
  schedule<Result>(process: AppProcess | null, operation: () => Promise<Result> | Result) {
    return new Promise<Result>((resolve, reject) => {
      this.events.push({
        process,
        perform: () => (async () => operation())().then(resolve, reject),
      });
    });
  }

  /** Resolves with false when no event is pending. */
  async performNextEvent() {
    await setImmediate();
    this.events = this.events.filter(({ process }) => process?.isAlive ?? true);
    const [event] = this.events.splice(this.random.drawInteger(this.events.length), 1);
    await event?.perform();
    return event !== undefined;
  }

  async performAllEvents() {
    for (let eventCount = 0; await this.performNextEvent(); eventCount += 1) {
      if (eventCount > 10_000) {
        throw new Error('The devices did not settle within 10,000 events');
      }
    }
  }

  /** Performs events until none is left, and fails if `task` is then still waiting. */
  async completeTask<Result>(task: Promise<Result>) {
    const deadlock = this.performAllEvents().then(() => {
      throw new Error('A task is waiting although no event is pending');
    });
    await Promise.allSettled([deadlock]);
    return Promise.race([task, deadlock]);
  }
}
