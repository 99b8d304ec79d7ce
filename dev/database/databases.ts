import {randomBytes} from 'node:crypto';

import pg from 'pg';

import {connect} from '../../server/src/database/connection';
import {migrateDatabase} from '../../server/src/database/migrations';
import {devSettings} from '../settings';
import {adviceFor} from './advice';

/** Runs a statement about the PostgreSQL server, not about any one's data. */
async function administer(statement: string, values?: unknown[]) {
  const client = new pg.Client({
    connectionString: devSettings.databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (cause) {
    throw new Error(adviceFor(cause, devSettings.databaseUrl), {cause});
  } finally {
    await client.end();
  }
}

/** Returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const {rowCount} = await administer(
    'select from pg_database where datname = $1',
    [name],
  );
  if (!rowCount) {
    await administer(
      `create database ${name} template template0 encoding utf8`,
    );
  }
  const url = new URL(devSettings.databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function createEmptyDatabase() {
  const name = `hitoiki_scratch_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name);
  const pool = await connect(url);
  return {
    name,
    url,
    pool,
    async drop() {
      await pool.end();
      await administer(`drop database ${name} with (force)`);
    },
  };
}

export type ScratchDatabase = Awaited<ReturnType<typeof createEmptyDatabase>>;

export async function createMigratedDatabase(): Promise<ScratchDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.pool);
  return database;
}

export async function emptyTables(pool: pg.Pool): Promise<void> {
  const {rows} = await pool.query<{tablename: string}>(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  await pool.query(`truncate ${rows.map(row => row.tablename).join()}`);
}
