import {
  type CastVote,
  countedVotes,
  expiryOf,
  statusOf,
  tallyVotes,
  usableRatio,
} from '@hitoiki/domain';

import type {Judgement} from '../spots/store';

export function judge(votes: CastVote[], now: number): Judgement {
  const counted = countedVotes(votes, now);
  const tally = tallyVotes(counted, now);
  const [oldest] = counted;
  return {
    status: statusOf(tally),
    recentUsableRatio: usableRatio(tally),
    recountAt: oldest ? expiryOf(oldest.castAt) : null,
    ...tally,
  };
}

/** Whether a vote has expired since the judgement was made. */
export function isDue(
  {recountAt}: Pick<Judgement, 'recountAt'>,
  now: number,
): boolean {
  return recountAt !== null && recountAt <= now;
}
