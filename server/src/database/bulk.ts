import {getTableColumns, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgTable} from 'drizzle-orm/pg-core';

import type {Database} from './connection';

/** Sends each column as one array: `values()` takes far longer to build. */
export async function insertMany<Table extends PgTable>(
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
      column.mapToDriverValue(row[key]),
    );
    return sql`unnest(${sql.param(values)}::text[])::${sql.raw(column.getSQLType())}`;
  });
  await db.execute(
    sql`insert into ${table} ${names} select ${sql.join(arrays, sql`, `)}`,
  );
}
