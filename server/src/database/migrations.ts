import {readMigrationFiles} from 'drizzle-orm/migrator';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';

import {MIGRATIONS_FOLDER} from '../paths';
import {databaseOn} from './connection';

const config = {migrationsFolder: MIGRATIONS_FOLDER};
const NO_SUCH_TABLE = '42P01';

export function migrateDatabase(pool: pg.Pool): Promise<void> {
  return migrate(databaseOn(pool), config);
}

async function countApplied(pool: pg.Pool): Promise<number> {
  try {
    const {rows} = await pool.query('select from drizzle.__drizzle_migrations');
    return rows.length;
  } catch (error) {
    if ((error as pg.DatabaseError).code === NO_SUCH_TABLE) return 0;
    throw error;
  }
}

export async function requireMigrated(pool: pg.Pool): Promise<void> {
  if ((await countApplied(pool)) < readMigrationFiles(config).length) {
    throw new Error(
      'The database is not migrated. Run: npm run admin -- migrate',
    );
  }
}
