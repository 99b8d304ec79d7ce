import type pg from 'pg';

import {connect} from './database/connection';
import {requireMigrated} from './database/migrations';
import {adminSettings, readSettings} from './settings';

type Work = (pool: pg.Pool) => Promise<void>;

/** Runs an admin command on the database that the settings name. */
export async function withDatabase(work: Work): Promise<void> {
  const pool = await connect(readSettings(adminSettings).DATABASE_URL);
  try {
    await work(pool);
  } finally {
    await pool.end();
  }
}

export function withMigratedDatabase(work: Work): Promise<void> {
  return withDatabase(async pool => {
    await requireMigrated(pool);
    await work(pool);
  });
}
