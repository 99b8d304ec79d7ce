import type {CastVote} from '@hitoiki/domain';

export interface VoteKey {
  spotId: string;
  userId: string;
}

export interface VoteRecord extends VoteKey, CastVote {}

export interface VoteStore {
  find(key: VoteKey): Promise<CastVote | undefined>;
  /** By spot id. A spot with no such vote may have no entry. */
  castAfter(spotIds: string[], time: number): Promise<Map<string, CastVote[]>>;
  /** Replaces the user's earlier vote on the spot. */
  save(vote: VoteRecord): Promise<void>;
  /** Says whether there was one. */
  remove(key: VoteKey): Promise<boolean>;
  spotIdsVotedBy(userId: string): Promise<string[]>;
  removeAllBy(userId: string): Promise<void>;
}
