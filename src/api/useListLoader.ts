import {useQueryClient} from '@tanstack/react-query';

import type {SpotList} from '@hitoiki/domain';

import {useServices} from '@/services/useServices';

import {type KnownSpots, toKnownSpot} from './knownSpot';
import {cachedSpots, updateListedSpots} from './spotCache';

/**
 * How every list of spots enters the cache. Its news reaches the other lists,
 * and what was learnt while it was on its way, such as a vote, is kept.
 */
export function useListLoader() {
  const queryClient = useQueryClient();
  const {clock} = useServices();

  return async <Reply extends SpotList>(
    request: Promise<Reply>,
  ): Promise<Omit<Reply, 'spots'> & KnownSpots> => {
    const fetchedAt = clock.now();
    const reply = await request;
    const arrivedAt = clock.now();

    const cached = cachedSpots(queryClient);
    const spots = reply.spots.map(listed => {
      const known = cached.get(listed.id);
      const isNewer =
        known && known.fetchedAt > fetchedAt && known.fetchedAt <= arrivedAt;
      return isNewer ? known : toKnownSpot(listed, fetchedAt);
    });
    updateListedSpots(queryClient, spots);
    return {...reply, spots, fetchedAt};
  };
}
