import {DAY_MS, VOTE_WAIT_MS, type VoteChoice} from '@hitoiki/domain';

import {lockUser} from '../accounts/lockUser';
import type {Context} from '../context';
import {requireRoomToday} from '../contributions/rules';
import {Refusal} from '../refusal';
import {lockVisibleSpot} from '../spots/read';
import type {SpotRecord} from '../spots/store';
import type {FeatureStores} from '../stores';
import {recount} from './recount';
import type {VoteKey} from './store';

export function castVote(
  {stores, clock}: Context,
  key: VoteKey,
  choice: VoteChoice,
): Promise<SpotRecord> {
  const {userId, spotId} = key;
  const voter = {userId, kind: 'vote'} as const;

  return stores.transaction(async tx => {
    await lockUser(tx, userId);
    const spot = await lockVisibleSpot(tx, spotId);
    const now = clock.now();
    const lastDay = await tx.contributions.since<{choice: VoteChoice}>(
      voter,
      now - DAY_MS,
    );

    const previous = lastDay.findLast(({retryKey}) => retryKey === spotId);
    const retryAfterMs = previous ? previous.createdAt + VOTE_WAIT_MS - now : 0;
    if (retryAfterMs > 0) {
      if (previous?.outcome.choice === choice) return spot;
      const message = 'Wait before changing this vote.';
      throw new Refusal('voteTooSoon', message, {retryAfterMs});
    }

    if (choice === 'none') {
      const hadVote = await tx.votes.remove(key);
      if (!hadVote) return spot;
    } else {
      const cast = lastDay.filter(({outcome}) => outcome.choice !== 'none');
      requireRoomToday('vote', cast, now);
      await tx.votes.save({...key, value: choice, castAt: now});
    }
    await tx.contributions.insert({
      ...voter,
      retryKey: spotId,
      outcome: {choice},
      createdAt: now,
    });
    const [recounted = spot] = await recount(tx, [spot], now);
    return recounted;
  });
}

export async function removeVotesBy(
  tx: FeatureStores,
  userId: string,
  now: number,
): Promise<void> {
  const spotIds = await tx.votes.spotIdsVotedBy(userId);
  const spots = await tx.spots.lock(spotIds);
  await tx.votes.removeAllBy(userId);
  await recount(tx, spots, now);
}
