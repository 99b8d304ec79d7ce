import {type ListedSpot, toListedSpot} from '@hitoiki/domain';

import type {Caller, Context} from '../context';
import {found} from '../refusal';
import type {FeatureStores} from '../stores';
import {isDue} from '../votes/judge';
import {judgeSpots} from '../votes/recount';
import {isVisible, publicSpot} from './record';
import type {SpotRecord} from './store';

/**
 * The one way in which spots reach a reply. Any whose stored counts hold an
 * expired vote are counted afresh, so no reply depends on the daily job.
 */
export async function readSpots(
  {stores, clock}: Context,
  ids: string[],
): Promise<SpotRecord[]> {
  if (ids.length === 0) return [];
  const stored = await stores.spots.find(ids);
  const now = clock.now();
  const dueIds = stored.filter(spot => isDue(spot, now)).map(spot => spot.id);
  const fresh = byId(await judgeSpots(stores, dueIds, now));
  const spots = byId(stored.map(spot => ({...spot, ...fresh.get(spot.id)})));
  return ids.flatMap(id => spots.get(id) ?? []);
}

export function byId<Item extends {id: string}>(items: Item[]) {
  return new Map(items.map(item => [item.id, item]));
}

export async function listSpots(
  context: Context,
  ids: string[],
): Promise<ListedSpot[]> {
  const spots = await readSpots(context, ids);
  return spots.filter(isVisible).map(publicSpot).map(toListedSpot);
}

/** A hidden spot is there for moderators only. */
export async function readSpotAs(
  context: Context,
  caller: Caller | undefined,
  id: string,
): Promise<SpotRecord> {
  const spots = await readSpots(context, [id]);
  return found(
    spots.find(spot => isVisible(spot) || caller?.isModerator),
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
