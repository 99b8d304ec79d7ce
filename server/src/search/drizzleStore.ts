import {
  and,
  arrayContains,
  between,
  eq,
  isNull,
  like,
  lte,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import {
  type Bounds,
  EARTH_RADIUS_M,
  type Position,
  splitAtAntimeridian,
  type SpotFilters,
} from '@hitoiki/domain';

import type {Database} from '../database/connection';
import {charactersOf, spots} from '../spots/tables';
import type {SearchStore, SpotQuery} from './store';

/** Grows with great-circle distance, and is cheaper to sort by. */
function haversineTo({lat, lng}: Position): SQL {
  return sql`(sin(radians(${spots.lat} - ${lat}) / 2) ^ 2
    + cos(radians(${lat})) * cos(radians(${spots.lat}))
    * sin(radians(${spots.lng} - ${lng}) / 2) ^ 2)`;
}

const haversineOf = (metres: number) =>
  Math.sin(metres / EARTH_RADIUS_M / 2) ** 2;

const inBounds = (bounds: Bounds) =>
  and(
    between(spots.lat, bounds.south, bounds.north),
    or(
      ...splitAtAntimeridian(bounds).map(({west, east}) =>
        between(spots.lng, west, east),
      ),
    ),
  );

const passes = ({type, condition, tags}: SpotFilters) =>
  and(
    type && eq(spots.type, type),
    condition && eq(spots.condition, condition),
    tags.length > 0 ? arrayContains(spots.tags, tags) : undefined,
  );

const holds = (word: string) =>
  like(spots.searchText, `%${word.replace(/[\\%_]/g, '\\$&')}%`);

const mayBeVerified = (time: number) =>
  or(eq(spots.status, 'verified'), lte(spots.recountAt, time));

/** The condition that an index serves: by place if it can be, else by text. */
function candidates({cells, words = []}: SpotQuery): SQL {
  return cells
    ? sql`${spots.geohash} ~>=~ cell and ${spots.geohash} ~<~ (cell || '~')`
    : sql`${charactersOf(spots.searchText)} @> ${charactersOf(words.join(''))}`;
}

export function drizzleSearchStore(db: Database): SearchStore {
  return {
    async nearest(query) {
      const {centre, limit, cells, radiusM, bounds, filters} = query;
      const {words = [], mayBeVerifiedAt} = query;
      const distance = haversineTo(centre);
      const conditions = and(
        candidates(query),
        isNull(spots.hiddenBy),
        bounds && inBounds(bounds),
        filters && passes(filters),
        ...words.map(holds),
        mayBeVerifiedAt ? mayBeVerified(mayBeVerifiedAt) : undefined,
        radiusM ? lte(distance, haversineOf(radiusM)) : undefined,
      );
      const {rows} = await db.execute<{id: string; revision: string}>(sql`
        select ${spots.id}, ${spots}.xmin as revision
        from ${spots} ${cells && sql`, unnest(${sql.param(cells)}::text[]) as cell`}
        where ${conditions}
        order by ${distance}, ${spots.id}
        limit ${limit ?? null}`);
      return rows;
    },
  };
}
