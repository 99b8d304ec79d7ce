import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import pg from 'pg';

import {SECOND_MS} from '@hitoiki/domain';

export type Database = NodePgDatabase;

export const POOL_SIZE = 10;
export const REQUEST_QUERY_TIMEOUT_MS = 5 * SECOND_MS;
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;

// Compiling our queries takes far longer than running them. With less memory,
// a text search with many matches would recheck whole pages.
const SESSION_SETTINGS = `set jit = off; set work_mem = '16MB'`;

export async function connect(
  url: string,
  queryTimeoutMs?: number,
): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it.
    onConnect: client => client.query(SESSION_SETTINGS),
  });
  // A lost connection fails its query, and the pool replaces it. It also emits
  // an event, which would end the process if nothing listened.
  const survive = () => {};
  pool
    .on('error', survive)
    .on('connect', client => client.on('error', survive));

  try {
    await pool.query('select 1');
    return pool;
  } catch (cause) {
    await pool.end();
    const {message, code} = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use the database at DATABASE_URL: ${message || code}`,
      {cause},
    );
  }
}

export function databaseOn(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({client, casing: 'snake_case'});
}
