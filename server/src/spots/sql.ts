import {and, isNull, type SQL, sql, type SQLWrapper} from 'drizzle-orm';

import type {StoredListing} from './store';
import {spots} from './tables';

/**
 * The visible spots in each `cell` of an array of geohash prefixes. `offset 0`
 * makes the planner read each as a range of the index. Left to itself, it
 * misjudges the ranges and scans the table.
 */
export function spotsInCells(cells: SQLWrapper, ...indexTests: SQL[]) {
  return sql`unnest(${cells}::text[]) as cell, lateral (
    select ctid, * from ${spots}
    where ${spots.geohash} ~>=~ cell and ${spots.geohash} ~<~ (cell || '~')
      and ${and(isNull(spots.hiddenBy), ...indexTests)}
    offset 0) as ${spots}`;
}

const DUE_MARK = '*';

/**
 * The listings of the rows that an array of values picks, in its order: a line
 * each, marked if due at `now`. As one value of bytes, they cost Node far less
 * than as rows of text.
 */
export function listingLines(column: SQLWrapper, values: SQL, now: SQLWrapper) {
  const line = sql`
    select case when ${spots.recountAt} <= ${now}
      then ${DUE_MARK} || ${spots.listing} else ${spots.listing} end
    from ${spots} where ${column} = wanted and ${isNull(spots.hiddenBy)}`;
  return sql<Buffer | null>`(
    select string_agg(textsend((${line})), e'\\n')
    from unnest(${values}) as wanted)`;
}

export function splitListings(
  lines: Buffer | null | undefined,
): StoredListing[] {
  const listings = [];
  for (let start = 0; lines && start < lines.length;) {
    const isDue = lines[start] === DUE_MARK.charCodeAt(0);
    const lineBreak = lines.indexOf('\n'.charCodeAt(0), start);
    const end = lineBreak < 0 ? lines.length : lineBreak;
    listings.push({
      isDue,
      json: lines.subarray(isDue ? start + 1 : start, end),
    });
    start = end + 1;
  }
  return listings;
}
