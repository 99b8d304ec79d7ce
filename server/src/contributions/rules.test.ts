import {DAY_MS} from '@hitoiki/domain';

import {PLAIN_SPOT} from '../../../dev/sample/builders';
import {onBothStores} from '../../../dev/testing/testApi';

const KINDS = [
  ['spots', 20, PLAIN_SPOT],
  ['comments', 50, {text: 'Hello'}],
  ['suggestions', 50, {changes: {hoursText: '9–17'}}],
  ['reports', 20, {reason: 'other'}],
];

onBothStores(api => {
  describe.each(KINDS)('%s', (kind, limit, body) => {
    const pathFor = spot =>
      kind === 'spots' ? '/spots' : `/spots/${spot.id}/${kind}`;

    test(`stop at ${limit} in a rolling day, even when sent at once`, async () => {
      const person = await api.signedIn();
      const spots = await api.addSpots(Array(limit + 5).fill({}));
      const replies = await Promise.all(
        spots.map(spot => person.post(pathFor(spot), body)),
      );
      expect(replies.map(reply => reply.status).sort()).toEqual([
        ...Array(limit).fill(201),
        ...Array(5).fill(429),
      ]);

      const path = pathFor(await api.addSpot());
      api.clock.advance(DAY_MS - 5000);
      expect((await person.post(path, body)).headers.get('Retry-After')).toBe(
        '5',
      );
      api.clock.advance(5000);
      expect((await person.post(path, body)).status).toBe(201);
    });

    test('sent twice with one key are made once, for each user', async () => {
      const [person, other] = await api.crowd(2);
      const path = pathFor(await api.addSpot());
      const [first, second, others] = await Promise.all(
        [person, person, other].map(sender =>
          sender.post(path, body, {'Idempotency-Key': 'k'}),
        ),
      );
      expect([first.status, second.status]).toEqual([201, 201]);
      expect(second.body).toEqual(first.body);
      expect(others.body.id).not.toBe(first.body.id);
    });
  });

  test('deleted comments still count toward the limit', async () => {
    const person = await api.signedIn();
    const path = `/spots/${(await api.addSpot()).id}/comments`;
    for (let i = 0; i < 50; i++) {
      await person.delete(
        `/comments/${(await person.post(path, {text: 'x'})).body.id}`,
      );
    }
    expect((await person.post(path, {text: 'x'})).status).toBe(429);
  });
});
