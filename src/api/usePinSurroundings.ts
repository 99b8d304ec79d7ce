import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {
  boundsAround,
  DUPLICATE_RADIUS_M,
  metresBetween,
  NO_FILTERS,
  type Position,
} from '@hitoiki/domain';

import {viewerAtom} from '@/atoms/account';

import type {KnownSpot} from './knownSpot';
import {queryKeys} from './queryKeys';
import {useApi} from './useApi';
import {useListLoader} from './useListLoader';

/** Undefined while it is looked up, and empty when there is no answer. */
export function useAddressAt(pin: Position): string | undefined {
  const api = useApi();
  const {data, isError} = useQuery({
    queryKey: queryKeys.address(pin),
    queryFn: ({signal}) => api.addressAt(pin, signal),
    enabled: useAtomValue(viewerAtom) !== null,
    staleTime: Infinity,
  });
  return data?.address ?? (isError ? '' : undefined);
}

/** The spots near enough to be the same one, whatever the map's filters. */
export function useNeighboursOf(pin: Position): KnownSpot[] {
  const api = useApi();
  const load = useListLoader();
  const {data} = useQuery({
    queryKey: queryKeys.neighbours(pin),
    queryFn: ({signal}) =>
      load(api.area(boundsAround(pin, DUPLICATE_RADIUS_M), NO_FILTERS, signal)),
  });
  return (data?.spots ?? []).filter(
    spot => metresBetween(pin, spot) <= DUPLICATE_RADIUS_M,
  );
}
