import { formatSpan, formatWith, onDeviceClock, viewerTime } from '../dates';

const clock = (when: string) =>
  formatWith(when, { day: 'numeric', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

test("an instant shows the team's wall clock, whatever the device's zone", () => {
  expect(clock('2027-03-28T02:30:00+05:30')).toMatch(/28.*02:30/);
  expect(clock('2027-03-14T23:15:00-05:00')).toMatch(/14.*23:15/);
});

test('a span names its last day only when that is another one', () => {
  expect(
    formatSpan('2027-03-09T19:00:00+01:00', '2027-03-09T20:30:00+01:00').split('·'),
  ).toHaveLength(2);
  expect(
    formatSpan('2027-03-09T23:00:00+01:00', '2027-03-10T00:30:00+01:00').split('·'),
  ).toHaveLength(3);
});

test("the viewer's time is added only when it differs", () => {
  const moment = new Date('2027-03-09T18:00:00Z');
  const minutes = -moment.getTimezoneOffset();
  const offset = `${minutes < 0 ? '-' : '+'}${new Date(Math.abs(minutes) * 60_000).toISOString().slice(11, 16)}`;
  expect(viewerTime(`${onDeviceClock(moment)}:00${offset}`)).toBeNull();
  expect(viewerTime('2027-03-09T18:07:00+00:07')).toMatch(/your time$/);
});
