import {check, index, jsonb, pgEnum, pgTable, text} from 'drizzle-orm/pg-core';

import {MAX_LENGTH, type SpotChanges, SUGGESTION_STATES} from '@hitoiki/domain';

import {authorId} from '../accounts/tables';
import {lengthBetween} from '../database/columns';
import {remarkColumns} from '../spots/tables';

export const suggestionState = pgEnum('suggestion_state', SUGGESTION_STATES);

export const suggestions = pgTable(
  'suggestions',
  {
    ...remarkColumns(),
    changes: jsonb().$type<SpotChanges>().notNull(),
    note: text().notNull(),
    state: suggestionState().notNull(),
    resolvedBy: authorId(),
  },
  row => [
    index('suggestions_by_state').on(row.state, row.serial),
    index('suggestions_by_user').on(row.userId),
    index('suggestions_by_moderator').on(row.resolvedBy),
    check(
      'suggestions_note_length',
      lengthBetween(row.note, 0, MAX_LENGTH.note),
    ),
  ],
);
