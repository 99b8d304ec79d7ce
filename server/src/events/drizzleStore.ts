import {lte} from 'drizzle-orm';

import type {Database} from '../database/connection';
import type {EventStore} from './store';
import {events} from './tables';

export function drizzleEventStore(db: Database): EventStore {
  return {
    async insert(records) {
      await db.insert(events).values(records);
    },
    async removeUpTo(time) {
      await db.delete(events).where(lte(events.receivedAt, time));
    },
  };
}
