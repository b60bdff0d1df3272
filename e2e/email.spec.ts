import { expect, expectAccessible, screenshots, test } from './support';

test('check 7: an email link saves Maybe without sign-in, and the next takes one tap', async ({
  server,
  open,
}) => {
  const team = await server.team({ members: ['Mia'] });
  const mia = team.members[0]!;
  const params = { eventId: (await team.event()).id };
  const answer = async () =>
    (await team.organizer.call('getEvent', { params })).replies.find(
      ({ profileId }) => profileId === mia.profileId,
    )?.answer;
  const { links } = await server.inbox.next(mia.email, /Invitation/);
  const link = (tapped: string) => links.find((url) => url.endsWith(`=${tapped}`))!;

  const page = await open(null, link('maybe'));
  await page.waitForLoadState('networkidle');
  await expectAccessible(page);
  await screenshots(page, 'reply-question');
  expect(await answer()).toBeNull();
  await page.getByRole('button', { name: 'Maybe' }).click();
  await expect(page.getByRole('heading', { name: 'Mia might go' })).toBeVisible();
  expect(await answer()).toBe('maybe');

  await page.goto(link('going'), { waitUntil: 'commit' });
  await expect(page.getByRole('heading', { name: 'Mia is going' })).toBeVisible();
  expect(await answer()).toBe('going');
  await expectAccessible(page);
  await screenshots(page, 'reply-saved');

  const scriptless = await open(null, link('not_going'), { javaScriptEnabled: false });
  await scriptless.getByRole('button', { name: 'Not going' }).click();
  await expect(scriptless.getByRole('heading', { name: 'Mia is not going' })).toBeVisible();
  await page.reload();
  await page.goBack({ waitUntil: 'networkidle' });
  expect(await answer()).toBe('not_going');
});
