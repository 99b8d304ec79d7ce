import {MAX_FAVOURITES} from '@hitoiki/domain';

import {lockUser} from '../accounts/lockUser';
import type {Context} from '../context';
import {Refusal} from '../refusal';
import {lockVisibleSpot, readListings} from '../spots/read';
import type {FavouriteKey} from './store';

export async function listFavourites(context: Context, userId: string) {
  const {stores, clock} = context;
  const favourites = await stores.favourites.of(userId);
  const listings = await stores.spots.listings(
    favourites.map(it => it.spotId),
    clock.now(),
  );
  return {
    spots: await readListings(context, listings),
    unlistedIds: favourites.filter(it => it.isHidden).map(it => it.spotId),
  };
}

export function addFavourite({stores, clock}: Context, key: FavouriteKey) {
  return stores.transaction(async tx => {
    await lockUser(tx, key.userId);
    await lockVisibleSpot(tx, key.spotId);
    const kept = await tx.favourites.of(key.userId);
    if (kept.some(({spotId}) => spotId === key.spotId)) return;
    if (kept.length >= MAX_FAVOURITES) {
      const message = `The limit is ${MAX_FAVOURITES} favourites.`;
      throw new Refusal('tooManyFavourites', message);
    }
    await tx.favourites.insert({...key, createdAt: clock.now()});
  });
}

export function removeFavourite({stores}: Context, key: FavouriteKey) {
  return stores.favourites.remove(key);
}
