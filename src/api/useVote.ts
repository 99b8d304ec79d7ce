import {useMutation, useQueryClient} from '@tanstack/react-query';
import {atom, useAtom, useAtomValue, useStore} from 'jotai';

import {VOTE_WAIT_MS, type VoteChoice} from '@hitoiki/domain';

import {viewerAtom} from '@/atoms/account';
import {noteEventAtom} from '@/atoms/analytics';
import {tripAtom} from '@/atoms/trip';
import {considerReviewAtom} from '@/atoms/usage';
import {useServices} from '@/services/useServices';

import {type OpenedSpot, showEverywhere, toOpenedSpot} from './openedSpot';
import {queryKeys} from './queryKeys';
import {useApi} from './useApi';
import {withVote} from './withVote';

/** By spot id. It outlives the screen, so leaving does not end a wait. */
const waitEndsAtom = atom<Record<string, number>>({});

export function useVote(opened: OpenedSpot) {
  const api = useApi();
  const {clock, haptics} = useServices();
  const queryClient = useQueryClient();
  const store = useStore();
  const viewer = useAtomValue(viewerAtom);
  const [waitEnds, setWaitEnds] = useAtom(waitEndsAtom);

  const spotId = opened.spot.id;
  const details = {queryKey: queryKeys.everyDetailOf(spotId)};
  const waitFor = (ms: number) =>
    setWaitEnds(ends => ({...ends, [spotId]: clock.now() + ms}));

  const {mutate, isPending} = useMutation({
    mutationFn: (choice: VoteChoice) => api.vote(spotId, choice),
    async onMutate(choice) {
      haptics.confirm();
      waitFor(VOTE_WAIT_MS);
      await queryClient.cancelQueries(details);
      showEverywhere(
        queryClient,
        viewer,
        withVote(opened, choice, clock.now()),
      );
      return {rollBack: () => showEverywhere(queryClient, viewer, opened)};
    },
    async onSuccess(detail, choice) {
      await queryClient.cancelQueries(details);
      showEverywhere(queryClient, viewer, toOpenedSpot(detail, clock.now()));
      // The server's own wait began only when the vote reached it.
      waitFor(VOTE_WAIT_MS);
      if (choice === 'none') return;
      if (store.get(tripAtom)?.spotId === spotId) store.set(tripAtom, null);
      store.set(noteEventAtom, 'voted');
      store.set(considerReviewAtom);
    },
    onError(_error, _choice, optimistic) {
      optimistic?.rollBack();
      waitFor(0);
      // A vote that timed out may have arrived all the same.
      void queryClient.invalidateQueries(details);
    },
  });

  return {
    vote: mutate,
    isSending: isPending,
    waitEndsAt: waitEnds[spotId] ?? 0,
  };
}
