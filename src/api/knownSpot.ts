import {
  fromListedSpot,
  type ListedSpot,
  NO_VOTES,
  type Spot,
  stillCounts,
} from '@hitoiki/domain';

/** A spot as last heard of. Its status is always worked out from its counts. */
export interface KnownSpot extends Omit<Spot, 'status' | 'recentUsableRatio'> {
  fetchedAt: number;
}

export interface KnownSpots {
  spots: KnownSpot[];
  fetchedAt: number;
}

export function toKnownSpot(listed: ListedSpot, fetchedAt: number): KnownSpot {
  const {status, recentUsableRatio, ...spot} = fromListedSpot(listed);
  return {...spot, fetchedAt};
}

/** Once a copy is 60 days old, every vote that it counted has expired. */
export function asOf(spot: KnownSpot, now: number): KnownSpot {
  return stillCounts(spot.fetchedAt, now) ? spot : {...spot, ...NO_VOTES};
}
