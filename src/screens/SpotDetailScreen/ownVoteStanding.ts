import {DAY_MS, expiryOf, type MyVote, stillCounts} from '@hitoiki/domain';

/** Undefined when the person has no vote that counts. */
export function ownVoteStanding(vote: MyVote | null, deviceNow: number) {
  if (!vote) return undefined;
  const castAt = Date.parse(vote.castAt);
  // The device's clock may be behind the server's.
  const now = Math.max(deviceNow, castAt);
  if (!stillCounts(castAt, now)) return undefined;
  return {
    value: vote.value,
    daysLeft: Math.ceil((expiryOf(castAt) - now) / DAY_MS),
    canRenew: now - castAt >= DAY_MS,
  };
}
