import {and, eq, getTableColumns, isNotNull, isNull, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgTable} from 'drizzle-orm/pg-core';
import type pg from 'pg';

import {type Database, databaseOn} from '../database/connection';
import {spots} from '../spots/tables';
import type {ImportStore, Neighbour} from './store';
import {importedRows} from './tables';

/** Sends each column as one array: `values()` takes far longer to build. */
async function insertMany<Table extends PgTable>(
  db: Database,
  table: Table,
  rows: Table['$inferInsert'][],
) {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !column.generatedIdentity,
  );
  const names = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
  const arrays = columns.map(([key, column]) => {
    const values = rows.map((row: Record<string, unknown>) =>
      row[key] === null ? null : column.mapToDriverValue(row[key]),
    );
    return sql`unnest(${sql.param(values)}::text[])::${sql.raw(column.getSQLType())}`;
  });
  await db.execute(
    sql`insert into ${table} ${names} select ${sql.join(arrays, sql`, `)}`,
  );
}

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
        from ${spots}, unnest(${sql.param(cells)}::text[]) as cell
        where ${spots.geohash} ~>=~ cell and ${spots.geohash} ~<~ (cell || '~')
          and ${isNull(spots.hiddenBy)} and ${isForeign}
        union all
        select ${wanted}
        from ${spots}, unnest(${sql.param(lengths)}::int[]) as length,
          left(${spots.geohash}, length) as cell
        where cell = any(${sql.param(cells)})
          and ${isNotNull(spots.hiddenBy)} and ${isForeign}`);
      return rows;
    },
    insertSpots: records => insertMany(db, spots, records),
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
    // The planner overrates the search for neighbours, and would spend several
    // times longer compiling it than running it.
    await db.execute(sql`set local jit = off`);
    return work(drizzleImportStore(db));
  });
}
