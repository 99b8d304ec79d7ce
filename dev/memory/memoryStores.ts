import type {FeatureStores, Stores} from '../../server/src/stores';
import {accountStores} from './accountStores';
import {remarkStores} from './remarkStores';
import {searchStore} from './searchStore';
import {spotStores} from './spotStores';
import {createTables, type Tables} from './tables';

export function createMemoryStores(tables: Tables = createTables()): Stores {
  let job = {dueAt: 0, lastRanAt: null as number | null};

  const stores: FeatureStores = {
    ...accountStores(tables),
    ...spotStores(tables),
    ...remarkStores(tables),
    search: searchStore(tables),
    events: {
      insert: async events => tables.events.insert(...events),
      removeUpTo: async time =>
        tables.events.remove(event => event.receivedAt <= time),
    },
    dailyJob: {
      claim: async now => job.dueAt <= now,
      async recordRun(run) {
        job = run;
      },
      lastRanAt: async () => job.lastRanAt,
    },
  };

  // Transactions take turns, which stands in for locks. Nothing rolls back:
  // every rule refuses before it writes.
  let previous: Promise<unknown> = Promise.resolve();
  return {
    ...stores,
    transaction(work) {
      const result = previous.then(() => work(stores));
      previous = result.catch(() => {});
      return result;
    },
  };
}
