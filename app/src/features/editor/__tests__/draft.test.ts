import type { TeamEvent } from '@turnout/shared';
import { changesBetween, draftOf, inputOf, withDate, withStart } from '../services/draft';

const draftFor = (meetAt: string, start: string, end: string) =>
  draftOf({
    type: 'game',
    title: 'Derby',
    place: 'Hall',
    limit: 10,
    reminderOffsetMin: 60,
    groups: ['substitute', 'regular'],
    meetAt: `2027-03-${meetAt}:00+01:00`,
    start: `2027-03-${start}:00+01:00`,
    end: `2027-03-${end}:00+01:00`,
  } as TeamEvent);
const at = (day: string, time: string) => ({ date: `2027-03-${day}`, time });
const evening = draftFor('09T18:45', '09T19:00', '09T20:30');

test('an edit holds only the fields that were changed', () => {
  expect(changesBetween(evening, { ...evening })).toEqual({});
  expect(changesBetween(evening, { ...evening, title: 'Cup', limit: ' ' })).toEqual({
    title: 'Cup',
    limit: null,
  });
});

test('a later start takes the meet-up and the end along, also past midnight', () => {
  expect(changesBetween(evening, { ...evening, ...withStart(evening, '23:00') })).toEqual({
    meetAt: at('09', '22:45'),
    start: at('09', '23:00'),
    end: at('10', '00:30'),
  });
});

test('a moved tournament keeps its length and its meet-up on the evening before', () => {
  const cup = draftFor('12T23:30', '13T00:15', '14T17:00');
  expect(inputOf({ ...cup, ...withDate(cup, '2027-03-20') })).toMatchObject({
    meetAt: at('19', '23:30'),
    start: at('20', '00:15'),
    end: at('21', '17:00'),
  });
});
