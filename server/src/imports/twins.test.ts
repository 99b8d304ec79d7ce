import fc from 'fast-check';

import {geohashOf, metresBetween, nearestFirst} from '@hitoiki/domain';

import {offset} from '../../../dev/testing/places';
import {findTwins} from './twins';

test('finds the twin that comparing every pair would, wherever cells meet', async () => {
  const metres = fc.integer({min: -45, max: 45});
  const places = fc.record({
    name: fc.constant('East exit'),
    lat: fc.double({min: -85, max: 85, noNaN: true}),
    lng: fc.oneof(
      fc.double({min: -180, max: 180, noNaN: true}),
      fc.constantFrom(135, 180),
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      places,
      fc.array(fc.tuple(metres, metres)),
      async (place, steps) => {
        const others = steps.map(([north, east], id) => ({
          ...place,
          ...offset(north, east, place),
          id,
        }));
        const [twinId] = await findTwins([place], async cells =>
          others.map(other => ({
            ...other,
            cell: cells.find(cell => geohashOf(other).startsWith(cell)),
          })),
        );

        const distance = other => other && metresBetween(place, other);
        const nearest = nearestFirst(others, place).find(
          other => distance(other) <= 30,
        );
        expect(distance(others[twinId])).toBe(distance(nearest));
      },
    ),
  );
});
