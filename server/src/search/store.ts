import type {Bounds, Position, SpotFilters} from '@hitoiki/domain';

import type {StoredListing} from '../spots/store';

export interface Ground {
  centre: Position;
  /** Geohash prefixes, of which none starts with another. */
  cells: string[];
  radiusM?: number;
}

export interface Wanted {
  now: number;
  limit: number;
  /** With fewer matches than `limit`, gives only their count. */
  onlyIfFull?: boolean;
}

export interface Matches {
  count: number;
  /** By great-circle distance from the centre, and then by id. */
  listings: StoredListing[];
}

/** Each finds visible spots only. */
export interface SearchStore {
  inArea(
    query: Ground & Wanted & {bounds?: Bounds; filters?: SpotFilters},
  ): Promise<Matches>;
  /** Stored as verified, or due for a recount that might say so. */
  maybeVerified(query: Ground & Wanted): Promise<Matches>;
  /** The name or the address holds each of the folded words. */
  withWordsNearby(query: Ground & Wanted & {words: string[]}): Promise<Matches>;
  withWordsAnywhere(
    query: Wanted & {centre: Position; words: string[]},
  ): Promise<Matches>;
}

/** Every field that any of the queries has. */
export type AnyQuery = Wanted &
  Pick<Ground, 'centre'> &
  Partial<Ground & {bounds: Bounds; filters: SpotFilters; words: string[]}>;
