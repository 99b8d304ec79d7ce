import {pgTable, text} from 'drizzle-orm/pg-core';

import {moment} from '../database/columns';

export const jobs = pgTable('jobs', {
  name: text().primaryKey(),
  dueAt: moment().notNull(),
  lastRanAt: moment(),
});
