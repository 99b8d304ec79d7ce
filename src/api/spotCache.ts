import type {QueryClient} from '@tanstack/react-query';

import type {KnownSpot, KnownSpots} from './knownSpot';
import {queryKeys} from './queryKeys';

function cachedLists(queryClient: QueryClient) {
  return queryClient.getQueriesData<KnownSpots>({
    queryKey: queryKeys.everySpotList,
  });
}

/** The newest copy of every spot that any cached list holds, by id. */
export function cachedSpots(queryClient: QueryClient): Map<string, KnownSpot> {
  const newest = new Map<string, KnownSpot>();
  for (const [, list] of cachedLists(queryClient)) {
    for (const spot of list?.spots ?? []) {
      newest.set(spot.id, newerOf(spot, newest.get(spot.id)));
    }
  }
  return newest;
}

function newerOf(spot: KnownSpot, other: KnownSpot | undefined): KnownSpot {
  return other && other.fetchedAt > spot.fetchedAt ? other : spot;
}

/** Null removes a spot. Lists that hold none of the spots stay untouched. */
function replaceInLists(
  queryClient: QueryClient,
  replacements: Map<string, KnownSpot | null>,
) {
  for (const [queryKey, list] of cachedLists(queryClient)) {
    if (!list?.spots.some(({id}) => replacements.has(id))) continue;
    const spots = list.spots.flatMap(spot =>
      replacements.has(spot.id) ? (replacements.get(spot.id) ?? []) : spot,
    );
    queryClient.setQueryData(queryKey, {...list, spots});
  }
}

export function updateListedSpots(
  queryClient: QueryClient,
  spots: KnownSpot[],
) {
  replaceInLists(queryClient, new Map(spots.map(spot => [spot.id, spot])));
}

export function dropListedSpot(queryClient: QueryClient, id: string) {
  replaceInLists(queryClient, new Map([[id, null]]));
}
