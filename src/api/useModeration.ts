import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import type {Page} from '@hitoiki/domain';

import {viewerAtom} from '@/atoms/account';

import {queryKeys} from './queryKeys';
import type {QueueName} from './routes';
import {useApi} from './useApi';

export function useQueue<Name extends QueueName>(name: Name) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.queue(name, useAtomValue(viewerAtom)),
    queryFn: ({pageParam, signal}) => api.queue(name, pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: queue => queue.pages.flatMap(page => page.items),
  });
}

export function useModerate() {
  const queryClient = useQueryClient();
  const queues = {queryKey: queryKeys.everyQueue};

  return useMutation({
    mutationFn: useApi().moderate,
    onSuccess(_outcome, {id}) {
      queryClient.setQueriesData<InfiniteData<Page<{id: string}>>>(
        queues,
        queue =>
          queue && {
            ...queue,
            pages: queue.pages.map(page => ({
              ...page,
              items: page.items.filter(item => item.id !== id),
            })),
          },
      );
      void queryClient.invalidateQueries({queryKey: queryKeys.everySpotList});
    },
    // One decision can settle other items, and so can another moderator.
    onSettled: () => void queryClient.invalidateQueries(queues),
  });
}
