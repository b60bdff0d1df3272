import { LIMITS } from '@turnout/shared';
import { DAY, type Outcome, type TestTeam } from '../support';
import { createSite, type Site } from '../support/site';

// The site's server runs under a heap of 512 MB.
let site: Site;
let team: TestTeam;

beforeAll(async () => {
  site = await createSite();
  await site.serve();
  team = await site.team();
});
afterAll(() => site.remove());

const dateIn = (days: number) => new Date(Date.now() + days * DAY).toISOString().slice(0, 10);
const season = { start: dateIn(0), end: dateIn(720) };
const newTeam = { name: 'One more', sport: 'futsal', timeZone: 'Europe/Berlin', season };

async function expectQuickRefusal(
  limit: RegExp,
  send: () => Promise<Outcome<unknown>>,
): Promise<void> {
  const times: number[] = [];
  for (let round = 0; round < 5; round++) {
    const started = performance.now();
    const { status, error } = await send();
    times.push(performance.now() - started);
    expect([400, 409, 413, 429]).toContain(status);
    expect([error?.message, ...Object.values(error?.fields ?? {})].join(' ')).toMatch(limit);
  }
  const fastest = Math.min(...times);
  process.stdout.write(
    `Refused in ${fastest.toFixed(0)} ms: ${expect.getState().currentTestName}\n`,
  );
  // CI runs other stages on the same cores, so a time means nothing there.
  if (!process.env.CI) expect(fastest).toBeLessThan(100);
}

test('a JSON body of 10 MB', () => {
  const body = { name: 'x'.repeat(10_000_000) };
  return expectQuickRefusal(/100 kB/, () => team.organizer.attempt('updateMe', { body }));
});

test('a season of more than 24 months', () => {
  const body = { ...newTeam, season: { ...season, end: dateIn(800) } };
  return expectQuickRefusal(/24 months/, () => team.organizer.attempt('createTeam', { body }));
});

test('the 101st team of a user', async () => {
  const user = await site.signIn('Busy');
  for (let made = 0; made < LIMITS.teamsPerUser; made++) await site.team({ organizer: user });
  await expectQuickRefusal(/100 teams/, () => user.attempt('createTeam', { body: newTeam }));
});

test('a series past 2,000 events in a season', async () => {
  const full = await site.team({ season });
  const { type, title, start, end } = await full.event();
  const input = {
    params: { teamId: full.id },
    body: { type, title, start, end, repeatWeekly: true },
  };
  const perSeries = (await full.organizer.call('createEvents', input)).length;
  for (let made = 1 + perSeries; made + perSeries <= LIMITS.eventsPerSeason; made += perSeries) {
    await full.organizer.call('createEvents', input);
  }
  await expectQuickRefusal(/2,?000 events/, () => full.organizer.attempt('createEvents', input));
});

test('the 501st member of a team', async () => {
  const full = await site.team();
  for (let batch = 0; batch < 10; batch++) {
    const size = Math.min(50, LIMITS.membersPerTeam - 1 - full.members.length);
    await Promise.all(Array.from({ length: size }, () => full.join('Player')));
  }
  const late = await site.signIn('Late');
  await expectQuickRefusal(/500 members/, () =>
    late.attempt('acceptInvite', { params: { code: full.inviteCode } }),
  );
});
