import { DAY } from './clock';
import type { People, TestTeam } from './people';

export const CLUB_ORGANIZER = 'zoe@example.org';

/** A small team with something of each kind that a backup has to carry. */
export async function fillClub(people: People): Promise<TestTeam> {
  const organizer = await people.signIn('Zoë Müller', CLUB_ORGANIZER);
  const team = await people.team({ organizer, members: ['Ann', 'Ben'] });
  const start = new Date(Date.now() + 3 * DAY).toISOString();
  const event = await team.event({ start, limit: 1, place: 'Hall 2, Gate B' });
  for (const member of team.members) {
    await member.call('setReply', {
      params: { eventId: event.id, profileId: member.profileId },
      body: { answer: 'going', note: `"Late", says ${member.name} \\ ⚽` },
    });
  }
  return team;
}
