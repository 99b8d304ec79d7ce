import {and, desc, eq, gt, isNotNull, lte, sql} from 'drizzle-orm';

import {toIsoTime} from '@hitoiki/domain';

import type {Database} from '../database/connection';
import type {SpotRecord, SpotStore} from './store';
import {spots} from './tables';

export function drizzleSpotStore(db: Database): SpotStore {
  const byIds = () =>
    db
      .select()
      .from(spots)
      .where(sql`${spots.id} = any(${sql.placeholder('ids')})`);
  const find = byIds().prepare('find_spots');
  const lock = byIds()
    .orderBy(spots.id)
    .for('no key update')
    .prepare('lock_spots');

  const saveJudgements = db
    .update(spots)
    .set({
      status: sql`fresh.status`,
      recentVotes: sql`fresh."recentVotes"`,
      recentUsableVotes: sql`fresh."recentUsableVotes"`,
      recentUsableRatio: sql`fresh."recentUsableRatio"`,
      lastUsableAt: sql`fresh."lastUsableAt"`,
      notUsableStreak: sql`fresh."notUsableStreak"`,
      recountAt: sql`fresh."recountAt"`,
    })
    .from(
      sql`json_to_recordset(${sql.placeholder('json')}) as fresh(
        id uuid, status spot_status, "recentVotes" int,
        "recentUsableVotes" int, "recentUsableRatio" float8,
        "lastUsableAt" timestamptz, "notUsableStreak" int,
        "recountAt" timestamptz)`,
    )
    .where(eq(spots.id, sql`fresh.id`))
    .prepare('save_judgements');

  const selectIds = () => db.select({id: spots.id}).from(spots);

  async function update(id: string, changes: Partial<SpotRecord>) {
    await db.update(spots).set(changes).where(eq(spots.id, id));
  }

  return {
    async insert(records) {
      await db.insert(spots).values(records);
    },
    find: ids => find.execute({ids}),
    lock: ids => lock.execute({ids}),
    hidden: ({cursor = 0, limit}) =>
      db
        .select()
        .from(spots)
        .where(and(isNotNull(spots.hiddenBy), gt(spots.serial, cursor)))
        .orderBy(spots.serial)
        .limit(limit),
    async idsCreatedBy(userId) {
      const rows = await selectIds()
        .where(eq(spots.createdBy, userId))
        .orderBy(desc(spots.serial));
      return rows.map(row => row.id);
    },
    async idsDueForRecount(now, limit) {
      const rows = await selectIds()
        .where(lte(spots.recountAt, now))
        .orderBy(spots.recountAt)
        .limit(limit);
      return rows.map(row => row.id);
    },
    saveFields: (id, fields, now) => update(id, {...fields, updatedAt: now}),
    saveHiddenBy: (id, hiddenBy, now) => update(id, {hiddenBy, updatedAt: now}),
    async saveJudgements(judgements) {
      const rows = judgements.map(({recountAt, ...judgement}) => ({
        ...judgement,
        recountAt: recountAt && toIsoTime(recountAt),
      }));
      await saveJudgements.execute({json: JSON.stringify(rows)});
    },
  };
}
