import type pg from 'pg';

import {
  drizzleCodeStore,
  drizzleSessionStore,
  drizzleUserStore,
} from '../accounts/drizzleStore';
import {drizzleCommentStore} from '../comments/drizzleStore';
import {drizzleContributionStore} from '../contributions/drizzleStore';
import {drizzleDailyJobStore} from '../dailyJob/drizzleStore';
import {drizzleEventStore} from '../events/drizzleStore';
import {drizzleFavouriteStore} from '../favourites/drizzleStore';
import {drizzleReportStore} from '../reports/drizzleStore';
import {drizzleSearchStore} from '../search/drizzleStore';
import {drizzleSpotStore} from '../spots/drizzleStore';
import type {FeatureStores, Stores} from '../stores';
import {drizzleSuggestionStore} from '../suggestions/drizzleStore';
import {drizzleVoteStore} from '../votes/drizzleStore';
import {type Database, databaseOn} from './connection';
import {isDatabaseAway, NoConnection} from './errors';

function featureStoresOn(db: Database): FeatureStores {
  return {
    codes: drizzleCodeStore(db),
    comments: drizzleCommentStore(db),
    contributions: drizzleContributionStore(db),
    dailyJob: drizzleDailyJobStore(db),
    events: drizzleEventStore(db),
    favourites: drizzleFavouriteStore(db),
    reports: drizzleReportStore(db),
    search: drizzleSearchStore(db),
    sessions: drizzleSessionStore(db),
    spots: drizzleSpotStore(db),
    suggestions: drizzleSuggestionStore(db),
    users: drizzleUserStore(db),
    votes: drizzleVoteStore(db),
  };
}

export function createDrizzleStores(pool: pg.Pool): Stores {
  // Kept per connection, so that transactions reuse their prepared statements.
  const storesOf = new WeakMap<pg.PoolClient, FeatureStores>();

  return {
    ...featureStoresOn(databaseOn(pool)),

    async transaction(work) {
      const client = await pool.connect().catch((cause: unknown) => {
        throw new NoConnection('The database cannot be reached.', {cause});
      });
      let isBroken = false;
      try {
        const db = databaseOn(client);
        const stores = storesOf.get(client) ?? featureStoresOn(db);
        storesOf.set(client, stores);
        return await db.transaction(() => work(stores));
      } catch (error) {
        isBroken = isDatabaseAway(error);
        throw error;
      } finally {
        client.release(isBroken);
      }
    },
  };
}
