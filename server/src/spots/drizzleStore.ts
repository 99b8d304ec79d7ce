import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  isNotNull,
  lte,
  sql,
} from 'drizzle-orm';

import {toIsoTime} from '@hitoiki/domain';

import {insertMany} from '../database/bulk';
import type {Database} from '../database/connection';
import {listingOf} from './listing';
import {listingLines, splitListings} from './sql';
import type {SpotRecord, SpotStore} from './store';
import {spots} from './tables';

const toRow = (spot: SpotRecord) => ({...spot, listing: listingOf(spot)});

export function drizzleSpotStore(db: Database): SpotStore {
  const {id, serial, createdBy, createdAt, source, ...changeable} =
    getTableColumns(spots);
  const isWanted = sql`${id} = any(${sql.placeholder('ids')})`;

  const find = db.select().from(spots).where(isWanted).prepare('find_spots');
  const lock = db
    .select()
    .from(spots)
    .where(isWanted)
    .orderBy(id)
    .for('no key update')
    .prepare('lock_spots');
  const listings = db
    .select({lines: sql<Buffer | null>`lines`})
    .from(
      sql`${listingLines(id, sql`${sql.placeholder('ids')}::uuid[]`, sql.placeholder('now'))} as listings (lines)`,
    )
    .prepare('spot_listings');
  const update = db
    .update(spots)
    .set(
      Object.fromEntries(
        Object.keys(changeable).map(field => [field, sql.placeholder(field)]),
      ),
    )
    .where(eq(id, sql.placeholder('id')))
    .prepare('update_spot');

  return {
    insert: records => insertMany(db, spots, records.map(toRow)),
    find: ids => find.execute({ids}),
    lock: ids => lock.execute({ids}),
    async listings(ids, now) {
      const [row] = await listings.execute({ids, now: toIsoTime(now)});
      return splitListings(row?.lines);
    },
    async update(spot) {
      await update.execute(toRow(spot));
    },
    hidden: ({cursor = 0, limit}) =>
      db
        .select()
        .from(spots)
        .where(and(isNotNull(spots.hiddenBy), gt(serial, cursor)))
        .orderBy(serial)
        .limit(limit),
    async idsCreatedBy(userId) {
      const rows = await db
        .select({id})
        .from(spots)
        .where(eq(createdBy, userId))
        .orderBy(desc(serial));
      return rows.map(row => row.id);
    },
    async idsDueForRecount(now, limit) {
      const rows = await db
        .select({id})
        .from(spots)
        .where(lte(spots.recountAt, now))
        .orderBy(spots.recountAt)
        .limit(limit);
      return rows.map(row => row.id);
    },
  };
}
