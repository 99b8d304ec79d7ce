import {sql} from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {MAX_LENGTH, REPORT_REASONS, REPORT_STATES} from '@hitoiki/domain';

import {comments} from '../comments/tables';
import {lengthBetween} from '../database/columns';
import {remarkColumns} from '../spots/tables';

export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportState = pgEnum('report_state', REPORT_STATES);

export const reports = pgTable(
  'reports',
  {
    ...remarkColumns(),
    commentId: uuid().references(() => comments.id, {onDelete: 'cascade'}),
    reason: reportReason().notNull(),
    note: text().notNull(),
    state: reportState().notNull(),
  },
  row => [
    uniqueIndex('reports_one_open')
      .on(
        row.spotId,
        row.userId,
        row.reason,
        sql`coalesce(${row.commentId}, ${row.spotId})`,
      )
      .where(sql`${row.state} = 'open'`),
    index('reports_by_state').on(row.state, row.serial),
    index('reports_by_user').on(row.userId),
    index('reports_by_comment').on(row.commentId),
    check('reports_note_length', lengthBetween(row.note, 0, MAX_LENGTH.note)),
  ],
);
