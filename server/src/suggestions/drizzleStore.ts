import {and, eq, getTableColumns, gt} from 'drizzle-orm';

import {authorColumns, users} from '../accounts/tables';
import type {Database} from '../database/connection';
import type {SuggestionStore} from './store';
import {suggestions} from './tables';

export function drizzleSuggestionStore(db: Database): SuggestionStore {
  const {id, state, serial, userId} = suggestions;
  return {
    async insert(suggestion) {
      await db.insert(suggestions).values(suggestion);
    },
    find: async wanted =>
      (await db.select().from(suggestions).where(eq(id, wanted)))[0],
    open: ({cursor = 0, limit}) =>
      db
        .select({...getTableColumns(suggestions), author: authorColumns})
        .from(suggestions)
        .leftJoin(users, eq(users.id, userId))
        .where(and(eq(state, 'open'), gt(serial, cursor)))
        .orderBy(serial)
        .limit(limit),
    async decide(decided, decision) {
      await db.update(suggestions).set(decision).where(eq(id, decided));
    },
  };
}
