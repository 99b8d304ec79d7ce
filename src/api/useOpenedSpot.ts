import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {viewerAtom} from '@/atoms/account';
import {useServices} from '@/services/useServices';

import {failureOf} from './failure';
import {type OpenedSpot, toOpenedSpot} from './openedSpot';
import {queryKeys} from './queryKeys';
import {cachedSpots, dropListedSpot, updateListedSpots} from './spotCache';
import {useApi} from './useApi';

/** Starts from what a list knew. The data is null once the spot is gone. */
export function useOpenedSpot(spotId: string) {
  const api = useApi();
  const {clock} = useServices();
  const queryClient = useQueryClient();
  const viewer = useAtomValue(viewerAtom);

  return useQuery<OpenedSpot | null | undefined>({
    queryKey: queryKeys.detail(spotId, viewer),
    async queryFn({signal}) {
      try {
        const opened = toOpenedSpot(
          await api.spot(spotId, signal),
          clock.now(),
        );
        updateListedSpots(queryClient, [opened.spot]);
        return opened;
      } catch (error) {
        if (failureOf(error) !== 'notFound') throw error;
        dropListedSpot(queryClient, spotId);
        void queryClient.invalidateQueries({
          queryKey: queryKeys.favourites(viewer),
        });
        return null;
      }
    },
    initialData() {
      const spot = cachedSpots(queryClient).get(spotId);
      return spot && {spot, myVote: null};
    },
    // Signing in changes the key, and must not empty the screen.
    placeholderData: previous =>
      previous && {spot: previous.spot, myVote: null},
  });
}
