import {createEmptyDatabase} from '../../dev/database/databases';
import {runAdmin} from '../../dev/testing/productionBuild';
import {apiOnPostgres, suiteDatabase} from '../../dev/testing/testApi';

const database = suiteDatabase();
const api = apiOnPostgres(database);
const admin = (...args) => runAdmin(database.url, ...args);

test('migrate readies an empty database, and can run again', async () => {
  const empty = await createEmptyDatabase();
  const exitCodes = [];
  for (const command of ['recompute', 'migrate', 'migrate', 'recompute']) {
    exitCodes.push((await runAdmin(empty.url, command)).exitCode);
  }
  await empty.drop();
  expect(exitCodes).toEqual([1, 0, 0, 0]);
});

test('recompute stores what has expired by the real clock', async () => {
  api.clock.advance(Date.parse('2020-01-01') - api.clock.now());
  const spot = await api.addSpot({}, {usable: [0, 0, 0]});
  expect((await admin('recompute')).stdout).toBe('Spots recounted: 1\n');
  expect(await api.stores.spots.find([spot.id])).toMatchObject([
    {status: 'needsCheck'},
  ]);
});

test('moderator gives and takes the role, on a token already in use', async () => {
  const person = await api.signedIn();
  await admin('moderator', person.email.toUpperCase());
  expect((await person.get('/moderation/reports')).status).toBe(200);
  await admin('moderator', person.email, '--revoke');
  expect((await person.get('/moderation/reports')).status).toBe(403);
});

test('suspend signs an account out', async () => {
  const person = await api.signedIn();
  await admin('suspend', person.id);
  expect((await person.get('/me')).status).toBe(401);
});

test('an unknown account is an error that says what to do', async () => {
  expect(await admin('moderator', 'nobody@example.test')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('first sign-in'),
  });
});
