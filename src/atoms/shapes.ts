import {P} from 'ts-pattern';

import {CONDITIONS, SPOT_TYPES, TAGS} from '@hitoiki/domain';

const type = P.union(...SPOT_TYPES);
const condition = P.union(...CONDITIONS);
const tags = P.array(P.union(...TAGS));

export const positionShape = {lat: P.number, lng: P.number};

export const boundsShape = {
  south: P.number,
  west: P.number,
  north: P.number,
  east: P.number,
};

export const filtersShape = {
  type: type.optional(),
  condition: condition.optional(),
  tags,
};

export const knownSpotShape = {
  ...positionShape,
  id: P.string,
  name: P.string,
  type,
  condition,
  tags,
  address: P.string,
  hoursText: P.string,
  entranceNote: P.string,
  conditionNote: P.string,
  recentVotes: P.number,
  recentUsableVotes: P.number,
  notUsableStreak: P.number,
  fetchedAt: P.number,
};
