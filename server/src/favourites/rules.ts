import {type FavouritesReply, MAX_FAVOURITES} from '@hitoiki/domain';

import {lockUser} from '../accounts/lockUser';
import type {Context} from '../context';
import {Refusal} from '../refusal';
import {byId, listSpots, lockVisibleSpot} from '../spots/read';
import type {FavouriteKey} from './store';

export async function listFavourites(
  context: Context,
  userId: string,
): Promise<FavouritesReply> {
  const ids = await context.stores.favourites.spotIdsOf(userId);
  const spots = await listSpots(context, ids);
  const listed = byId(spots);
  return {spots, unlistedIds: ids.filter(id => !listed.has(id))};
}

export function addFavourite({stores, clock}: Context, key: FavouriteKey) {
  return stores.transaction(async tx => {
    await lockUser(tx, key.userId);
    await lockVisibleSpot(tx, key.spotId);
    const ids = await tx.favourites.spotIdsOf(key.userId);
    if (ids.includes(key.spotId)) return;
    if (ids.length >= MAX_FAVOURITES) {
      const message = `The limit is ${MAX_FAVOURITES} favourites.`;
      throw new Refusal('tooManyFavourites', message);
    }
    await tx.favourites.insert({...key, createdAt: clock.now()});
  });
}

export function removeFavourite({stores}: Context, key: FavouriteKey) {
  return stores.favourites.remove(key);
}
