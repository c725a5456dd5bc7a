import type { Clock } from '@/services/clock';

export interface ShiftableClock extends Clock {
  /** Moves the clock to `instant`, from where it keeps running. */
  setTime(instant: string): void;
}

export function createShiftableClock(): ShiftableClock {
  let offsetMs = 0;
  return {
    getTime: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}
