import {and, eq, gt, sql} from 'drizzle-orm';

import {type CastVote, toIsoTime} from '@hitoiki/domain';

import type {Database} from '../database/connection';
import type {VoteStore} from './store';
import {votes} from './tables';

export function drizzleVoteStore(db: Database): VoteStore {
  const spotId = sql.placeholder('spotId');
  const userId = sql.placeholder('userId');
  const hasKey = and(eq(votes.spotId, spotId), eq(votes.userId, userId));

  const find = db.select().from(votes).where(hasKey).prepare('find_vote');
  const remove = db.delete(votes).where(hasKey).prepare('remove_vote');
  const save = db
    .insert(votes)
    .values({
      spotId,
      userId,
      value: sql.placeholder('value'),
      castAt: sql.placeholder('castAt'),
    })
    .onConflictDoUpdate({
      target: [votes.spotId, votes.userId],
      set: {value: sql`excluded.value`, castAt: sql`excluded.cast_at`},
    })
    .prepare('save_vote');
  const castAfter = db
    .select({
      spotId: votes.spotId,
      cast: sql<CastVote[]>`json_agg(json_build_object(
        'value', ${votes.value},
        'castAt', round(date_part('epoch', ${votes.castAt}) * 1000)))`,
    })
    .from(votes)
    .where(
      and(
        sql`${votes.spotId} = any(${sql.placeholder('spotIds')})`,
        gt(votes.castAt, sql.placeholder('time')),
      ),
    )
    .groupBy(votes.spotId)
    .prepare('votes_cast_after');

  return {
    find: async key => (await find.execute({...key}))[0],
    async castAfter(spotIds, time) {
      const rows = await castAfter.execute({spotIds, time: toIsoTime(time)});
      return new Map(rows.map(row => [row.spotId, row.cast]));
    },
    async save(vote) {
      await save.execute({...vote});
    },
    remove: async key => (await remove.execute({...key})).rowCount === 1,
    async spotIdsVotedBy(voterId) {
      const rows = await db
        .select({spotId: votes.spotId})
        .from(votes)
        .where(eq(votes.userId, voterId));
      return rows.map(row => row.spotId);
    },
    async removeAllBy(voterId) {
      await db.delete(votes).where(eq(votes.userId, voterId));
    },
  };
}
