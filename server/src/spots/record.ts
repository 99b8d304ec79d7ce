import {randomUUID} from 'node:crypto';

import {
  fieldsOf,
  geohashOf,
  searchTextOf,
  type Spot,
  type SpotFields,
} from '@hitoiki/domain';

import {judge} from '../votes/judge';
import type {IndexedFields, Remark, SpotRecord} from './store';

export function indexed(fields: SpotFields): IndexedFields {
  return {
    geohash: geohashOf(fields),
    searchText: searchTextOf(fields),
    ...fieldsOf(fields),
  };
}

export function newSpotRecord(
  fields: SpotFields,
  origin: Partial<Pick<SpotRecord, 'createdBy' | 'source'>>,
  now: number,
): SpotRecord {
  return {
    id: randomUUID(),
    ...indexed(fields),
    ...judge([], now),
    hiddenBy: null,
    createdBy: null,
    source: null,
    ...origin,
    createdAt: now,
    updatedAt: now,
  };
}

export function newRemark(spotId: string, userId: string, now: number): Remark {
  return {id: randomUUID(), spotId, userId, createdAt: now};
}

export function isVisible(spot: SpotRecord): boolean {
  return spot.hiddenBy === null;
}

/** What anyone may know of a spot. It names no person. */
export function publicSpot(record: Spot): Spot {
  return {
    id: record.id,
    ...fieldsOf(record),
    status: record.status,
    recentVotes: record.recentVotes,
    recentUsableVotes: record.recentUsableVotes,
    recentUsableRatio: record.recentUsableRatio,
    lastUsableAt: record.lastUsableAt,
    notUsableStreak: record.notUsableStreak,
    source: record.source,
  };
}
