import {
  type Bounds,
  centreOf,
  geohashCover,
  isTooLarge,
  MAX_AREA_SIDE_M,
  MAX_AREA_SPOTS,
  sidesOf,
  type SpotFilters,
} from '@hitoiki/domain';

import type {Context} from '../context';
import {Refusal} from '../refusal';
import {readListings} from '../spots/read';
import {circle, sharedCells, widen} from './circles';
import type {Ground, Matches} from './store';

const FIRST_RADIUS_M = 180;

export interface AreaQuery extends SpotFilters {
  bounds: Bounds;
  geohashes?: string[];
}

/**
 * Reads outwards from the centre in widening circles. Once a circle holds
 * enough spots, none outside it can be nearer, so the rest is never read.
 */
async function nearestInArea(
  {stores, clock}: Context,
  {bounds, geohashes = geohashCover(bounds), ...filters}: AreaQuery,
  limit: number,
): Promise<Matches> {
  const centre = centreOf(bounds);
  const read = ({cells, radiusM}: Ground) =>
    stores.search.inArea({
      centre,
      radiusM,
      cells: sharedCells(cells, geohashes),
      bounds,
      filters,
      limit,
      onlyIfFull: radiusM !== undefined,
      now: clock.now(),
    });

  const {width, height} = sidesOf(bounds);
  let radiusM = FIRST_RADIUS_M;
  while (2 * radiusM < Math.max(width, height)) {
    const matches = await read(circle(centre, radiusM));
    if (matches.count === limit) return matches;
    radiusM = widen(radiusM, matches.count, limit);
  }
  return read({centre, cells: geohashCover(bounds)});
}

export async function searchArea(context: Context, query: AreaQuery) {
  if (isTooLarge(query.bounds)) {
    throw new Refusal(
      'areaTooLarge',
      `The area's longer side is over ${MAX_AREA_SIDE_M / 1000} km.`,
    );
  }
  const {count, listings} = await nearestInArea(
    context,
    query,
    MAX_AREA_SPOTS + 1,
  );
  return {
    spots: await readListings(context, listings.slice(0, MAX_AREA_SPOTS)),
    truncated: count > MAX_AREA_SPOTS,
  };
}
