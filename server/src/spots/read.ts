import type {Caller, Context} from '../context';
import {found} from '../refusal';
import type {FeatureStores} from '../stores';
import {isDue} from '../votes/judge';
import {withFreshCounts} from '../votes/recount';
import {listingOf, parseListing} from './listing';
import {isVisible} from './record';
import type {SpotRecord, StoredListing} from './store';

// Spots reach replies only through these two readers. Both count afresh any
// spot that holds an expired vote, so no reply depends on the daily job.

export async function readListings(
  {stores, clock}: Context,
  listings: StoredListing[],
): Promise<Buffer[]> {
  const due = listings.filter(it => it.isDue).map(it => parseListing(it.json));
  const recounted = await withFreshCounts(stores, due, clock.now());
  return listings.map(listing => {
    const fresh = listing.isDue && recounted.shift();
    return fresh ? Buffer.from(listingOf(fresh)) : listing.json;
  });
}

export async function withoutExpiredVotes(
  stores: FeatureStores,
  spot: SpotRecord,
  now: number,
): Promise<SpotRecord> {
  if (!isDue(spot, now)) return spot;
  const [fresh = spot] = await withFreshCounts(stores, [spot], now);
  return fresh;
}

/** As stored. A hidden spot is there for moderators only. */
export async function findSpotAs(
  {stores}: Context,
  caller: Caller | undefined,
  id: string,
): Promise<SpotRecord> {
  const stored = await stores.spots.find([id]);
  return found(
    stored.find(it => isVisible(it) || caller?.isModerator),
    'spot',
  );
}

/** The second step of a write, after `lockUser`. Hidden spots take none. */
export async function lockVisibleSpot(
  tx: FeatureStores,
  id: string,
): Promise<SpotRecord> {
  return found((await tx.spots.lock([id])).find(isVisible), 'spot');
}

export async function lockAnySpot(
  tx: FeatureStores,
  id: string,
): Promise<SpotRecord> {
  return found((await tx.spots.lock([id]))[0], 'spot');
}
