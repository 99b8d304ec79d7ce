import {and, desc, eq, isNotNull} from 'drizzle-orm';

import type {Database} from '../database/connection';
import {spots} from '../spots/tables';
import type {FavouriteStore} from './store';
import {favourites} from './tables';

export function drizzleFavouriteStore(db: Database): FavouriteStore {
  return {
    async insert(favourite) {
      await db.insert(favourites).values(favourite);
    },
    of: userId =>
      db
        .select({
          spotId: favourites.spotId,
          isHidden: isNotNull(spots.hiddenBy).mapWith(Boolean),
        })
        .from(favourites)
        .innerJoin(spots, eq(spots.id, favourites.spotId))
        .where(eq(favourites.userId, userId))
        .orderBy(desc(favourites.createdAt)),
    async remove({userId, spotId}) {
      await db
        .delete(favourites)
        .where(
          and(eq(favourites.userId, userId), eq(favourites.spotId, spotId)),
        );
    },
  };
}
