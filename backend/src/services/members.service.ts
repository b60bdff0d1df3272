import type { FormerMember, Member, MemberChange } from '@turnout/shared';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { memberships, users } from '../db/schema';
import { conflict, forbidden, notFound } from '../utils/errors';
import { changeAndAnnounce } from './announcedChange';
import type { Actor, Context } from './context';
import { settleOpenEvents } from './places.service';

const byName = (one: { name: string }, other: { name: string }): number =>
  one.name.localeCompare(other.name, 'en');

export function activeRosterOf(teamId: string): SQL | undefined {
  return and(eq(memberships.teamId, teamId), eq(memberships.status, 'active'));
}

const formerRosterOf = (teamId: string): SQL | undefined =>
  and(eq(memberships.teamId, teamId), ne(memberships.status, 'active'));

const activeEntry = (teamId: string, profileId: string): SQL | undefined =>
  and(activeRosterOf(teamId), eq(memberships.profileId, profileId));

function selectMembers(db: Database, condition: SQL | undefined): Promise<Member[]> {
  const { profileId, name, category, role, note, isOrganizer } = memberships;
  return db
    .select({
      profileId,
      name,
      category,
      role,
      note,
      isOrganizer,
      phone: users.phone,
      email: users.email,
    })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(condition);
}

/** Under the team's lock, so that two organizers cannot both step down at once. */
async function checkAnOrganizerRemains(tx: Database, teamId: string): Promise<void> {
  const organizers = and(activeRosterOf(teamId), eq(memberships.isOrganizer, true));
  if ((await tx.$count(memberships, organizers)) > 0) return;
  throw conflict('last_organizer', 'A team needs an organizer. Make someone else one first.');
}

export async function listMembers({ db }: Context, { teamId }: Actor): Promise<Member[]> {
  return (await selectMembers(db, activeRosterOf(teamId))).sort(byName);
}

export function updateMember(
  context: Context,
  { teamId }: Actor,
  profileId: string,
  edits: MemberChange,
): Promise<Member> {
  return changeAndAnnounce(context, teamId, async (change) => {
    const entry = activeEntry(teamId, profileId);
    const [before] = await selectMembers(change.tx, entry);
    if (!before) throw notFound('This member');
    const member = { ...before, ...edits };
    const { category, role, note, isOrganizer } = member;
    await change.tx.update(memberships).set({ category, role, note, isOrganizer }).where(entry);
    await checkAnOrganizerRemains(change.tx, teamId);
    if (category !== before.category) await settleOpenEvents(change);
    return member;
  });
}

export async function removeMember(
  context: Context,
  actor: Actor,
  profileId: string,
): Promise<void> {
  const { teamId } = actor;
  const isLeaving = profileId === actor.profileId;
  if (!isLeaving && !actor.isOrganizer) throw forbidden('Only organizers can remove someone else');
  const { userId } = await changeAndAnnounce(context, teamId, async (change) => {
    const [removed] = await change.tx
      .update(memberships)
      .set({ status: isLeaving ? 'left' : 'removed', isOrganizer: false })
      .where(activeEntry(teamId, profileId))
      .returning({ userId: memberships.userId });
    if (!removed) throw notFound('This member');
    await checkAnOrganizerRemains(change.tx, teamId);
    await settleOpenEvents(change);
    return removed;
  });
  if (userId) context.realtime.expel(teamId, userId);
}

export async function listFormerMembers(
  { db }: Context,
  { teamId }: Actor,
): Promise<FormerMember[]> {
  const rows = await db.select().from(memberships).where(formerRosterOf(teamId));
  return rows
    .map(({ profileId, name, status }) => ({ profileId, name, mayReturn: status === 'left' }))
    .sort(byName);
}

/** Only lifts the bar: coming back is the person's own choice. */
export function readmitMember(
  context: Context,
  { teamId }: Actor,
  profileId: string,
): Promise<void> {
  return changeAndAnnounce(context, teamId, async ({ tx }) => {
    const lifted = await tx
      .update(memberships)
      .set({ status: 'left' })
      .where(and(formerRosterOf(teamId), eq(memberships.profileId, profileId)))
      .returning({ profileId: memberships.profileId });
    if (lifted.length === 0) throw notFound('This former member');
  });
}
