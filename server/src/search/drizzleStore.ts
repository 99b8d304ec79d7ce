import {and, isNull, type SQL, sql} from 'drizzle-orm';

import {
  boundsAround,
  EARTH_RADIUS_M,
  NO_FILTERS,
  RADIANS_PER_DEGREE,
  toIsoTime,
} from '@hitoiki/domain';

import type {Database} from '../database/connection';
import {listingLines, splitListings, spotsInCells} from '../spots/sql';
import {charactersOf, spots, traitsOf} from '../spots/tables';
import type {AnyQuery, SearchStore} from './store';

const WORLD = {south: -90, west: -180, north: 90, east: 180};

function parametersOf(query: AnyQuery) {
  const {
    centre,
    radiusM,
    bounds = WORLD,
    filters = NO_FILTERS,
    words = [],
  } = query;
  const box = radiusM ? boundsAround(centre, radiusM + 1) : bounds;
  const {west: minLng, east: maxLng} = box.west <= box.east ? box : WORLD;
  return {
    minLat: box.south,
    maxLat: box.north,
    minLng,
    maxLng,
    south: bounds.south,
    west: bounds.west,
    north: bounds.north,
    east: bounds.east,
    lat: centre.lat,
    lng: centre.lng,
    cosLat: Math.cos(centre.lat * RADIANS_PER_DEGREE),
    reach: radiusM ? Math.sin(radiusM / EARTH_RADIUS_M / 2) ** 2 : Infinity,
    traits: [filters.type, filters.condition, ...filters.tags].filter(Boolean),
    characters: words.join(''),
    patterns: words.map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`),
    now: toIsoTime(query.now),
    cells: query.cells,
    limit: query.limit,
    least: query.onlyIfFull ? query.limit : 0,
  };
}

const given = (name: keyof ReturnType<typeof parametersOf>) =>
  sql.placeholder(name);

/** Grows with the great-circle distance to the centre, and is cheaper. */
const haversine = sql`(sin(radians(${spots.lat} - ${given('lat')}) / 2) ^ 2
  + ${given('cosLat')} * cos(radians(${spots.lat}))
  * sin(radians(${spots.lng} - ${given('lng')}) / 2) ^ 2)`;

const isInBounds = sql`${spots.lat} between ${given('south')} and ${given('north')}
  and case when ${given('west')}::float8 <= ${given('east')}
    then ${spots.lng} between ${given('west')} and ${given('east')}
    else ${spots.lng} >= ${given('west')} or ${spots.lng} <= ${given('east')} end`;

// "Holds if it is asked for", as a comparison, which an index can check.
const fitsFilters = traitsOf(spots).map(
  ({value, holds}) => sql`${holds} >= (${value} = any(${given('traits')}))`,
);

const holdsCharacters = sql`${charactersOf(spots.searchText)} @> ${charactersOf(given('characters'))}`;
const holdsWords = sql`${spots.searchText} like all(${given('patterns')})`;

const mayBeVerified = sql`(${spots.status} = 'verified' or ${spots.recountAt} <= ${given('now')})`;

/** Checked inside the index, which spares most rows the exact tests. */
const isInBox = sql`${spots.lat} between ${given('minLat')} and ${given('maxLat')}
  and ${spots.lng} between ${given('minLng')} and ${given('maxLng')}`;

export function drizzleSearchStore(db: Database): SearchStore {
  /** Ranks the matches, and then reads the winners' rows by their place on disk. */
  function nearest(name: string, source: SQL, ...conditions: SQL[]) {
    const statement = db
      .select({
        count: sql<number>`cardinality(ctids)`,
        lines: sql<Buffer | null>`case when cardinality(ctids) >= ${given('least')}
          then ${listingLines(sql`ctid`, sql`ctids`, given('now'))} end`,
      })
      .from(
        sql`(select array(
          select ctid from (
            select ctid, ${haversine} as distance
            from ${source} where ${and(...conditions)}
            order by distance, id limit ${given('limit')}
          ) as ranked where distance <= ${given('reach')}
        ) as ctids offset 0) as nearest`,
      )
      .prepare(name);

    return async (query: AnyQuery) => {
      const [row] = await statement.execute(parametersOf(query));
      return {count: row?.count ?? 0, listings: splitListings(row?.lines)};
    };
  }

  const nearby = spotsInCells(given('cells'), isInBox);
  const fitting = spotsInCells(given('cells'), isInBox, ...fitsFilters);
  return {
    inArea: nearest('in_area', fitting, isInBounds),
    maybeVerified: nearest('maybe_verified', nearby, mayBeVerified),
    withWordsNearby: nearest('words_nearby', nearby, holdsWords),
    // Unnamed, and so planned each time: some characters are far more common.
    withWordsAnywhere: nearest(
      '',
      sql`${spots}`,
      isNull(spots.hiddenBy),
      holdsCharacters,
      holdsWords,
    ),
  };
}
