import fc from 'fast-check';

import {PLAIN_SPOT} from '../../dev/sample/builders';
import {EVERY_ROUTE} from '../../dev/testing/everyRoute';
import {onBothStores} from '../../dev/testing/testApi';
import {createApp} from './app';

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'NaN',
  '1e999',
  '-1',
  '1.5',
  ',,,',
  '90,180',
  '9'.repeat(30),
  '0000-01-01',
  '2027-02-31',
  '{{#label}}',
  '00000000-0000-0000-0000-000000000000',
];
const oddValue = fc.oneof(
  fc.constantFrom(
    ...ODD_TEXTS,
    '\ud800',
    'a'.repeat(5000),
    1e308,
    5e-324,
    null,
    [[]],
    {toString: 1},
  ),
  fc.jsonValue({maxDepth: 2}),
);
const oddUrlPart = fc.oneof(
  fc.constantFrom(...ODD_TEXTS).map(encodeURIComponent),
  fc.constantFrom('%', '%ED%A0%80', '%FF'),
  fc.fullUnicodeString().map(encodeURIComponent),
);

test('the list of every route is complete', () => {
  const served = createApp({proxyHops: 0})
    .router.stack.flatMap(layer => layer.handle.stack ?? [])
    .map(({route}) => `${route.stack[0].method.toUpperCase()} ${route.path}`);
  const listed = EVERY_ROUTE.map(({route}) =>
    route.split('?')[0].replace(/:\w+/, ':id'),
  );
  expect(listed.sort()).toEqual(served.sort());
});

onBothStores(api => {
  let owner, ids;
  beforeEach(async () => {
    owner = await api.signedIn();
    const make = async (path, body) => (await owner.post(path, body)).body.id;
    const spot = await make('/spots', PLAIN_SPOT);
    ids = {
      spot,
      comment: await make(`/spots/${spot}/comments`, {text: 'Mine'}),
      suggestion: await make(`/spots/${spot}/suggestions`, {
        changes: {name: 'x'},
      }),
      report: await make(`/spots/${spot}/reports`, {reason: 'other'}),
    };
  });

  describe.each(EVERY_ROUTE)('$route', ({route, body, statuses}) => {
    const [method, pattern] = route.split(' ');
    const withIds = path => path.replace(/:(\w+)/, (_, name) => ids[name]);

    test('as a visitor, another user, a moderator and the owner', async () => {
      const callers = [
        api.visitor,
        await api.signedIn(),
        await api.signedIn({isModerator: true}),
        owner,
      ];
      const seen = [];
      for (const caller of callers)
        seen.push((await caller.send(method, withIds(pattern), body)).status);
      expect(seen).toEqual(statuses);
    });

    const slots = [...pattern.matchAll(/:\w+|(?<==)[^&]+/g)];
    const spoilt = [
      ...slots.map(({0: slot, index}) =>
        oddUrlPart.map(odd => [
          pattern.slice(0, index) + odd + pattern.slice(index + slot.length),
          body,
        ]),
      ),
      ...Object.keys(body ?? {}).map(field =>
        oddValue.map(odd => [pattern, {...body, [field]: odd}]),
      ),
      ...(body
        ? [fc.oneof(fc.json(), fc.string()).map(text => [pattern, text])]
        : []),
    ];
    if (spoilt.length === 0) return;

    test('never fails on odd input, and says why it refuses', async () => {
      await api.stores.users.update(owner.id, {isModerator: true});
      await fc.assert(
        fc.asyncProperty(fc.oneof(...spoilt), async ([path, sent]) => {
          const reply = await owner.send(method, withIds(path), sent);
          if (reply.status < 300 || reply.status === statuses[2]) return;
          expect(reply.status).toBeLessThan(500);
          expect(reply.body.error).toMatchObject({
            code: expect.any(String),
            message: expect.stringMatching(/\w/),
          });
        }),
        {numRuns: 25 * spoilt.length},
      );
    });
  });
});
