import type { Clock } from '../src/clock.js';

export interface AdjustableClock extends Clock {
  /** Moves the clock, which keeps running from `time`. */
  setTime(time: Date): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = time.getTime() - Date.now();
    },
  };
}
