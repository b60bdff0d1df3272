import { serverForFile } from './support';

const server = serverForFile({ now: '2027-03-01T09:00:00Z' });
const at = (date, time) => ({ date, time });

async function sixPractices() {
  const team = await server.team({
    members: ['Ann'],
    season: { start: '2027-03-01', end: '2027-04-13' },
  });
  const params = { teamId: team.id };
  const body = {
    type: 'practice',
    title: 'Practice',
    start: at('2027-03-09', '19:00'),
    end: at('2027-03-09', '20:30'),
    repeatWeekly: true,
  };
  const events = await team.organizer.call('createEvents', { params, body });
  const [ann] = team.members;
  const list = () => ann.call('listEvents', { params });
  const change = (name, index, input) =>
    team.organizer.call(name, { params: { eventId: events[index].id }, body: input });
  const going = (index) =>
    ann.attempt('setReply', {
      params: { eventId: events[index].id, profileId: ann.profileId },
      body: { answer: 'going' },
    });
  return {
    team,
    ann,
    events,
    list,
    change,
    going,
    create: (extra) =>
      team.organizer.attempt('createEvents', { params, body: { ...body, ...extra } }),
  };
}

test('"all future" changes the events in place, keeps replies and asks to check again', async () => {
  const { events, list, change, going } = await sixPractices();
  expect(events).toHaveLength(6);
  await going(4);
  await change('updateEvent', 4, { place: 'Hall 2' });
  await change('updateEvent', 3, {
    scope: 'future',
    place: '',
    start: at('2027-03-29', '18:00'),
    end: at('2027-03-29', '19:00'),
  });
  const after = await list();
  expect(after.map((one) => one.id)).toEqual(events.map((one) => one.id));
  expect(after.slice(2).map((one) => one.start)).toEqual([
    '2027-03-23T19:00:00+01:00',
    '2027-03-29T18:00:00+02:00',
    '2027-04-05T18:00:00+02:00',
    '2027-04-12T18:00:00+02:00',
  ]);
  expect(after[4]).toMatchObject({
    place: 'Hall 2',
    needsAcknowledgement: true,
    myReplies: [{ answer: 'going', checkAgain: true }],
  });
  await going(4);
  expect((await list())[4]).toMatchObject({
    needsAcknowledgement: false,
    myReplies: [{ checkAgain: false }],
  });
});

test('an occurrence that would leave the season is named, and keeps its time', async () => {
  const { events, list, change } = await sixPractices();
  const move = {
    scope: 'future',
    start: at('2027-03-10', '19:00'),
    end: at('2027-03-10', '20:30'),
  };
  expect((await change('previewEventChange', 0, move)).leavingSeason).toMatchObject([
    { eventId: events[5].id },
  ]);
  await change('updateEvent', 0, move);
  expect((await list())[5].start).toBe(events[5].start);
});

test('a canceled event takes no replies until the cancellation is undone', async () => {
  const { list, change, going } = await sixPractices();
  await change('cancelEvent', 4, { scope: 'future', reason: 'Flooded' });
  expect((await list()).map((one) => one.cancelReason)).toEqual([
    '',
    '',
    '',
    '',
    'Flooded',
    'Flooded',
  ]);
  expect((await going(4)).status).toBe(409);
  await change('restoreEvent', 4, {});
  expect((await going(4)).status).toBe(200);
  expect((await list())[5].status).toBe('canceled');
});

test('a longer season continues the series at its usual time', async () => {
  const { team, list, change } = await sixPractices();
  await change('updateEvent', 5, { start: at('2027-04-13', '17:00') });
  await change('updateEvent', 4, { title: 'Party' });
  const { seasons } = await team.organizer.call('getTeam', { params: { teamId: team.id } });
  await team.organizer.call('updateSeason', {
    params: { teamId: team.id, seasonId: seasons[0].id },
    body: { end: '2027-04-27', continueSeries: true },
  });
  expect((await list())[6].title).toBe('Practice');
  expect((await list()).slice(6).map((one) => one.start)).toEqual([
    '2027-04-20T19:00:00+02:00',
    '2027-04-27T19:00:00+02:00',
  ]);
});

test('"all future" leaves the start alone when only the end was changed', async () => {
  const { list, change } = await sixPractices();
  await change('updateEvent', 4, { start: at('2027-04-06', '17:00') });
  await change('updateEvent', 3, { scope: 'future', end: at('2027-03-30', '21:00') });
  expect((await list()).slice(4).map((one) => one.start.slice(11, 16))).toEqual(['17:00', '19:00']);
});

test('undoing "all future" keeps what was canceled on another occasion', async () => {
  const { list, change } = await sixPractices();
  await change('cancelEvent', 4, { reason: 'Hall closed' });
  server.clock.advance(1000);
  await change('cancelEvent', 3, { scope: 'future' });
  await change('restoreEvent', 3, { scope: 'future' });
  expect((await list()).slice(3).map((one) => one.status)).toEqual([
    'scheduled',
    'canceled',
    'scheduled',
  ]);
});

test('the preview names whose replies a change of groups would remove', async () => {
  const { change, going } = await sixPractices();
  await going(0);
  expect((await change('previewEventChange', 0, { groups: ['substitute'] })).uninvited).toEqual([
    'Ann',
  ]);
});

test('bad input names its field and saves nothing', async () => {
  const { create, list } = await sixPractices();
  const cases = [
    ['end', { end: at('2027-03-09', '19:00') }],
    ['meetAt', { meetAt: at('2027-03-09', '19:01') }],
    ['start', { start: at('2027-05-01', '19:00'), end: at('2027-05-01', '20:00') }],
    ['limit', { limit: 201 }],
  ];
  for (const [field, extra] of cases)
    expect(Object.keys((await create(extra)).error.fields)).toEqual([field]);
  expect(await list()).toHaveLength(6);
});

test('the OpenAPI document describes the calls', async () => {
  const { paths } = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();
  expect(
    paths['/teams/{teamId}/events'].post.requestBody.content['application/json'].schema.required,
  ).toContain('title');
});
