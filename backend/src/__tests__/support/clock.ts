import type { Clock } from '../../utils/clock';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface MovableClock extends Clock {
  set(instant: Date | string): void;
  advance(ms: number): void;
  /** The ISO instant that lies `ms` after now. */
  in(ms: number): string;
}

/** Keeps ticking between moves, so that of two writes the later one has the later time. */
export function createClock(start: Date | string = new Date()): MovableClock {
  let shift = 0;
  const now = () => new Date(Date.now() + shift);
  const set = (instant: Date | string) => {
    shift = new Date(instant).getTime() - Date.now();
  };
  set(start);
  return {
    now,
    set,
    advance(ms) {
      shift += ms;
    },
    in: (ms) => new Date(now().getTime() + ms).toISOString(),
  };
}
