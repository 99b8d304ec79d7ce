import {
  isDoubtful,
  type SpotDetail,
  stillCounts,
  toIsoTime,
  votesByHour,
} from '@hitoiki/domain';

import {readComments} from '../comments/rules';
import type {Caller, Context} from '../context';
import {findAlternative} from '../search/alternative';
import {recentVotesOn} from '../votes/recount';
import {withoutExpiredVotes} from './read';
import {isVisible, publicSpot} from './record';
import {directEditEnd} from './rules';
import type {SpotRecord} from './store';

export async function detailOf(
  context: Context,
  caller: Caller | undefined,
  stored: SpotRecord,
): Promise<SpotDetail> {
  const {stores, clock} = context;
  const now = clock.now();
  const spot = await withoutExpiredVotes(stores, stored, now);
  const spotId = spot.id;

  const [votes, ownVote, comments, alternative] = await Promise.all([
    recentVotesOn(stores, [spotId], now),
    caller && stores.votes.find({spotId, userId: caller.id}),
    readComments(context, spotId),
    isDoubtful(spot) ? findAlternative(context, spot) : null,
  ]);
  const editableUntil = caller && directEditEnd(spot, caller.id, now);

  return {
    ...publicSpot(spot),
    visibility: isVisible(spot) ? 'active' : 'hidden',
    myVote:
      ownVote && stillCounts(ownVote.castAt, now)
        ? {value: ownVote.value, castAt: toIsoTime(ownVote.castAt)}
        : null,
    votes: votesByHour(votes.get(spotId) ?? [], now),
    alternative,
    comments: comments.items,
    commentsCursor: comments.nextCursor,
    editableUntil: editableUntil ? toIsoTime(editableUntil) : null,
  };
}
