import {and, eq, gt, lte, sql} from 'drizzle-orm';

import {toIsoTime} from '@hitoiki/domain';

import type {Database} from '../database/connection';
import type {Contribution, ContributionStore, Contributor} from './store';
import {contributions} from './tables';

export function drizzleContributionStore(db: Database): ContributionStore {
  const {userId, kind, retryKey, outcome, createdAt} = contributions;
  const insert = db
    .insert(contributions)
    .values({
      userId: sql.placeholder('userId'),
      kind: sql.placeholder('kind'),
      retryKey: sql.placeholder('retryKey'),
      outcome: sql.placeholder('outcome'),
      createdAt: sql.placeholder('createdAt'),
    })
    .prepare('insert_contribution');
  const since = db
    .select({retryKey, outcome, createdAt})
    .from(contributions)
    .where(
      and(
        eq(userId, sql.placeholder('userId')),
        eq(kind, sql.placeholder('kind')),
        gt(createdAt, sql.placeholder('time')),
      ),
    )
    .orderBy(createdAt)
    .prepare('contributions_since');

  return {
    async insert(contribution) {
      await insert.execute({...contribution});
    },
    async since<Outcome>(contributor: Contributor, time: number) {
      const rows = await since.execute({...contributor, time: toIsoTime(time)});
      return rows as Contribution<Outcome>[];
    },
    async removeUpTo(time) {
      await db.delete(contributions).where(lte(createdAt, time));
    },
  };
}
