import {type QueryClient, skipToken, useQuery} from '@tanstack/react-query';
import {atom} from 'jotai';

import type {KnownSpot} from './knownSpot';
import {queryKeys} from './queryKeys';

/**
 * The spot that was just posted, or chosen in a search. The map shows it
 * whatever the filters say. It is a cached list, so that votes reach it.
 */
export function setSpotlight(queryClient: QueryClient, spot: KnownSpot | null) {
  queryClient.setQueryData(queryKeys.spotlight, {spots: spot ? [spot] : []});
}

export function useSpotlight(): KnownSpot | undefined {
  return useQuery<{spots: KnownSpot[]}>({
    queryKey: queryKeys.spotlight,
    queryFn: skipToken,
  }).data?.spots[0];
}

const lastDestinationAtom = atom<KnownSpot | null>(null);

/** Setting it sends the map to a spot and spotlights it, even a second time. */
export const mapDestinationAtom = atom(
  get => get(lastDestinationAtom),
  (_get, set, spot: KnownSpot) => set(lastDestinationAtom, {...spot}),
);
