import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

export class NoConnection extends Error {}

// Connection, sign-in, missing database, resources, not ready, shutting down.
const AWAY_STATES = /^(08|28|3D|53|55|57)/;

export function isDatabaseAway(error: unknown): boolean {
  if (error instanceof NoConnection) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const {cause} = error;
  const didAnswer = cause instanceof pg.DatabaseError;
  return !didAnswer || AWAY_STATES.test(cause.code ?? '');
}

/** Drizzle's own error quotes the query's values, which may be personal. */
export function withoutQuery(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
