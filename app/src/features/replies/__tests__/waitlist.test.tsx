import { fireEvent, openApp, screen, server } from '../../../__tests__/support';

test('check 4: with both places taken, Going lands first on the waitlist', async () => {
  const team = await server.team({ members: ['Ann', 'Ben', 'Cat'] });
  const event = await team.event({ limit: 2 });
  for (const member of team.members.slice(0, 2))
    await member.call('setReply', {
      params: { eventId: event.id, profileId: member.profileId },
      body: { answer: 'going' },
    });
  await openApp(team.members[2]!, `/teams/${team.id}`);

  fireEvent.press(await screen.findByRole('button', { name: 'Going' }));

  expect(await screen.findByText('Waitlist, 1st.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Going', selected: true })).toBeTruthy();
  expect(screen.getByText('Full · 2/2')).toBeTruthy();
});
