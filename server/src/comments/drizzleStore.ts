import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  lt,
  not,
  sql,
} from 'drizzle-orm';

import {authorColumns, users} from '../accounts/tables';
import type {Database} from '../database/connection';
import type {CommentStore} from './store';
import {comments} from './tables';

export function drizzleCommentStore(db: Database): CommentStore {
  const signed = () =>
    db
      .select({...getTableColumns(comments), author: authorColumns})
      .from(comments)
      .leftJoin(users, eq(users.id, comments.userId));

  const onSpot = signed()
    .where(
      and(
        eq(comments.spotId, sql.placeholder('spotId')),
        lt(comments.serial, sql.placeholder('cursor')),
        not(comments.hidden),
      ),
    )
    .orderBy(desc(comments.serial))
    .limit(sql.placeholder('limit'))
    .prepare('comments_on_spot');

  return {
    async insert(comment) {
      await db.insert(comments).values(comment);
    },
    find: ids => signed().where(inArray(comments.id, ids)),
    on: (spotId, {cursor = Number.MAX_SAFE_INTEGER, limit}) =>
      onSpot.execute({spotId, cursor, limit}),
    async hide(id) {
      await db.update(comments).set({hidden: true}).where(eq(comments.id, id));
    },
    async remove(id) {
      await db.delete(comments).where(eq(comments.id, id));
    },
  };
}
