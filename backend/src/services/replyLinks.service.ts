import { eq } from 'drizzle-orm';
import { events, replyTokens, teams } from '../db/schema';
import type { ReplyLink } from '../views/replyPage';
import type { Context } from './context';
import { invites, loadSheets } from './eventSheets';
import { countsOf, linkedEventView, replyView } from './eventViews';

/** Only reads. Null for an unknown token, and for one whose recipient has left the team. */
export async function readReplyLink(
  { db, clock }: Context,
  token: string,
): Promise<ReplyLink | null> {
  if (!/^[\w-]+$/.test(token)) return null;
  const [found] = await db
    .select({ link: replyTokens, event: events, team: teams })
    .from(replyTokens)
    .innerJoin(events, eq(events.id, replyTokens.eventId))
    .innerJoin(teams, eq(teams.id, events.teamId))
    .where(eq(replyTokens.token, token));
  if (!found) return null;
  const { link, event, team } = found;
  const [sheet] = await loadSheets(db, team.id, [event]);
  const player = sheet?.members.find(({ profileId }) => profileId === link.profileId);
  if (!sheet || !player) return null;

  const current = sheet.replies.find(({ profileId }) => profileId === link.profileId);
  const reasons = [
    event.end <= clock.now().getTime() && 'This event has ended',
    event.status === 'canceled' && 'This event is canceled',
    !invites(event, player.category) && `${player.name} is not invited to this event`,
  ];
  return {
    token,
    userId: link.userId,
    event: linkedEventView(event, team, countsOf(sheet.replies)),
    reply: replyView(player, current, null),
    closed: reasons.find(Boolean) || null,
  };
}
