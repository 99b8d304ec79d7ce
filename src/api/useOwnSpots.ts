import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {viewerAtom} from '@/atoms/account';

import {queryKeys} from './queryKeys';
import {useApi} from './useApi';
import {useListLoader} from './useListLoader';

export function useOwnSpots() {
  const api = useApi();
  const load = useListLoader();
  const viewer = useAtomValue(viewerAtom);
  return useQuery({
    queryKey: queryKeys.ownSpots(viewer),
    queryFn: ({signal}) => load(api.ownSpots(signal)),
    enabled: viewer !== null,
  });
}
