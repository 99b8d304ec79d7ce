import Joi from 'joi';

import {
  type Bounds,
  DEFAULT_CENTRE,
  GEOHASH_LENGTH,
  latitudeSchema,
  longitudeSchema,
  MAX_GEOHASHES,
  MAX_LENGTH,
  type Position,
  spotFieldSchemas,
  TAGS,
  textSchema,
} from '@hitoiki/domain';

import type {AreaQuery} from './area';

const withLists = Joi.extend({
  type: 'list',
  base: Joi.array(),
  coerce: {
    from: 'string',
    method: (text: string) => ({value: text ? text.split(',') : undefined}),
  },
}) as {list(): Joi.ArraySchema};

const latitude = (name: string) => latitudeSchema.label(name).required();
const longitude = (name: string) => longitudeSchema.label(name).required();

const bounds = withLists
  .list()
  .ordered(
    latitude('south of bounds'),
    longitude('west of bounds'),
    latitude('north of bounds'),
    longitude('east of bounds'),
  )
  .custom(
    ([south, west, north, east]: [number, number, number, number], helpers) =>
      south > north
        ? helpers.message({custom: '{{#label}} has its south above its north'})
        : ({south, west, north, east} satisfies Bounds),
  );

const PREFIX = `[0-9b-hjkmnp-z]{1,${GEOHASH_LENGTH}}`;

// One pattern, as joi is slow to check the items of a long list one by one.
const geohashes = Joi.string()
  .empty('')
  .lowercase()
  .pattern(new RegExp(`^${PREFIX}(,${PREFIX}){0,${MAX_GEOHASHES - 1}}$`))
  .message(`{{#label}} must be up to ${MAX_GEOHASHES} geohash prefixes`)
  .custom((list: string) => list.split(','));

export const areaQuerySchema = Joi.object<AreaQuery>({
  bounds: bounds.required(),
  geohashes,
  type: spotFieldSchemas.type.empty(''),
  condition: spotFieldSchemas.condition.empty(''),
  tags: withLists
    .list()
    .items(Joi.string().valid(...TAGS))
    .default([]),
});

export const textQuerySchema = Joi.object<{q: string; near: Position}>({
  q: textSchema(MAX_LENGTH.searchText).required(),
  near: withLists
    .list()
    .ordered(latitude('latitude of near'), longitude('longitude of near'))
    .custom(([lat, lng]: [number, number]) => ({lat, lng}))
    .default(DEFAULT_CENTRE),
});
