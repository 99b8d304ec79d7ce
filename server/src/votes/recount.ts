import {VOTE_WINDOW_MS} from '@hitoiki/domain';

import type {Judgement} from '../spots/store';
import type {FeatureStores} from '../stores';
import {judge} from './judge';

export function recentVotesOn(
  stores: FeatureStores,
  spotIds: string[],
  now: number,
) {
  return stores.votes.castAfter(spotIds, now - VOTE_WINDOW_MS);
}

export async function judgeSpots(
  stores: FeatureStores,
  spotIds: string[],
  now: number,
): Promise<(Judgement & {id: string})[]> {
  if (spotIds.length === 0) return [];
  const votes = await recentVotesOn(stores, spotIds, now);
  return spotIds.map(id => ({id, ...judge(votes.get(id) ?? [], now)}));
}

/** The spots must be locked, or a vote cast meanwhile could go uncounted. */
export async function recount(
  tx: FeatureStores,
  lockedSpotIds: string[],
  now: number,
): Promise<void> {
  await tx.spots.saveJudgements(await judgeSpots(tx, lockedSpotIds, now));
}
