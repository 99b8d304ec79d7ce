import {FRESH_DOUBT_STREAK, VOTES_FOR_VERDICT} from './limits';
import type {Tally, VoteCounts} from './votes';

export const STATUSES = ['verified', 'needsCheck', 'warning'] as const;
export type Status = (typeof STATUSES)[number];

/** The status formula. It compares integers, so 3 of 10 is exactly 30%. */
export function statusOf(counts: VoteCounts): Status {
  const {recentVotes: all, recentUsableVotes: usable} = counts;
  if (all < VOTES_FOR_VERDICT) return 'needsCheck';
  if (10 * usable >= 7 * all) return 'verified';
  if (10 * usable <= 3 * all) return 'warning';
  return 'needsCheck';
}

export function usableRatio(counts: VoteCounts): number {
  return counts.recentVotes && counts.recentUsableVotes / counts.recentVotes;
}

export function votesStillNeeded({recentVotes}: VoteCounts): number {
  return Math.max(0, VOTES_FOR_VERDICT - recentVotes);
}

export function isSplit(counts: VoteCounts): boolean {
  return votesStillNeeded(counts) === 0 && statusOf(counts) === 'needsCheck';
}

/** Rounded, but never to a figure that contradicts the status or the votes. */
export function usablePercent(counts: VoteCounts): number | null {
  if (counts.recentVotes === 0) return null;
  const exact = (100 * counts.recentUsableVotes) / counts.recentVotes;
  if (exact === 0 || exact === 100) return exact;
  const [least, most] = isSplit(counts) ? [31, 69] : [1, 99];
  return Math.min(most, Math.max(least, Math.round(exact)));
}

export function isInFreshDoubt(tally: Pick<Tally, 'notUsableStreak'>): boolean {
  return tally.notUsableStreak >= FRESH_DOUBT_STREAK;
}

/** Whether the app may send someone there as to a spot known to be usable. */
export function isRecommended(tally: Tally): boolean {
  return statusOf(tally) === 'verified' && !isInFreshDoubt(tally);
}

/** Whether the app should steer people away from the spot. */
export function isDoubtful(tally: Tally): boolean {
  return statusOf(tally) === 'warning' || isInFreshDoubt(tally);
}
