import type { Clock } from '@server/context';

export type SettableClock = Clock & {
  /** Stops the clock at `time`, or returns it to the system's time if `time` is undefined. */
  setTime(time: Date | undefined): void;
};

export function createSettableClock(initialTime?: Date): SettableClock {
  let fixedTime = initialTime;
  return {
    now: () => new Date(fixedTime ?? Date.now()),
    setTime(time) {
      fixedTime = time;
    },
  };
}
