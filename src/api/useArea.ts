import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {Bounds, SpotFilters} from '@hitoiki/domain';

import {type Area, type AreaResult, recallArea} from './areas';
import {queryKeys} from './queryKeys';
import {useApi} from './useApi';
import {useCachedAreas} from './useCachedAreas';
import {useListLoader} from './useListLoader';

/** Until the server has answered, and if it never does, the cache answers. */
export function useArea(bounds: Bounds, filters: SpotFilters) {
  const api = useApi();
  const load = useListLoader();
  const queryClient = useQueryClient();
  const areas = useCachedAreas();

  const {data, isError, isFetching, refetch} = useQuery({
    queryKey: queryKeys.area(bounds, filters),
    queryFn: async ({signal}): Promise<Area> => ({
      ...(await load(api.area(bounds, filters, signal))),
      bounds,
      filters,
    }),
  });

  const result = useMemo((): AreaResult | undefined => {
    if (data) return {...data, source: data};
    const recalled = recallArea(areas, bounds, filters);
    if (recalled || !isError) return recalled;
    // Nothing is known of this place, so the last area stays.
    return areas[0] && recallArea(areas, areas[0].bounds, filters);
  }, [areas, bounds, data, filters, isError]);

  return {
    result,
    isFetching,
    hasFailed: isError && !isFetching,
    refetch,
    /** New bounds load by themselves. This reloads them if they are not new. */
    refresh: (next: Bounds) =>
      queryClient.invalidateQueries(
        {
          queryKey: queryKeys.area(next, filters),
          exact: true,
        },
        {cancelRefetch: false},
      ),
  };
}
