import fc from 'fast-check';
import { addDaysToDate, HOUR_MS, instantOf, isoIn, weeklyTimes } from '../index';

const ZONES = [
  'Europe/Berlin',
  'America/Chicago',
  'Australia/Lord_Howe',
  'Asia/Kolkata',
  'Pacific/Chatham',
];

function starts(date, time, lastDate, zone) {
  const start = instantOf({ date, time }, zone);
  return weeklyTimes({ meetAt: start, start, end: start + HOUR_MS }, lastDate, zone).map(
    (one) => one.start,
  );
}
const utc = (instants) => instants.map((ms) => new Date(ms).toISOString().slice(0, 16));

test('a series keeps its wall-clock time across a clock change', () => {
  expect(utc(starts('2027-03-23', '19:00', '2027-03-30', 'Europe/Berlin'))).toEqual([
    '2027-03-23T18:00',
    '2027-03-30T17:00',
  ]);
  expect(utc(starts('2027-03-07', '15:00', '2027-03-14', 'America/Chicago'))[1]).toBe(
    '2027-03-14T20:00',
  );
});

test('a skipped time moves forward by the gap, and a doubled one takes the first', () => {
  expect(utc(starts('2027-03-21', '02:30', '2027-04-04', 'Europe/Berlin'))).toEqual([
    '2027-03-21T01:30',
    '2027-03-28T01:30',
    '2027-04-04T00:30',
  ]);
  expect(utc(starts('2027-10-24', '02:30', '2027-10-31', 'Europe/Berlin'))[1]).toBe(
    '2027-10-31T00:30',
  );
});

test('any daytime series has one event a week through its last day, at the same local time', () => {
  const property = fc.property(
    fc.constantFrom(...ZONES),
    fc.nat(365),
    fc.nat(400),
    fc.integer({ min: 10, max: 23 }),
    (zone, from, length, hour) => {
      const date = addDaysToDate('2027-01-01', from);
      const shown = starts(date, `${hour}:15`, addDaysToDate(date, length), zone).map((ms) =>
        isoIn(ms, zone).slice(0, 16),
      );
      expect(shown).toEqual(
        Array.from(
          { length: Math.floor(length / 7) + 1 },
          (_, week) => `${addDaysToDate(date, week * 7)}T${hour}:15`,
        ),
      );
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 60 });
});
