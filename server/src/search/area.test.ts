import fc from 'fast-check';

import {
  boundsAround,
  centreOf,
  DEFAULT_CENTRE,
  geohashCover,
  isInside,
  nearestFirst,
} from '@hitoiki/domain';

import {seededRandom} from '../../../dev/sample/random';
import {areaPath, offset} from '../../../dev/testing/places';
import {onBothStores} from '../../../dev/testing/testApi';

const EDGES = {
  'the geohash edge east of Shinjuku': {lat: 35.68359375, lng: 139.7021484375},
  'the equator and the prime meridian': {lat: 0, lng: 0},
  'the antimeridian': {lat: -16.8, lng: 180},
  'the far north': {lat: 78.75, lng: 11.25},
};

const AROUND = boundsAround(DEFAULT_CENTRE, 500);

onBothStores(api => {
  const names = async more =>
    (await api.visitor.read(areaPath(AROUND, more))).spots.map(
      spot => spot.name,
    );

  test.each(Object.entries(EDGES))(
    'equals brute force across %s',
    async (_, middle) => {
      const {normal, pick, chance} = seededRandom(1);
      const scattered = Array.from({length: 2000}, () => {
        const spread = pick([200, 2000, 9000]);
        return {
          ...offset(normal() * spread, normal() * spread, middle),
          type: pick(['public', 'shop']),
          tags: chance(0.1) ? ['bench'] : [],
        };
      });
      const spots = await api.addSpots([middle, ...scattered]);
      const metres = fc.oneof(
        fc.integer({min: -600, max: 600}),
        fc.integer({min: -20_000, max: 20_000}),
      );
      const outcomes = new Set();

      await fc.assert(
        fc.asyncProperty(
          fc.tuple(metres, metres, metres, metres),
          fc.record({
            isShop: fc.boolean(),
            hasBench: fc.constantFrom(false, false, true),
            sendsCells: fc.boolean(),
          }),
          async ([a, b, c, d], {isShop, hasBench, sendsCells}) => {
            const {lat: south, lng: west} = offset(
              Math.min(a, b),
              Math.min(c, d),
              middle,
            );
            const {lat: north, lng: east} = offset(
              Math.max(a, b),
              Math.max(c, d),
              middle,
            );
            const bounds = {south, west, north, east};
            const matches = spots.filter(
              it =>
                isInside(it, bounds) &&
                (!isShop || it.type === 'shop') &&
                (!hasBench || it.tags.length > 0),
            );
            const query = [
              isShop && '&type=shop',
              hasBench && '&tags=bench',
              sendsCells && `&geohashes=${geohashCover(bounds)}`,
            ];

            const reply = await api.visitor.read(
              areaPath(bounds, query.filter(Boolean).join('')),
            );
            expect(reply.spots.map(it => it.id)).toEqual(
              nearestFirst(matches, centreOf(bounds))
                .slice(0, 300)
                .map(it => it.id),
            );
            expect(reply.truncated).toBe(matches.length > 300);
            outcomes.add(reply.truncated);
          },
        ),
        {numRuns: 100},
      );
      expect(outcomes.size).toBe(2);
    },
  );

  test('exactly 300 spots is not truncated, and one more is', async () => {
    await api.addSpots(Array(300).fill({}));
    expect((await api.visitor.read(areaPath(AROUND))).truncated).toBe(false);
    await api.addSpot(offset(490, 490));
    expect((await api.visitor.read(areaPath(AROUND))).truncated).toBe(true);
  });

  test('filters combine with AND, and "free" leaves out unknown conditions', async () => {
    await api.addSpots([
      {name: 'a', type: 'shop', tags: ['heated', 'bench'], ...offset(1)},
      {
        name: 'b',
        type: 'shop',
        tags: ['cigarette'],
        condition: 'free',
        ...offset(2),
      },
      {name: 'c', type: 'public', tags: ['heated'], ...offset(3)},
    ]);
    expect(await names('&type=shop&tags=heated')).toEqual(['a']);
    expect(await names('&tags=heated,bench')).toEqual(['a']);
    expect(await names('&condition=free')).toEqual(['b']);
    expect(await names('&type=&tags=&geohashes=')).toEqual(['a', 'b', 'c']);
  });

  test('only spots inside both the bounds and the geohashes come back, once', async () => {
    const [near, , outside] = await api.addSpots([
      {name: 'near'},
      offset(400),
      offset(900),
    ]);
    const cells = [
      near.geohash.slice(0, 7),
      near.geohash,
      near.geohash,
      outside.geohash,
    ];
    expect(await names(`&geohashes=${cells}`)).toEqual(['near']);
  });

  test.each([
    [areaPath(boundsAround(DEFAULT_CENTRE, 25_100)), 'areaTooLarge', '50 km'],
    ['/spots?bounds=-90,-180,90,180', 'areaTooLarge', '50 km'],
    ['/spots', 'invalidInput', '"bounds" is required'],
    ['/spots?bounds=NaN,0,0,0', 'invalidInput', 'south of bounds'],
    ['/spots?bounds=0,0,0', 'invalidInput', 'east of bounds'],
    ['/spots?bounds=0.1,0,0,0.1', 'invalidInput', 'south above its north'],
    [
      '/spots?bounds=0,0,0,0&type=shop&type=shop',
      'invalidInput',
      '"type" must be given only once',
    ],
    ['/spots?bounds=0,0,0,0&geohashes=xn%25', 'invalidInput', 'geohash'],
    [
      `/spots?bounds=0,0,0,0&geohashes=${Array(65).fill('x')}`,
      'invalidInput',
      '64',
    ],
  ])('%s is refused', async (path, code, cause) => {
    expect(await api.visitor.get(path)).toMatchObject({
      status: 400,
      body: {error: {code, message: expect.stringContaining(cause)}},
    });
  });
});
