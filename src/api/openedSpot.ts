import type {QueryClient} from '@tanstack/react-query';

import type {MyVote, Spot, SpotDetail} from '@hitoiki/domain';

import {type KnownSpot, toKnownSpot} from './knownSpot';
import {queryKeys} from './queryKeys';
import {updateListedSpots} from './spotCache';

/** What only the spot's own route tells, and so is missing offline. */
export type SpotExtras = Omit<SpotDetail, keyof Spot | 'myVote'>;

export interface OpenedSpot {
  spot: KnownSpot;
  myVote: MyVote | null;
  extras?: SpotExtras;
}

export function toOpenedSpot(detail: SpotDetail, now: number): OpenedSpot {
  const {
    myVote,
    visibility,
    votes,
    alternative,
    comments,
    commentsCursor,
    editableUntil,
    ...spot
  } = detail;
  return {
    spot: toKnownSpot(spot, now),
    myVote,
    extras: {
      visibility,
      votes,
      alternative,
      comments,
      commentsCursor,
      editableUntil,
    },
  };
}

/** Shows a changed spot at once, on its own screen and in every list. */
export function showEverywhere(
  queryClient: QueryClient,
  viewer: string | null,
  opened: OpenedSpot,
) {
  queryClient.setQueryData(queryKeys.detail(opened.spot.id, viewer), opened);
  updateListedSpots(queryClient, [opened.spot]);
}
