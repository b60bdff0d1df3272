import fc from 'fast-check';
import { allotPlaces, ANSWERS, holdsPlace, placeFor } from '../index';

const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ player: fc.nat(7), answer: fc.constantFrom('going', ...ANSWERS) }),
  },
  fc.record({ newLimit: fc.option(fc.integer({ min: 1, max: 5 })) }),
  fc.record({ player: fc.nat(7) }),
);

test('replies, limit changes and removals never overbook, leave a place empty or reorder the line', () => {
  const property = fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
    let entries = [];
    let line = [];
    let limit = 3;
    for (const { player, answer, newLimit = limit } of steps) {
      limit = newLimit;
      const current = entries.find((entry) => entry.player === player);
      const given = answer ? [{ player, ...placeFor(answer, current, entries) }] : [];
      entries = allotPlaces(
        [...entries.filter((entry) => entry !== current), ...given],
        limit,
        false,
      );

      if (answer !== 'going') line = line.filter((other) => other !== player);
      else if (!line.includes(player)) line.push(player);
      const places = limit ?? Infinity;
      expect(entries.filter(holdsPlace)).toHaveLength(Math.min(places, line.length));
      expect(line.map((one) => entries.find((entry) => entry.player === one).waitlistPos)).toEqual(
        line.map((_, index) => (index < places ? null : index - places + 1)),
      );
    }
  });
  fc.assert(property, { seed: 2027 });
});

test('nobody moves up while the event is frozen', () => {
  expect(
    allotPlaces([{ answer: 'going', arrival: 3, waitlistPos: 2 }], 5, true)[0].waitlistPos,
  ).toBe(1);
});
