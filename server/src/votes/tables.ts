import {index, pgEnum, pgTable, primaryKey} from 'drizzle-orm/pg-core';

import {VOTE_VALUES} from '@hitoiki/domain';

import {ownerId} from '../accounts/tables';
import {moment} from '../database/columns';
import {spotId} from '../spots/tables';

export const voteValue = pgEnum('vote_value', VOTE_VALUES);

export const votes = pgTable(
  'votes',
  {
    spotId: spotId(),
    userId: ownerId(),
    value: voteValue().notNull(),
    castAt: moment().notNull(),
  },
  vote => [
    primaryKey({columns: [vote.spotId, vote.userId]}),
    index('votes_by_user').on(vote.userId),
  ],
);
