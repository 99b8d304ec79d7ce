import {VOTE_WINDOW_MS} from './limits';
import {type IsoTime, startOfHour, toIsoTime} from './time';

export const VOTE_VALUES = ['usable', 'notUsable'] as const;
export type VoteValue = (typeof VOTE_VALUES)[number];

/** `none` withdraws a vote. */
export type VoteChoice = VoteValue | 'none';

export interface CastVote {
  value: VoteValue;
  castAt: number;
}

export interface VoteCounts {
  recentVotes: number;
  recentUsableVotes: number;
}

export interface Tally extends VoteCounts {
  /** Only to the hour, so that it does not place a voter. */
  lastUsableAt: IsoTime | null;
  /** How many of the latest votes in a row say not usable. */
  notUsableStreak: number;
}

export interface VoteHour extends Record<VoteValue, number> {
  hour: IsoTime;
}

export const NO_VOTES: Tally = {
  recentVotes: 0,
  recentUsableVotes: 0,
  lastUsableAt: null,
  notUsableStreak: 0,
};

/** The first moment at which a vote no longer counts. */
export function expiryOf(castAt: number): number {
  return castAt + VOTE_WINDOW_MS;
}

export function stillCounts(castAt: number, now: number): boolean {
  return now < expiryOf(castAt);
}

/** The votes that count, oldest first. In a tie, doubt has the last word. */
export function countedVotes<Vote extends CastVote>(
  votes: readonly Vote[],
  now: number,
): Vote[] {
  return votes
    .filter(vote => stillCounts(vote.castAt, now))
    .sort(
      (a, b) =>
        a.castAt - b.castAt ||
        VOTE_VALUES.indexOf(a.value) - VOTE_VALUES.indexOf(b.value),
    );
}

export function tallyVotes(votes: readonly CastVote[], now: number): Tally {
  const counted = countedVotes(votes, now);
  const usable = counted.filter(vote => vote.value === 'usable');
  const lastUsable = usable.at(-1);
  const untilLastUsable = lastUsable ? counted.lastIndexOf(lastUsable) + 1 : 0;
  return {
    recentVotes: counted.length,
    recentUsableVotes: usable.length,
    lastUsableAt: lastUsable ? toIsoTime(startOfHour(lastUsable.castAt)) : null,
    notUsableStreak: counted.length - untilLastUsable,
  };
}

/** The public form of a spot's votes: counts per hour, oldest first. */
export function votesByHour(
  votes: readonly CastVote[],
  now: number,
): VoteHour[] {
  const hours = new Map<number, VoteHour>();
  for (const {value, castAt} of countedVotes(votes, now)) {
    const start = startOfHour(castAt);
    const counts = hours.get(start) ?? {
      hour: toIsoTime(start),
      usable: 0,
      notUsable: 0,
    };
    counts[value] += 1;
    hours.set(start, counts);
  }
  return [...hours.values()];
}
