import type {QueryClient} from '@tanstack/react-query';

import {
  type Bounds,
  centreOf,
  isInside,
  matchesFilters,
  MAX_AREA_SPOTS,
  nearestFirst,
  type SpotFilters,
} from '@hitoiki/domain';

import type {KnownSpot, KnownSpots} from './knownSpot';
import {queryKeys} from './queryKeys';

/** Every spot inside the bounds that fits the filters, unless truncated. */
export interface Area extends KnownSpots {
  bounds: Bounds;
  filters: SpotFilters;
  truncated: boolean;
}

/** Newest first. */
export function cachedAreas(queryClient: QueryClient): Area[] {
  return queryClient
    .getQueriesData<Area>({queryKey: queryKeys.everyArea})
    .flatMap(([, area]) => area ?? [])
    .sort((a, b) => b.fetchedAt - a.fetchedAt);
}

function wouldList(area: Area, spot: KnownSpot): boolean {
  return (
    !area.truncated &&
    isInside(spot, area.bounds) &&
    matchesFilters(spot, area.filters)
  );
}

/** The areas' spots, without those that a newer search showed to be gone. */
export function survivingSpots(areas: Area[]): KnownSpot[] {
  const spots = new Map<string, KnownSpot>();
  areas.forEach((area, age) => {
    const newer = areas.slice(0, age);
    for (const spot of area.spots) {
      const isSettled =
        spots.has(spot.id) || newer.some(other => wouldList(other, spot));
      if (!isSettled) spots.set(spot.id, spot);
    }
  });
  return [...spots.values()];
}

function isAtLeastAsWide(wide: SpotFilters, narrow: SpotFilters): boolean {
  return (
    (!wide.type || wide.type === narrow.type) &&
    (!wide.condition || wide.condition === narrow.condition) &&
    wide.tags.every(tag => narrow.tags.includes(tag))
  );
}

export interface AreaResult extends KnownSpots {
  /** The search that vouches for these being all the spots, if one does. */
  source: Area | undefined;
}

/** What the cached areas, newest first, can tell of a search with no reply. */
export function recallArea(
  areas: Area[],
  bounds: Bounds,
  filters: SpotFilters,
): AreaResult | undefined {
  const inside = survivingSpots(areas).filter(spot => isInside(spot, bounds));
  if (inside.length === 0) return undefined;

  const centre = centreOf(bounds);
  const fitting = inside.filter(spot => matchesFilters(spot, filters));
  return {
    spots: nearestFirst(fitting, centre).slice(0, MAX_AREA_SPOTS),
    fetchedAt: Math.min(...inside.map(spot => spot.fetchedAt)),
    source: areas.find(
      area =>
        isInside(centre, area.bounds) && isAtLeastAsWide(area.filters, filters),
    ),
  };
}
