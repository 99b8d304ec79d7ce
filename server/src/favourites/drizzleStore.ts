import {and, desc, eq} from 'drizzle-orm';

import type {Database} from '../database/connection';
import type {FavouriteStore} from './store';
import {favourites} from './tables';

export function drizzleFavouriteStore(db: Database): FavouriteStore {
  return {
    async insert(favourite) {
      await db.insert(favourites).values(favourite);
    },
    async spotIdsOf(userId) {
      const rows = await db
        .select({spotId: favourites.spotId})
        .from(favourites)
        .where(eq(favourites.userId, userId))
        .orderBy(desc(favourites.createdAt));
      return rows.map(row => row.spotId);
    },
    async remove({userId, spotId}) {
      await db
        .delete(favourites)
        .where(
          and(eq(favourites.userId, userId), eq(favourites.spotId, spotId)),
        );
    },
  };
}
