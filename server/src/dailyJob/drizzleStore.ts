import {eq, lte} from 'drizzle-orm';

import type {Database} from '../database/connection';
import type {DailyJobStore} from './store';
import {jobs} from './tables';

const name = 'daily';

export function drizzleDailyJobStore(db: Database): DailyJobStore {
  return {
    async claim(now, retryAt) {
      const {rowCount} = await db
        .insert(jobs)
        .values({name, dueAt: retryAt})
        .onConflictDoUpdate({
          target: jobs.name,
          set: {dueAt: retryAt},
          setWhere: lte(jobs.dueAt, now),
        });
      return rowCount === 1;
    },
    async recordRun(run) {
      await db
        .insert(jobs)
        .values({name, ...run})
        .onConflictDoUpdate({target: jobs.name, set: run});
    },
    async lastRanAt() {
      const [job] = await db.select().from(jobs).where(eq(jobs.name, name));
      return job?.lastRanAt ?? null;
    },
  };
}
