import fc from 'fast-check';
import { isSeasonTooLong, rangesOverlap } from '../seasons';
import { addDaysToDate } from '../zones';

const options = { seed: 7 };
const day = (offset: number) => addDaysToDate('2027-01-01', offset);
const range = fc.tuple(fc.nat(30), fc.nat(10)).map(([first, extra]) => ({
  start: day(first),
  end: day(first + extra),
  days: Array.from({ length: extra + 1 }, (_, index) => first + index),
}));

test('two ranges overlap exactly when they share a day', () => {
  fc.assert(
    fc.property(range, range, (one, other) => {
      expect(rangesOverlap(one, other)).toBe(one.days.some((each) => other.days.includes(each)));
    }),
    options,
  );
});

test('from any start, 730 days fit in a season and 732 do not', () => {
  fc.assert(
    fc.property(fc.nat(3000), (first) => {
      expect(isSeasonTooLong({ start: day(first), end: day(first + 730) })).toBe(false);
      expect(isSeasonTooLong({ start: day(first), end: day(first + 732) })).toBe(true);
    }),
    options,
  );
});
