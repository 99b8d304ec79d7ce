import {once} from 'node:events';
import net from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

import pg from 'pg';

import {boundsAround, systemClock} from '@hitoiki/domain';

import {createEmptyDatabase} from '../../dev/database/databases';
import {httpClient} from '../../dev/testing/httpClient';
import {startMailServer} from '../../dev/testing/mailServer';
import {areaPath} from '../../dev/testing/places';
import {runBuilt, startServerProcess} from '../../dev/testing/productionBuild';
import {suiteDatabase} from '../../dev/testing/testApi';
import {worldAt} from '../../dev/testing/world';
import {createDrizzleStores} from './database/drizzleStores';

const database = suiteDatabase();
const cleanUps = [];
afterEach(() => Promise.all(cleanUps.splice(0).map(cleanUp => cleanUp())));

async function start(settings) {
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    ...settings,
  });
  cleanUps.push(() => server.stop('SIGKILL'));
  return {
    ...server,
    ...worldAt(server.url, {
      stores: createDrizzleStores(database.pool),
      clock: systemClock,
    }),
  };
}

async function smtpUrl(receive) {
  const {url, close} = await startMailServer(receive);
  cleanUps.push(close);
  return url;
}

/** A way to the test's database that can be cut, as if PostgreSQL had gone. */
async function startDatabaseLink() {
  const {host, port} = new pg.Client(database.url);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const sockets = [];
  let isUp = true;
  const relay = net.createServer(near => {
    if (!isUp) return near.destroy();
    const far = net.connect(target);
    for (const socket of [near, far])
      sockets.push(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function setUp(next) {
    isUp = next;
    for (const socket of sockets.splice(0)) socket.destroy();
  }
  cleanUps.push(
    () => setUp(false),
    () => relay.close(),
  );
  const url = new URL(database.url);
  url.host = `127.0.0.1:${relay.address().port}`;
  url.searchParams.delete('host');
  return {url: url.href, setUp};
}

describe('refuses to start, in one line,', () => {
  const refusal = cause => ({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(new RegExp(`^.*${cause}.*\n$`)),
  });

  test.each([
    ['DATABASE_URL', ''],
    ['SMTP_URL', 'mail.example.test'],
    ['MAIL_FROM', 'Hitoiki'],
    ['TRUST_PROXY', 'true'],
    ['PORT', '70000'],
  ])('when %s is "%s"', async (name, value) => {
    expect(
      await runBuilt('main', {DATABASE_URL: database.url, [name]: value}),
    ).toEqual(refusal(name));
  });

  test('when the database is not migrated', async () => {
    const empty = await createEmptyDatabase();
    cleanUps.push(empty.drop);
    expect(await runBuilt('main', {DATABASE_URL: empty.url})).toEqual(
      refusal('npm run admin -- migrate'),
    );
  });

  test('when its port is taken', async () => {
    const PORT = new URL((await start()).url).port;
    expect(await runBuilt('main', {DATABASE_URL: database.url, PORT})).toEqual(
      refusal(`Port ${PORT} is taken`),
    );
  });
});

test('signs someone in by a code sent over SMTP', async () => {
  let mail;
  const {visitor} = await start({
    SMTP_URL: await smtpUrl(sent => (mail = sent)),
  });
  const email = 'someone@example.test';
  await visitor.post('/auth/codes', {email});

  const {head, code} = mail;
  expect(head).toContain(`To: ${email}`);
  expect((await visitor.post('/auth/sessions', {email, code})).status).toBe(
    201,
  );
});

test('says so when the mail is refused', async () => {
  const {visitor} = await start({
    SMTP_URL: await smtpUrl(() => Promise.reject(new Error('Full'))),
  });
  expect(
    (await visitor.post('/auth/codes', {email: 'a@example.test'})).body.error
      .code,
  ).toBe('mailUnavailable');
});

test('lets a request finish after SIGTERM', async () => {
  let exited;
  const server = await start({
    SMTP_URL: await smtpUrl(() => {
      exited = server.stop('SIGTERM');
      return sleep(300);
    }),
  });
  expect(
    (await server.visitor.post('/auth/codes', {email: 'a@example.test'}))
      .status,
  ).toBe(204);
  expect(await exited).toBe(0);
});

test('runs the daily job by itself', async () => {
  const {visitor} = await start();
  let ranAt;
  while (!(ranAt = (await visitor.read('/health')).dailyJobRanAt))
    await sleep(50);
  expect(Date.parse(ranAt)).toBeLessThanOrEqual(Date.now());
});

test('200 people voting at once through two processes are counted exactly', async () => {
  const servers = [await start(), await start()];
  const spot = await servers[0].addSpot();
  const people = await servers[0].crowd(200);
  const readBoth = () =>
    Promise.all(
      servers.map(
        async ({visitor}) =>
          (await visitor.read(areaPath(boundsAround(spot, 50)))).spots[0],
      ),
    );
  await readBoth();

  const replies = await Promise.all(
    people.map(({token}, i) =>
      httpClient(servers[i % 2].url, token).vote(
        spot,
        i < 140 ? 'usable' : 'notUsable',
      ),
    ),
  );
  expect(replies.filter(reply => reply.status !== 200)).toEqual([]);
  expect(await readBoth()).toMatchObject(
    Array(2).fill({
      recentVotes: 200,
      recentUsableVotes: 140,
      status: 'verified',
    }),
  );
});

test('twenty votes at once from one account count once', async () => {
  const servers = [await start(), await start()];
  const spot = await servers[0].addSpot();
  const {token} = await servers[0].signedIn();
  const replies = await Promise.all(
    Array.from({length: 20}, (_, i) =>
      httpClient(servers[i % 2].url, token).vote(spot, 'usable'),
    ),
  );
  expect(replies.map(reply => reply.body.recentVotes)).toEqual(
    Array(20).fill(1),
  );
});

test('accounts deleted in the middle of voting leave exact counts, with no deadlock', async () => {
  const server = await start();
  const spots = await server.addSpots(Array(5).fill({}));
  const people = await server.crowd(20);
  const replies = await Promise.all(
    people.flatMap((person, i) => {
      const votes = spots.map(spot => person.vote(spot, 'usable'));
      return i % 2
        ? [...votes, votes[2].then(() => person.delete('/me'))]
        : votes;
    }),
  );
  expect(replies.filter(reply => reply.status >= 500)).toEqual([]);
  for (const {id} of spots)
    expect((await server.visitor.read(`/spots/${id}`)).recentVotes).toBe(10);
});

test('loses no acknowledged vote when it is killed in a burst', async () => {
  const server = await start();
  const spot = await server.addSpot();
  const acknowledged = [];
  await Promise.allSettled(
    (await server.crowd(150)).map(async person => {
      if ((await person.vote(spot, 'usable')).status === 200)
        acknowledged.push(person.id);
      if (acknowledged.length === 10) await server.stop('SIGKILL');
    }),
  );

  const {visitor} = await start();
  const voters = (
    await database.pool.query('select user_id from votes')
  ).rows.map(row => row.user_id);
  expect(acknowledged.length).toBeGreaterThanOrEqual(10);
  expect(voters).toEqual(expect.arrayContaining(acknowledged));
  expect((await visitor.read(`/spots/${spot.id}`)).recentVotes).toBe(
    voters.length,
  );
});

test('answers 503 while PostgreSQL is away, and recovers by itself', async () => {
  const link = await startDatabaseLink();
  const server = await start({DATABASE_URL: link.url});
  const spot = await server.addSpot();
  const [person, ...others] = await server.crowd(30);
  const statuses = async () =>
    (
      await Promise.all([
        server.visitor.get('/health'),
        person.vote(spot, 'usable'),
        server.visitor.post('/auth/sessions', {
          email: person.email,
          code: '12345678',
        }),
      ])
    ).map(reply => reply.status);

  const burst = others.map(other => other.vote(spot, 'usable'));
  await Promise.race(burst);
  link.setUp(false);
  expect(
    (await Promise.all(burst)).filter(
      ({status}) => status !== 200 && status !== 503,
    ),
  ).toEqual([]);
  expect(await statuses()).toEqual([503, 503, 503]);

  link.setUp(true);
  expect(await statuses()).toEqual([200, 200, 400]);
});
