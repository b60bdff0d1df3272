import { DAY_MS } from '../constants/durations';
import { addDaysToDate, dateIn, instantOfWallClock, wallClockMs } from './zones';

export interface EventTimes {
  meetAt: number;
  start: number;
  end: number;
}

/** The same wall-clock times, some days later. */
export function daysLater(times: EventTimes, days: number, zone: string): EventTimes {
  if (days === 0) return { meetAt: times.meetAt, start: times.start, end: times.end };
  const move = (instant: number): number =>
    instantOfWallClock(wallClockMs(instant, zone) + days * DAY_MS, zone);
  const start = move(times.start);
  const end = move(times.end);
  // A clock change can push a time past the one that should follow it.
  return {
    meetAt: Math.min(move(times.meetAt), start),
    start,
    end: end > start ? end : start + times.end - times.start,
  };
}

/** `first`, and one a week after it through `lastDate`. */
export function weeklyTimes(first: EventTimes, lastDate: string, zone: string): EventTimes[] {
  const firstDate = dateIn(first.start, zone);
  const occurrences: EventTimes[] = [];
  for (let days = 0; addDaysToDate(firstDate, days) <= lastDate; days += 7) {
    occurrences.push(daysLater(first, days, zone));
  }
  return occurrences;
}

/** Gives an occurrence the local times and the shift of days with which another one was moved. */
export function followMove(
  occurrence: EventTimes,
  move: { from: EventTimes; to: EventTimes },
  zone: string,
): EventTimes {
  const { from, to } = move;
  if (to.start === from.start) {
    // The start was not changed, so each occurrence keeps its own.
    const follow = (field: 'meetAt' | 'end'): number =>
      to[field] === from[field] ? occurrence[field] : occurrence.start + to[field] - to.start;
    return { start: occurrence.start, meetAt: follow('meetAt'), end: follow('end') };
  }
  const dayOf = (times: EventTimes): number => Math.floor(wallClockMs(times.start, zone) / DAY_MS);
  return daysLater(to, dayOf(occurrence) - dayOf(from), zone);
}

export const sameTimes = (a: EventTimes, b: EventTimes): boolean =>
  a.meetAt === b.meetAt && a.start === b.start && a.end === b.end;
