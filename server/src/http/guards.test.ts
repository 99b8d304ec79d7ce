import {boundsAround, DEFAULT_CENTRE} from '@hitoiki/domain';

import {PLAIN_SPOT} from '../../../dev/sample/builders';
import {areaPath} from '../../../dev/testing/places';
import {apiOnPostgres, suiteDatabase} from '../../../dev/testing/testApi';

const database = suiteDatabase();
const api = apiOnPostgres(database);
const event = {name: 'voted', at: '2027-01-08T00:00:00Z'};

test.each([
  ['malformed JSON', '{"events": [NaN]}', 400, 'JSON'],
  ['a body over 32 KB', {events: [], pad: 'x'.repeat(32 * 1024)}, 413, '32 KB'],
  ['51 events', {events: Array(51).fill(event)}, 400, '50'],
  ['an event with a position', {events: [{...event, lat: 35}]}, 400, 'lat'],
])('%s is refused, naming the cause', async (_, body, status, cause) => {
  expect(await api.visitor.post('/events', body)).toMatchObject({
    status,
    body: {error: {message: expect.stringContaining(cause)}},
  });
});

test('replies are compressed, guarded by helmet, and never cached', async () => {
  await api.addSpots(Array(20).fill({}));
  const {headers} = await api.visitor.get(
    areaPath(boundsAround(DEFAULT_CENTRE, 50)),
    undefined,
    {'Accept-Encoding': 'gzip'},
  );
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('a network address gets 3,000 requests a minute', async () => {
  const from = address =>
    api.visitor.get('/nowhere', undefined, {'X-Forwarded-For': address});
  for (let i = 0; i < 100; i++) {
    const replies = await Promise.all(
      Array.from({length: 30}, () => from('192.0.2.1')),
    );
    expect(replies.every(reply => reply.status === 404)).toBe(true);
  }
  // Only the last address comes from our own proxy.
  const refused = await from('192.0.2.9, 192.0.2.1');
  expect([refused.status, refused.headers.has('Retry-After')]).toEqual([
    429,
    true,
  ]);
  expect((await from('192.0.2.2')).status).toBe(404);
});

test('logs hold no position, query, address, code or token, even of a failure', async () => {
  const person = await api.signedIn();
  await api.visitor.post('/auth/codes', {email: 'secret@example.test'});
  await api.visitor.get('/spots/search?q=secret&near=35.6896,139.7006');
  await database.pool.query(`alter table spots add check (name <> 'secret')`);
  const failure = await person.post('/spots', {...PLAIN_SPOT, name: 'secret'});

  expect(failure.body).toEqual({
    error: {code: 'internal', message: 'Something went wrong on our side.'},
  });
  const log = api.logLines.join('');
  expect(log).toContain('"route":"/spots/search"');
  expect(log).toContain('"code":"23514"');
  for (const secret of [
    'secret',
    '35.68',
    '139.70',
    person.token,
    api.outbox.codes[0].code,
  ]) {
    expect(log).not.toContain(secret);
  }
});
