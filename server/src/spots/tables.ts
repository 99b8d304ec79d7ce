import {isNotNull, isNull, type SQL, sql, type SQLWrapper} from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  CONDITIONS,
  HIDE_CAUSES,
  MAX_LENGTH,
  SPOT_TYPES,
  type SpotFilters,
  STATUSES,
  TAGS,
} from '@hitoiki/domain';

import {authorId} from '../accounts/tables';
import {
  isoMoment,
  lengthBetween,
  moment,
  serialNumber,
} from '../database/columns';

export const spotType = pgEnum('spot_type', SPOT_TYPES);
export const spotCondition = pgEnum('spot_condition', CONDITIONS);
export const spotTag = pgEnum('spot_tag', TAGS);
export const spotStatus = pgEnum('spot_status', STATUSES);
export const hideCause = pgEnum('hide_cause', HIDE_CAUSES);

/** Japanese has no word breaks, so text is indexed by its characters. */
export const charactersOf = (value: SQLWrapper) =>
  sql`string_to_array(${value}, null)`;

/** Each value that a filter can ask for, as a yes or no that an index holds. */
export function traitsOf(spot: Record<keyof SpotFilters, SQLWrapper>) {
  const trait = (value: string, test: SQL) => ({
    value,
    holds: sql`(${test})`.inlineParams(),
  });
  return [
    ...TAGS.map(tag => trait(tag, sql`${tag} = any(${spot.tags})`)),
    ...SPOT_TYPES.map(type => trait(type, sql`${spot.type} = ${type}`)),
    ...CONDITIONS.map(it => trait(it, sql`${spot.condition} = ${it}`)),
  ];
}

const OPTIONAL_TEXTS = [
  'address',
  'hoursText',
  'entranceNote',
  'conditionNote',
] as const;

export const spots = pgTable(
  'spots',
  {
    id: uuid().primaryKey(),
    serial: serialNumber(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    type: spotType().notNull(),
    condition: spotCondition().notNull(),
    tags: spotTag().array().notNull(),
    geohash: text().notNull(),
    searchText: text().notNull(),
    name: text().notNull(),
    address: text().notNull(),
    hoursText: text().notNull(),
    entranceNote: text().notNull(),
    conditionNote: text().notNull(),
    status: spotStatus().notNull(),
    recentVotes: integer().notNull(),
    recentUsableVotes: integer().notNull(),
    recentUsableRatio: doublePrecision().notNull(),
    lastUsableAt: isoMoment(),
    notUsableStreak: integer().notNull(),
    recountAt: moment(),
    hiddenBy: hideCause(),
    source: text(),
    createdBy: authorId(),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
    listing: text().notNull(),
  },
  spot => [
    index('spots_by_geohash')
      .on(
        spot.geohash.op('text_pattern_ops'),
        spot.lat,
        spot.lng,
        ...traitsOf(spot).map(({holds}) => holds),
      )
      .where(isNull(spot.hiddenBy)),
    index('spots_by_character').using('gin', charactersOf(spot.searchText)),
    index('spots_by_recount_time')
      .on(spot.recountAt)
      .where(isNotNull(spot.recountAt)),
    index('spots_by_creator')
      .on(spot.createdBy)
      .where(isNotNull(spot.createdBy)),
    index('spots_hidden').on(spot.serial).where(isNotNull(spot.hiddenBy)),
    check('spots_name_length', lengthBetween(spot.name, 1, MAX_LENGTH.name)),
    check(
      'spots_text_lengths',
      sql.join(
        OPTIONAL_TEXTS.map(field =>
          lengthBetween(spot[field], 0, MAX_LENGTH[field]),
        ),
        sql` and `,
      ),
    ),
    check(
      'spots_on_earth',
      sql`abs(${spot.lat}) <= 90 and abs(${spot.lng}) <= 180`,
    ),
    check(
      'spots_indoor_or_outdoor',
      sql`not ${spot.tags} @> '{indoor,outdoor}'`,
    ),
    check(
      'spots_counts_agree',
      sql`${spot.recentUsableVotes} between 0 and ${spot.recentVotes} and ${spot.recentUsableRatio} between 0 and 1`,
    ),
  ],
);

export const spotId = () =>
  uuid()
    .notNull()
    .references(() => spots.id, {onDelete: 'cascade'});

/** The columns that comments, suggestions and reports share. */
export const remarkColumns = () => ({
  id: uuid().primaryKey(),
  serial: serialNumber(),
  spotId: spotId(),
  userId: authorId(),
  createdAt: moment().notNull(),
});
