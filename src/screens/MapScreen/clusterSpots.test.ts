import fc from 'fast-check';

import {knownSpot, TALLIES} from '../../../dev/testing/knownSpots';
import {offset} from '../../../dev/testing/places';
import {clusterSpots} from './clusterSpots';

const anySpots = fc
  .array(fc.tuple(fc.nat(300), fc.constantFrom(...Object.keys(TALLIES))), {
    minLength: 1,
    maxLength: 30,
  })
  .map(drawn =>
    drawn.map(([metres, kind], i) =>
      knownSpot(`${kind}${i}`, {...offset(metres), ...TALLIES[kind]}),
    ),
  );

test('every spot shows once, and warnings and chosen spots by themselves', () => {
  fc.assert(
    fc.property(anySpots, fc.integer({min: 8, max: 20}), (spots, zoom) => {
      const {clusters, singles} = clusterSpots(spots, zoom, [spots[0].id]);
      const folded = spots.filter(spot => !singles.includes(spot));
      expect(clusters.reduce((sum, {count}) => sum + count, 0)).toBe(
        folded.length,
      );
      expect(
        folded.filter(
          spot => spot === spots[0] || spot.id.startsWith('warning'),
        ),
      ).toEqual([]);
      expect(clusters.some(it => it.hasVerified)).toBe(
        folded.some(spot => /verified|doubted/.test(spot.id)),
      );
    }),
  );
});

test('spots at one position come apart at street zoom', () => {
  const spots = ['a', 'b'].map(id => knownSpot(id));
  expect(clusterSpots(spots, 16, []).clusters).toMatchObject([
    {count: 2, opensAt: 17},
  ]);
  expect(clusterSpots(spots, 17, []).singles).toEqual(spots);
});
