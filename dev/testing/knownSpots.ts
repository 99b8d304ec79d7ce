import {
  boundsAround,
  DEFAULT_CENTRE,
  NO_FILTERS,
  NO_VOTES,
} from '@hitoiki/domain';

import type {Area} from '@/api/areas';
import type {KnownSpot} from '@/api/knownSpot';

import {PLAIN_SPOT} from '../sample/builders';

export const TALLIES = {
  unchecked: NO_VOTES,
  verified: {...NO_VOTES, recentVotes: 3, recentUsableVotes: 3},
  doubted: {
    ...NO_VOTES,
    recentVotes: 10,
    recentUsableVotes: 7,
    notUsableStreak: 3,
  },
  warning: {...NO_VOTES, recentVotes: 4, recentUsableVotes: 1},
};

export function knownSpot(
  id: string,
  details: Partial<KnownSpot> = {},
): KnownSpot {
  return {
    ...PLAIN_SPOT,
    ...NO_VOTES,
    id,
    source: null,
    fetchedAt: 0,
    ...details,
  };
}

export function areaOf(spots: KnownSpot[], details: Partial<Area> = {}): Area {
  const bounds = boundsAround(DEFAULT_CENTRE, 500);
  return {
    spots,
    bounds,
    filters: NO_FILTERS,
    truncated: false,
    fetchedAt: 0,
    ...details,
  };
}
