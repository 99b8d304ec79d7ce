import {index, pgTable, primaryKey} from 'drizzle-orm/pg-core';

import {ownerId} from '../accounts/tables';
import {moment} from '../database/columns';
import {spotId} from '../spots/tables';

export const favourites = pgTable(
  'favourites',
  {userId: ownerId(), spotId: spotId(), createdAt: moment().notNull()},
  favourite => [
    primaryKey({columns: [favourite.userId, favourite.spotId]}),
    index('favourites_by_spot').on(favourite.spotId),
  ],
);
