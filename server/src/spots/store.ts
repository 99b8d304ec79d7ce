import type {
  Author,
  HideCause,
  Spot,
  SpotFields,
  Status,
  Tally,
} from '@hitoiki/domain';

import type {Numbered, PageRequest} from '../paging';

/** What a recount stores on a spot. */
export interface Judgement extends Tally {
  status: Status;
  recentUsableRatio: number;
  /** When the oldest counted vote expires, and the rest of this goes stale. */
  recountAt: number | null;
}

/** The form's fields, with the search keys that follow from them. */
export interface IndexedFields extends SpotFields {
  geohash: string;
  searchText: string;
}

export interface SpotRecord extends Spot, IndexedFields, Judgement {
  /** Null while the spot is visible. */
  hiddenBy: HideCause | null;
  createdBy: string | null;
  createdAt: number;
  updatedAt: number;
}

/** A spot's `listingOf`, as of its last write. */
export interface StoredListing {
  json: Buffer;
  isDue: boolean;
}

/** What someone said about a spot: a comment, a suggestion or a report. */
export interface Remark {
  id: string;
  spotId: string;
  /** Null once the account is deleted. */
  userId: string | null;
  createdAt: number;
}

export type Signed<Row extends Remark> = Row &
  Numbered & {author: Author | null};

export interface SpotStore {
  insert(spots: SpotRecord[]): Promise<void>;
  /** In any order, hidden ones included. */
  find(ids: string[]): Promise<SpotRecord[]>;
  /** As `find`, and holds other writers off until the transaction ends. */
  lock(ids: string[]): Promise<SpotRecord[]>;
  /** In the order of the ids, without hidden spots. */
  listings(ids: string[], now: number): Promise<StoredListing[]>;
  hidden(page: PageRequest): Promise<(SpotRecord & Numbered)[]>;
  /** Newest first. */
  idsCreatedBy(userId: string): Promise<string[]>;
  idsDueForRecount(now: number, limit: number): Promise<string[]>;
  /** The spot must have come from `lock`, in the same transaction. */
  update(spot: SpotRecord): Promise<void>;
}
