import {boundsAround, NO_FILTERS} from '@hitoiki/domain';

import {areaOf, knownSpot} from '../../dev/testing/knownSpots';
import {offset} from '../../dev/testing/places';
import {recallArea} from './areas';

const {bounds} = areaOf([]);
const SHOPS = {type: 'shop', tags: []};
const plaza = knownSpot('plaza');
const cafe = knownSpot('cafe', {type: 'shop', ...offset(10)});

test('a spot that a newer search left out does not come back from an older one', () => {
  expect(
    recallArea([areaOf([cafe]), areaOf([plaza, cafe])], bounds, NO_FILTERS)
      .spots,
  ).toEqual([cafe]);
});

test.each([{filters: SHOPS}, {truncated: true}])(
  'a newer search with %j proves nothing gone',
  narrow => {
    expect(
      recallArea([areaOf([cafe], narrow), areaOf([plaza])], bounds, NO_FILTERS)
        .spots,
    ).toEqual([plaza, cafe]);
  },
);

test('a filtered search does not vouch for a wider one', () => {
  expect(
    recallArea([areaOf([cafe], {filters: SHOPS})], bounds, NO_FILTERS).source,
  ).toBeUndefined();
  expect(recallArea([areaOf([cafe])], bounds, SHOPS).source).toBeDefined();
});

test('nothing is recalled of a place that was never searched', () => {
  expect(
    recallArea([areaOf([plaza])], boundsAround(offset(9000), 500), NO_FILTERS),
  ).toBeUndefined();
});
