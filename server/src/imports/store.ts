import type {Position} from '@hitoiki/domain';

import type {SpotRecord} from '../spots/store';

export interface Neighbour extends Position {
  id: string;
  name: string;
  /** The one of the cells asked for that it lies in. */
  cell: string;
}

/** Ties a row of a list to the spot that it made, or that it was a twin of. */
export interface Link {
  key: string;
  spotId: string;
}

export interface ImportStore {
  /** Those of the keys that the source has given before. */
  knownKeys(source: string, keys: string[]): Promise<string[]>;
  /** Other sources' and users' spots in the cells, hidden ones included. */
  neighbours(source: string, cells: string[]): Promise<Neighbour[]>;
  insertSpots(spots: SpotRecord[]): Promise<void>;
  insertLinks(source: string, links: Link[]): Promise<void>;
  refreshStatistics(): Promise<void>;
}
