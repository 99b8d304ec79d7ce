import {boundsAround, DAY_MS, DEFAULT_CENTRE} from '@hitoiki/domain';

import {areaPath, offset} from '../../../dev/testing/places';
import {onBothStores, START} from '../../../dev/testing/testApi';

onBothStores(api => {
  test('three usable votes verify a spot, and seven against make it a warning', async () => {
    const spot = await api.addSpot();
    const people = await api.crowd(10);
    const statuses = [];
    for (const [i, person] of people.entries()) {
      statuses.push(
        (await person.vote(spot, i < 3 ? 'usable' : 'notUsable')).body.status,
      );
    }
    expect(statuses.map(status => status[0]).join('')).toBe('nnvvnnnnnw');
    expect(await api.visitor.read(`/spots/${spot.id}`)).toMatchObject({
      recentVotes: 10,
      recentUsableRatio: 0.3,
      notUsableStreak: 7,
    });
  });

  test('a vote is set, changed, renewed and withdrawn', async () => {
    const spot = await api.addSpot();
    const person = await api.signedIn();
    const voteLater = async value => {
      api.clock.advance(10_000);
      return (await person.vote(spot, value)).body;
    };
    expect(await voteLater('usable')).toMatchObject({
      recentVotes: 1,
      recentUsableVotes: 1,
    });
    expect(await voteLater('notUsable')).toMatchObject({
      recentVotes: 1,
      recentUsableVotes: 0,
    });
    expect((await voteLater('notUsable')).myVote).toEqual({
      value: 'notUsable',
      castAt: '2027-01-08T03:40:30.000Z',
    });
    expect(await voteLater('none')).toMatchObject({
      recentVotes: 0,
      myVote: null,
    });
    expect((await api.stores.spots.find([spot.id]))[0].updatedAt).toBe(START);
  });

  test('within 10 seconds, the same value is a retry and another is refused', async () => {
    const [spot, other] = await api.addSpots([{}, {}]);
    const person = await api.signedIn();
    const first = await person.vote(spot, 'usable');
    api.clock.advance(7500);

    expect((await person.vote(spot, 'usable')).body).toEqual(first.body);
    for (const value of ['notUsable', 'none']) {
      const refused = await person.vote(spot, value);
      expect([refused.status, refused.headers.get('Retry-After')]).toEqual([
        429,
        '3',
      ]);
    }
    expect((await person.vote(other, 'notUsable')).status).toBe(200);

    api.clock.advance(2500);
    expect((await person.vote(spot, 'none')).status).toBe(200);
    expect((await person.vote(spot, 'none')).status).toBe(200);
    expect((await person.vote(spot, 'usable')).body.error.code).toBe(
      'voteTooSoon',
    );
  });

  test('every route drops a vote the moment it expires, with no daily job', async () => {
    const [owner, ...others] = await api.crowd(3);
    const spot = (
      await owner.post('/spots', {
        name: 'Plaza',
        type: 'public',
        ...DEFAULT_CENTRE,
        address: 'a',
      })
    ).body;
    await owner.put(`/favourites/${spot.id}`);
    await owner.vote(spot, 'usable');
    api.clock.advance(DAY_MS);
    for (const person of others) await person.vote(spot, 'usable');

    const paths = [
      `/spots/${spot.id}`,
      areaPath(boundsAround(spot, 100)),
      '/spots/search?q=plaza',
      '/favourites',
      '/me/spots',
    ];
    const readAll = async () =>
      (await Promise.all(paths.map(owner.read)))
        .map(body => body.spots?.[0] ?? body)
        .map(it => `${it.recentVotes} ${it.status}`);

    api.clock.advance(59 * DAY_MS - 1);
    expect(await readAll()).toEqual(paths.map(() => '3 verified'));
    api.clock.advance(1);
    expect(await readAll()).toEqual(paths.map(() => '2 needsCheck'));
    expect((await owner.read(paths[0])).myVote).toBeNull();
  });

  test('a vote that changes nothing still answers without expired votes', async () => {
    const spot = await api.addSpot({}, {usable: [59, 59, 59]});
    const [voter, other] = await api.crowd(2);
    api.clock.advance(DAY_MS - 1);
    expect((await voter.vote(spot, 'usable')).body.recentVotes).toBe(4);

    api.clock.advance(1);
    const expected = {recentVotes: 1, status: 'needsCheck'};
    expect((await voter.vote(spot, 'usable')).body).toMatchObject(expected);
    expect((await other.vote(spot, 'none')).body).toMatchObject(expected);
  });

  test('a public reply names no voter, and gives times only to the hour', async () => {
    const spot = await api.addSpot();
    const person = await api.signedIn();
    await person.vote(spot, 'usable');

    const detail = await api.visitor.read(`/spots/${spot.id}`);
    expect(detail.lastUsableAt).toBe('2027-01-08T03:00:00.000Z');
    expect(detail.votes).toEqual([
      {hour: '2027-01-08T03:00:00.000Z', usable: 1, notUsable: 0},
    ]);
    expect(JSON.stringify(detail)).not.toMatch(
      new RegExp(`${person.id}|03:40`),
    );
  });

  test('the 201st vote in a day is refused, but a withdrawal is not', async () => {
    const [last, ...spots] = await api.addSpots(Array(201).fill({}));
    const person = await api.signedIn();
    for (const spot of spots) await person.vote(spot, 'usable');
    api.clock.advance(10_000);

    expect((await person.vote(spots[199], 'none')).body.recentVotes).toBe(0);
    expect((await person.vote(last, 'usable')).body.error.code).toBe(
      'dailyLimit',
    );
    api.clock.advance(DAY_MS - 10_000);
    expect((await person.vote(last, 'usable')).status).toBe(200);
  });

  describe('the alternative to a warning', () => {
    const alternativeTo = async spot =>
      (await api.visitor.read(`/spots/${spot.id}`)).alternative;

    test('is the nearest verified spot within 1 km that is not in fresh doubt', async () => {
      const warning = await api.addSpot({}, {notUsable: [1, 1, 1]});
      await api.addSpot(
        {name: 'too far', ...offset(1005)},
        {usable: [1, 1, 1]},
      );
      await api.addSpot({name: 'unchecked', ...offset(10)});
      for (let i = 0; i < 11; i++) {
        await api.addSpot(
          {name: 'doubted', ...offset(20)},
          {usable: [9, 9, 9, 9, 9], notUsable: [0, 0]},
        );
      }
      expect(await alternativeTo(warning)).toBeNull();

      await api.addSpot({name: 'further', ...offset(995)}, {usable: [1, 1, 1]});
      await api.addSpot(
        {name: 'nearest', ...offset(0, 990)},
        {usable: [1, 1, 1]},
      );
      expect((await alternativeTo(warning)).name).toBe('nearest');
    });

    test('follows expiry in both directions', async () => {
      const warning = await api.addSpot({}, {notUsable: [1, 1, 1]});
      await api.addSpot({name: 'fading', ...offset(50)}, {usable: [59, 1, 1]});
      await api.addSpot(
        {name: 'recovering', ...offset(90)},
        {usable: [1, 1, 1], notUsable: [59, 59]},
      );
      expect((await alternativeTo(warning)).name).toBe('fading');
      api.clock.advance(DAY_MS);
      expect((await alternativeTo(warning)).name).toBe('recovering');
    });
  });
});
