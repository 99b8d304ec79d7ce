import type {ContributionKind} from '@hitoiki/domain';

/**
 * A note that a user wrote something. It outlives the thing itself, and is
 * what daily limits, retries and the wait between votes go by.
 */
export interface Contribution<Outcome = unknown> {
  /** What a repeat of the same request is known by. */
  retryKey: string | null;
  outcome: Outcome;
  createdAt: number;
}

export interface Contributor {
  userId: string;
  kind: ContributionKind;
}

export interface ContributionStore {
  insert(contribution: Contributor & Contribution): Promise<void>;
  /** Oldest first. Each kind always stores the same type of outcome. */
  since<Outcome>(
    contributor: Contributor,
    time: number,
  ): Promise<Contribution<Outcome>[]>;
  removeUpTo(time: number): Promise<void>;
}
