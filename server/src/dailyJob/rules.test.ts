import {DAY_MS, MINUTE_MS} from '@hitoiki/domain';

import {
  apiOnPostgres,
  START,
  suiteDatabase,
} from '../../../dev/testing/testApi';
import {recount} from '../votes/recount';
import {runDailyJob, runDailyJobIfDue} from './rules';
import {scheduleDailyJob} from './schedule';

const database = suiteDatabase();
const api = apiOnPostgres(database);
const rowsOf = async (text, values) =>
  (await database.pool.query(text, values)).rows;

test('stores what expired, and writes to no spot that is not due', async () => {
  const due = await api.addSpot({}, {usable: [59, 59, 59]});
  const fresh = await api.addSpot({}, {usable: [1]});
  const versionOfFresh = () =>
    rowsOf('select xmin from spots where id = $1', [fresh.id]);
  const before = await versionOfFresh();

  api.clock.advance(2 * DAY_MS);
  expect(await runDailyJob(api)).toBe(1);
  expect(await api.stores.spots.find([due.id])).toMatchObject([
    {status: 'needsCheck', recentVotes: 0, updatedAt: START},
  ]);
  expect(await versionOfFresh()).toEqual(before);
});

test('works through many spots in several transactions', async () => {
  const spots = await api.addSpots(Array(1200).fill({}));
  const voter = await api.addUser();
  await rowsOf(`insert into votes select id, $1, 'usable', $2 from spots`, [
    voter.id,
    new Date(START),
  ]);
  await recount(api.stores, spots, START);

  api.clock.advance(60 * DAY_MS);
  expect(await runDailyJob(api)).toBe(1200);
  expect(
    await rowsOf(
      'select sum(recent_votes) as votes, count(distinct xmin::text) as batches from spots',
    ),
  ).toEqual([{votes: '0', batches: '3'}]);
});

test('runs once a day among several servers, and catches up after downtime', async () => {
  const runsAfter = async ms => {
    api.clock.advance(ms);
    const outcomes = await Promise.all(
      [1, 2, 3, 4].map(() => runDailyJobIfDue(api)),
    );
    return outcomes.filter(outcome => outcome !== undefined).length;
  };
  expect((await api.visitor.read('/health')).dailyJobRanAt).toBeNull();
  expect(await runsAfter(0)).toBe(1);
  expect(await runsAfter(DAY_MS - 1)).toBe(0);
  expect(await runsAfter(1)).toBe(1);
  expect(await runsAfter(9 * DAY_MS)).toBe(1);
  expect((await api.visitor.read('/health')).dailyJobRanAt).toBe(
    '2027-01-18T03:40:00.000Z',
  );
});

test('the schedule takes over from a server that died in the middle of a run', async () => {
  await api.stores.dailyJob.claim(START, START + 15 * MINUTE_MS);
  const log = {info: jest.fn()};
  const setInterval = jest.spyOn(globalThis, 'setInterval');
  const stop = scheduleDailyJob(api, log);
  const [tick] = setInterval.mock.calls.find(([, ms]) => ms === MINUTE_MS);

  api.clock.advance(15 * MINUTE_MS);
  tick();
  await stop();
  expect(log.info.mock.calls).toEqual([[{recounted: 0}, 'daily job ran']]);
});

test('events are stored without their sender, and kept for 90 days', async () => {
  const at = new Date(START);
  await (await api.signedIn()).post('/events', {events: [{name: 'voted', at}]});
  api.clock.advance(90 * DAY_MS - 1);
  await runDailyJob(api);
  expect(await rowsOf('select * from events')).toEqual([
    {serial: expect.any(String), name: 'voted', at, received_at: at},
  ]);

  api.clock.advance(1);
  await runDailyJob(api);
  expect(await rowsOf('select from events')).toEqual([]);
});
