import fc from 'fast-check';

import {DEFAULT_CENTRE, isInside, nearestFirst} from '@hitoiki/domain';

import {areaOf, knownSpot, TALLIES} from '../../../dev/testing/knownSpots';
import {offset} from '../../../dev/testing/places';
import {nearestPick} from './nearestPick';

test.each([
  [
    ['warning', 'doubted', 'unchecked', 'verified'],
    {spotId: 'verified', mark: 'nearestUsable'},
  ],
  [['warning', 'doubted', 'unchecked'], {spotId: 'unchecked', mark: 'nearest'}],
  [['warning', 'doubted'], undefined],
])('of %j, nearest first, the pick is %j', (kinds, expected) => {
  const spots = kinds.map((kind, i) =>
    knownSpot(kind, {...TALLIES[kind], ...offset(100 * i)}),
  );
  expect(nearestPick(spots, areaOf(spots), DEFAULT_CENTRE)).toEqual(expected);
});

test('a pick is the nearest of all spots, not only of those that loaded', () => {
  const metres = fc.integer({min: -700, max: 700});
  const anyPlace = fc
    .tuple(metres, metres)
    .map(([north, east]) => offset(north, east));
  const anySpot = fc.tuple(anyPlace, fc.constantFrom(...Object.keys(TALLIES)));

  fc.assert(
    fc.property(
      fc.array(anySpot, {minLength: 20, maxLength: 40}),
      anyPlace,
      fc.integer({min: 1, max: 25}),
      (drawn, person, limit) => {
        const all = drawn.map(([place, kind], i) =>
          knownSpot(`${kind}${i}`, {...place, ...TALLIES[kind]}),
        );
        const inside = nearestFirst(all, DEFAULT_CENTRE).filter(spot =>
          isInside(spot, areaOf([]).bounds),
        );
        const loaded = inside.slice(0, limit);
        const pick = nearestPick(
          loaded,
          areaOf(loaded, {truncated: inside.length > limit}),
          person,
        );
        fc.pre(pick !== undefined);

        const eligible =
          pick.mark === 'nearestUsable' ? /verified/ : /verified|unchecked/;
        expect(pick.spotId).toBe(
          nearestFirst(all, person).find(spot => eligible.test(spot.id)).id,
        );
      },
    ),
  );
});
