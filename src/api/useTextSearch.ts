import {
  keepPreviousData,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useMemo} from 'react';

import {
  matchesWords,
  MAX_SEARCH_RESULTS,
  nearestFirst,
  type Position,
  wordsOf,
} from '@hitoiki/domain';

import {queryKeys} from './queryKeys';
import {cachedSpots} from './spotCache';
import {useApi} from './useApi';
import {useListLoader} from './useListLoader';

/** When the server cannot answer, the spots on the device are searched. */
export function useTextSearch(text: string, near: Position) {
  const api = useApi();
  const load = useListLoader();
  const queryClient = useQueryClient();

  const {data, isError, refetch} = useQuery({
    queryKey: queryKeys.textSearch(text, near),
    queryFn: ({signal}) => load(api.search(text, near, signal)),
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });

  const spots = useMemo(() => {
    if (!isError) return data?.spots;
    const words = wordsOf(text);
    const matches = [...cachedSpots(queryClient).values()].filter(spot =>
      matchesWords(spot, words),
    );
    return matches.length > 0
      ? nearestFirst(matches, near).slice(0, MAX_SEARCH_RESULTS)
      : undefined;
  }, [data, isError, near, queryClient, text]);

  return {spots, hasFailed: isError, refetch};
}
