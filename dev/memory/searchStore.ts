import {
  isInside,
  matchesFilters,
  matchesWords,
  metresBetween,
  nearestFirst,
} from '@hitoiki/domain';

import type {AnyQuery, SearchStore} from '../../server/src/search/store';
import {isVisible} from '../../server/src/spots/record';
import type {SpotRecord} from '../../server/src/spots/store';
import {isDue} from '../../server/src/votes/judge';
import {storedListing} from './spotStores';
import type {Tables} from './tables';

function answers(spot: SpotRecord, query: AnyQuery): boolean {
  const {centre, cells, radiusM, bounds, filters, words} = query;
  return (
    isVisible(spot) &&
    (!bounds || isInside(spot, bounds)) &&
    (!filters || matchesFilters(spot, filters)) &&
    (!radiusM || metresBetween(centre, spot) <= radiusM) &&
    (!cells || cells.some(cell => spot.geohash.startsWith(cell))) &&
    (!words || matchesWords(spot, words))
  );
}

export function searchStore({spots}: Tables): SearchStore {
  async function nearest(
    query: AnyQuery,
    passes = (_spot: SpotRecord) => true,
  ) {
    const all = spots
      .where(spot => answers(spot, query) && passes(spot))
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    const matches = nearestFirst(all, query.centre).slice(0, query.limit);
    const isWithheld = query.onlyIfFull && matches.length < query.limit;
    return {
      count: matches.length,
      listings: isWithheld
        ? []
        : matches.map(spot => storedListing(spot, query.now)),
    };
  }

  return {
    inArea: nearest,
    withWordsNearby: nearest,
    withWordsAnywhere: nearest,
    maybeVerified: query =>
      nearest(
        query,
        spot => spot.status === 'verified' || isDue(spot, query.now),
      ),
  };
}
