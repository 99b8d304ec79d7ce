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
import {circle, FIRST_RADIUS_M, sharedCells, widen} from './circles';
import type {Hit} from './store';

export interface AreaQuery extends SpotFilters {
  bounds: Bounds;
  geohashes?: string[];
}

/**
 * Reads outwards from the centre in widening circles. Once a circle holds
 * enough spots, none outside it can be nearer, so the rest is never read.
 */
async function nearestInArea(
  {stores}: Context,
  {bounds, geohashes = geohashCover(bounds), ...filters}: AreaQuery,
  limit: number,
): Promise<Hit[]> {
  const centre = centreOf(bounds);
  const read = (ground: {cells: string[]; radiusM?: number}) =>
    stores.search.nearest({
      ...ground,
      cells: sharedCells(ground.cells, geohashes),
      centre,
      bounds,
      filters,
      limit,
    });

  const {width, height} = sidesOf(bounds);
  let radiusM = FIRST_RADIUS_M;
  while (2 * radiusM < Math.max(width, height)) {
    const hits = await read(circle(centre, radiusM));
    if (hits.length === limit) return hits;
    radiusM = widen(radiusM, hits.length, limit);
  }
  return read({cells: geohashCover(bounds)});
}

export async function searchArea(context: Context, query: AreaQuery) {
  if (isTooLarge(query.bounds)) {
    throw new Refusal(
      'areaTooLarge',
      `The area's longer side is over ${MAX_AREA_SIDE_M / 1000} km.`,
    );
  }
  const hits = await nearestInArea(context, query, MAX_AREA_SPOTS + 1);
  return {
    hits: hits.slice(0, MAX_AREA_SPOTS),
    truncated: hits.length > MAX_AREA_SPOTS,
  };
}
