import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {viewerAtom} from '@/atoms/account';

import type {KnownSpot, KnownSpots} from './knownSpot';
import {queryKeys} from './queryKeys';
import {useApi} from './useApi';
import {useListLoader} from './useListLoader';

export interface Favourites extends KnownSpots {
  unlistedIds: string[];
}

export function useFavourites() {
  const api = useApi();
  const load = useListLoader();
  const viewer = useAtomValue(viewerAtom);
  return useQuery<Favourites>({
    queryKey: queryKeys.favourites(viewer),
    queryFn: ({signal}) => load(api.favourites(signal)),
    enabled: viewer !== null,
    // Every spot's heart reads this list, and must not reload it.
    refetchOnMount: false,
  });
}

type Change = {add: KnownSpot} | {removeId: string};

function after(favourites: Favourites, change: Change): Favourites {
  const id = 'add' in change ? change.add.id : change.removeId;
  const others = favourites.spots.filter(spot => spot.id !== id);
  return {
    ...favourites,
    spots: 'add' in change ? [change.add, ...others] : others,
    unlistedIds: favourites.unlistedIds.filter(other => other !== id),
  };
}

export function useChangeFavourites() {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.favourites(useAtomValue(viewerAtom));

  return useMutation({
    mutationKey: queryKey,
    // Quick taps must reach the server in the order they were made.
    scope: {id: 'favourites'},
    mutationFn: (change: Change) =>
      'add' in change
        ? api.addFavourite(change.add.id)
        : api.removeFavourite(change.removeId),
    async onMutate(change) {
      await queryClient.cancelQueries({queryKey});
      const before = queryClient.getQueryData<Favourites>(queryKey);
      queryClient.setQueryData(queryKey, before && after(before, change));
      return {before};
    },
    onError(_error, _change, optimistic) {
      // After a 401 the list is gone, and must not come back.
      queryClient.setQueryData<Favourites>(
        queryKey,
        shown => shown && optimistic?.before,
      );
    },
    onSettled() {
      const isLast = queryClient.isMutating({mutationKey: queryKey}) === 1;
      if (isLast) void queryClient.invalidateQueries({queryKey});
    },
  }).mutate;
}
