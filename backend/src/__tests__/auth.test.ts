import { refreshTokens, signInCodes } from '../db/schema';
import { createClient, DAY, MINUTE, serverForFile } from './support';

const server = serverForFile();

const tryCode = (email: string, code: string) =>
  server.anonymous.attempt('signIn', { body: { email, code } });
const refresh = (refreshToken: string) =>
  server.anonymous.attempt('refreshTokens', { body: { refreshToken } });
const me = (accessToken: string) =>
  createClient(server.url, async () => accessToken).attempt('getMe');

async function guessWrong(email: string, times: number) {
  const code = await server.mailedCode(email);
  const wrong = code === '000000' ? '111111' : '000000';
  const tries = await Promise.all(Array.from({ length: times }, () => tryCode(email, wrong)));
  expect(tries.map(({ status }) => status)).toEqual(Array(times).fill(401));
  return code;
}

test('an address and a code work as people paste them, and reach the same account', async () => {
  const first = await server.openSession('ana@example.org');
  expect(first.user).toMatchObject({ name: 'ana', hasName: false });
  const code = await server.mailedCode('ana@example.org');
  const again = await tryCode(' Ana@Example.ORG ', ` ${code.slice(0, 3)} ${code.slice(3)} `);
  expect(again.data.user.id).toBe(first.user.id);
});

test('a name given at sign-in fills a missing one and replaces none', async () => {
  await server.openSession('bo@example.org', 'Bo');
  expect((await server.openSession('bo@example.org', 'Other')).user.name).toBe('Bo');
});

test('a code works once, even when sent twice at once', async () => {
  const code = await server.mailedCode('once@example.org');
  const tries = await Promise.all([1, 2].map(() => tryCode('once@example.org', code)));
  expect(tries.map(({ status }) => status).sort()).toEqual([200, 401]);
});

test('a code lasts ten minutes', async () => {
  const early = await server.mailedCode('early@example.org');
  const late = await server.mailedCode('late@example.org');
  server.clock.advance(9 * MINUTE);
  expect((await tryCode('early@example.org', early)).status).toBe(200);
  server.clock.advance(MINUTE);
  expect((await tryCode('late@example.org', late)).status).toBe(401);
});

test('a code survives four wrong tries and dies at the fifth', async () => {
  const alive = await guessWrong('four@example.org', 4);
  expect((await tryCode('four@example.org', alive)).status).toBe(200);
  const dead = await guessWrong('five@example.org', 5);
  expect((await tryCode('five@example.org', dead)).status).toBe(401);
});

test("neither new codes nor the clean-up reset the day's cap on wrong tries", async () => {
  const email = 'capped@example.org';
  for (let round = 0; round < 4; round++) await guessWrong(email, 5);
  server.clock.advance(30 * MINUTE);
  await server.runJobs();
  expect((await tryCode(email, await server.mailedCode(email))).status).toBe(429);
  server.clock.advance(DAY);
  expect((await tryCode(email, await server.mailedCode(email))).status).toBe(200);
});

test('no answer tells a known address from an unknown one', async () => {
  const { email: known } = await server.signIn('Known');
  const answers = async (email: string) => [
    await tryCode(email, '123456'),
    await server.anonymous.attempt('requestCode', { body: { email } }),
  ];
  expect(await answers(known)).toEqual(await answers('unknown@example.org'));
});

test('mail that fails says whether to try again or to fix the address', async () => {
  const ask = (email: string) => server.anonymous.attempt('requestCode', { body: { email } });
  server.inbox.refusals.set('busy@example.org', 451).set('typo@example.org', 550);
  expect(await ask('busy@example.org')).toMatchObject({
    status: 503,
    error: { message: expect.stringMatching(/mail/) },
  });
  expect(await ask('typo@example.org')).toMatchObject({
    status: 400,
    error: { fields: { email: expect.any(String) } },
  });
});

test('an access token lasts 15 minutes, and a refresh token 30 days', async () => {
  const session = await server.openSession('time@example.org');
  server.clock.advance(14 * MINUTE);
  expect((await me(session.accessToken)).status).toBe(200);
  server.clock.advance(MINUTE);
  expect((await me(session.accessToken)).status).toBe(401);
  server.clock.advance(29 * DAY);
  const { data } = await refresh(session.refreshToken);
  expect((await me(data.accessToken)).status).toBe(200);
  server.clock.advance(30 * DAY);
  expect((await refresh(data.refreshToken)).status).toBe(401);
});

test('a lost answer and parallel refreshes sign nobody out, yet old tokens retire', async () => {
  const { refreshToken: first } = await server.openSession('tabs@example.org');
  await refresh(first);
  server.clock.advance(2 * DAY);
  const tabs = await Promise.all([refresh(first), refresh(first)]);
  for (const tab of tabs) expect((await refresh(tab.data.refreshToken)).status).toBe(200);
  expect((await refresh(first)).status).toBe(401);
});

test("signing out ends that device's tokens and no other's", async () => {
  const phone = await server.openSession('out@example.org');
  const laptop = await server.openSession('out@example.org');
  const { refreshToken } = (await refresh(phone.refreshToken)).data;
  await server.anonymous.call('signOut', { body: { refreshToken } });
  expect((await refresh(refreshToken)).status).toBe(401);
  expect((await refresh(phone.refreshToken)).status).toBe(401);
  expect((await refresh(laptop.refreshToken)).status).toBe(200);
});

test('tokens are stored hashed, and cleared with the codes once expired', async () => {
  const { db } = server.context;
  const { refreshToken } = await server.openSession('stored@example.org');
  expect(JSON.stringify(await db.select().from(refreshTokens))).not.toContain(refreshToken);
  await server.runJobs();
  expect((await refresh(refreshToken)).status).toBe(200);
  server.clock.advance(31 * DAY);
  await server.runJobs();
  expect([await db.$count(refreshTokens), await db.$count(signInCodes)]).toEqual([0, 0]);
});
