import {foldText} from '@hitoiki/domain';

import {categoryColumns, requireColumns} from './headers';
import type {Where} from './options';
import {
  cellOf,
  type Column,
  listed,
  type Row,
  type Sheet,
  textOf,
} from './sheet';

interface Count {
  value: string;
  rows: number;
}

/** The commonest first. */
function countValues(rows: Row[], column: Column): Count[] {
  const counts = new Map<string, Count>();
  for (const row of rows) {
    const value = cellOf(row, column);
    const key = foldText(value);
    const count = counts.get(key) ?? {value, rows: 0};
    count.rows += 1;
    counts.set(key, count);
  }
  return [...counts.values()].sort((a, b) => b.rows - a.rows);
}

const forShell = (text: string) =>
  /^[\p{L}\p{N}_=・-]+$/u.test(text)
    ? text
    : `'${text.replaceAll("'", `'\\''`)}'`;

/** Each value with its count, as the option that takes it. */
export function describeChoices(rows: Row[], columns: Column[]): string {
  const blocks = columns.map(column =>
    listed(
      countValues(rows, column).map(
        ({value, rows}) =>
          `  --where ${forShell(`${column.header}=${value}`)}  (${rows} ${rows === 1 ? 'row' : 'rows'})`,
      ),
      '\n',
    ),
  );
  return [...new Set(blocks)].join('\n');
}

/** The category columns in which the rows differ, apart from the settled ones. */
export function mixedCategories(
  headers: string[],
  rows: Row[],
  settled: Column[],
): Column[] {
  return categoryColumns(headers).filter(
    column =>
      !settled.some(({index}) => index === column.index) &&
      countValues(rows, column).length > 1,
  );
}

/** A row must have one of the values given for each column. */
export function selectRows({headers, rows}: Sheet, wheres: Where[]) {
  const matchesByColumn = new Map<string, Set<Row>>();
  const columns = wheres.flatMap(([header, value]) => {
    const named = requireColumns(headers, header, '--where');
    const wanted = foldText(textOf(value));
    const matches = rows.filter(row =>
      named.some(column => foldText(cellOf(row, column)) === wanted),
    );
    if (matches.length === 0) {
      throw new Error(
        `No row has "${value}" in ${header}. The choices are:\n${describeChoices(rows, named)}`,
      );
    }
    const key = named.map(column => column.index).join();
    matchesByColumn.set(
      key,
      new Set([...(matchesByColumn.get(key) ?? []), ...matches]),
    );
    return named;
  });

  const allMatches = [...matchesByColumn.values()];
  return {
    columns,
    rows: rows.filter(row => allMatches.every(matches => matches.has(row))),
  };
}
