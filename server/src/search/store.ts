import type {Bounds, Position, SpotFilters} from '@hitoiki/domain';

/** Visible spots that meet every condition given. */
export interface SpotQuery {
  centre: Position;
  limit?: number;
  /** Geohash prefixes, of which none starts with another. */
  cells?: string[];
  radiusM?: number;
  bounds?: Bounds;
  filters?: SpotFilters;
  /** Folded words, each of which the name or the address must hold. */
  words?: string[];
  /** Stored as verified, or due by this time for a recount that may say so. */
  mayBeVerifiedAt?: number;
}

export interface Hit {
  id: string;
  /** Changes whenever anything stored about the spot does. */
  revision: string;
}

export interface SearchStore {
  /** Nearest the centre first, by great-circle distance and then by id. */
  nearest(query: SpotQuery): Promise<Hit[]>;
}
