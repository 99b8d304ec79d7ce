import {and, eq, isNotNull, sql} from 'drizzle-orm';
import type pg from 'pg';

import {insertMany} from '../database/bulk';
import {type Database, databaseOn} from '../database/connection';
import {drizzleSpotStore} from '../spots/drizzleStore';
import {spotsInCells} from '../spots/sql';
import {spots} from '../spots/tables';
import type {ImportStore, Neighbour} from './store';
import {importedRows} from './tables';

function drizzleImportStore(db: Database): ImportStore {
  return {
    async knownKeys(source, keys) {
      const rows = await db
        .select({key: importedRows.key})
        .from(importedRows)
        .where(
          and(
            eq(importedRows.source, source),
            sql`${importedRows.key} = any(${sql.param(keys)})`,
          ),
        );
      return rows.map(row => row.key);
    },
    async neighbours(source, cells) {
      const lengths = [...new Set(cells.map(cell => cell.length))];
      const wanted = sql`cell, ${spots.id}, ${spots.name}, ${spots.lat}, ${spots.lng}`;
      const isForeign = sql`${spots.source} is distinct from ${source}`;
      // The geohash index holds only visible spots, so hidden ones come apart.
      const {rows} = await db.execute<Pick<Neighbour, keyof Neighbour>>(sql`
        select ${wanted}
        from ${spotsInCells(sql.param(cells))}
        where ${isForeign}
        union all
        select ${wanted}
        from ${spots}, unnest(${sql.param(lengths)}::int[]) as length,
          left(${spots.geohash}, length) as cell
        where cell = any(${sql.param(cells)})
          and ${isNotNull(spots.hiddenBy)} and ${isForeign}`);
      return rows;
    },
    insertSpots: drizzleSpotStore(db).insert,
    insertLinks: (source, links) =>
      insertMany(
        db,
        importedRows,
        links.map(({key, spotId}) => ({key, source, spotId})),
      ),
    async refreshStatistics() {
      await db.execute(sql`analyze ${spots}, ${importedRows}`);
    },
  };
}

/** Runs the work in one transaction, once every other import has ended. */
export function importTransaction<Result>(
  pool: pg.Pool,
  work: (store: ImportStore) => Promise<Result>,
): Promise<Result> {
  return databaseOn(pool).transaction(async db => {
    await db.execute(sql`lock table ${importedRows} in exclusive mode`);
    return work(drizzleImportStore(db));
  });
}
