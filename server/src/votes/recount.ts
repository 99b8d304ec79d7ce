import {type Spot, VOTE_WINDOW_MS} from '@hitoiki/domain';

import type {SpotRecord} from '../spots/store';
import type {FeatureStores} from '../stores';
import {judge} from './judge';

export function recentVotesOn(
  stores: FeatureStores,
  spotIds: string[],
  now: number,
) {
  return stores.votes.castAfter(spotIds, now - VOTE_WINDOW_MS);
}

export async function withFreshCounts<AnySpot extends Spot>(
  stores: FeatureStores,
  spots: AnySpot[],
  now: number,
): Promise<AnySpot[]> {
  if (spots.length === 0) return [];
  const votes = await recentVotesOn(
    stores,
    spots.map(spot => spot.id),
    now,
  );
  return spots.map(spot => ({
    ...spot,
    ...judge(votes.get(spot.id) ?? [], now),
  }));
}

/** The spots must be locked, or a vote cast meanwhile could go uncounted. */
export async function recount(
  tx: FeatureStores,
  lockedSpots: SpotRecord[],
  now: number,
): Promise<SpotRecord[]> {
  const recounted = await withFreshCounts(tx, lockedSpots, now);
  for (const spot of recounted) await tx.spots.update(spot);
  return recounted;
}
