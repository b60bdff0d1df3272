import { addDaysToDate } from '@turnout/shared';
import { fireEvent, openApp, screen, server } from '../../../__tests__/support';

test('check 2: a weekly practice appears once a week through the last day of the season', async () => {
  const start = addDaysToDate(new Date().toISOString().slice(0, 10), 7);
  const team = await server.team({ season: { start, end: addDaysToDate(start, 21) } });
  await openApp(team.organizer, `/teams/${team.id}`);

  fireEvent.press(await screen.findByRole('button', { name: 'Add event' }));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Drills');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Repeat weekly until season end' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('4 events added');
  expect(await screen.findAllByText('Drills')).toHaveLength(4);
  const events = await team.organizer.call('listEvents', {
    params: { teamId: team.id },
    query: {},
  });
  expect(events.map((event) => event.start.slice(0, 16))).toEqual(
    [0, 7, 14, 21].map((days) => `${addDaysToDate(start, days)}T19:00`),
  );
});
