import {boolean, check, index, pgTable, text} from 'drizzle-orm/pg-core';

import {MAX_LENGTH} from '@hitoiki/domain';

import {lengthBetween} from '../database/columns';
import {remarkColumns} from '../spots/tables';

export const comments = pgTable(
  'comments',
  {
    ...remarkColumns(),
    text: text().notNull(),
    hidden: boolean().notNull(),
  },
  comment => [
    index('comments_by_spot').on(comment.spotId, comment.serial),
    index('comments_by_user').on(comment.userId),
    check(
      'comments_text_length',
      lengthBetween(comment.text, 1, MAX_LENGTH.comment),
    ),
  ],
);
