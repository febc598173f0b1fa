import type { Clock } from '@/platform/clock';

export interface FakeClock extends Clock {
  /** Stops the clock at `now`. It follows real time until the first call. */
  setNow(now: Date | string): void;
}

export function createFakeClock(): FakeClock {
  let fixedTime: Date | string | null = null;

  return {
    getNow: () => new Date(fixedTime ?? Date.now()),
    setNow(now) {
      fixedTime = now;
    },
  };
}
