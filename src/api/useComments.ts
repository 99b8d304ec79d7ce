import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {useState} from 'react';

import type {SpotExtras} from './openedSpot';
import {queryKeys} from './queryKeys';
import {useApi} from './useApi';
import {useSubmission} from './useSubmission';

/** The comments that came with the spot, and older ones on demand. */
export function useComments(
  spotId: string,
  {comments, commentsCursor}: SpotExtras,
) {
  const api = useApi();
  const [wantsOlder, setWantsOlder] = useState(false);
  const older = useInfiniteQuery({
    queryKey: queryKeys.olderComments(spotId, commentsCursor),
    queryFn: ({pageParam, signal}) => api.comments(spotId, pageParam, signal),
    initialPageParam: commentsCursor,
    getNextPageParam: page => page.nextCursor,
    enabled: wantsOlder && commentsCursor !== null,
  });

  return {
    comments: [
      ...comments,
      ...(older.data?.pages.flatMap(page => page.items) ?? []),
    ],
    hasOlder: older.data ? older.hasNextPage : commentsCursor !== null,
    isLoading: older.isFetching,
    hasFailed: older.isError,
    loadOlder() {
      setWantsOlder(true);
      void older.fetchNextPage();
    },
  };
}

function useReloadComments(spotId: string) {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({
      queryKey: queryKeys.everythingAbout(spotId),
    });
}

export function usePostComment(spotId: string) {
  const api = useApi();
  const reload = useReloadComments(spotId);
  return useSubmission(
    'commentPosted',
    async ({text}: {text: string}, retryKey) => {
      await api.postComment(spotId, text, retryKey);
      void reload();
    },
  );
}

export function useDeleteComment(spotId: string) {
  const api = useApi();
  const reload = useReloadComments(spotId);
  return useMutation({mutationFn: api.deleteComment, onSuccess: reload}).mutate;
}

export function useHideComment(spotId: string) {
  const api = useApi();
  const reload = useReloadComments(spotId);
  return useMutation({
    mutationFn: (id: string) => api.moderate({on: 'comments', id, act: 'hide'}),
    onSuccess: reload,
  }).mutate;
}
