import {index, json, pgTable, text} from 'drizzle-orm/pg-core';

import type {ContributionKind} from '@hitoiki/domain';

import {ownerId} from '../accounts/tables';
import {moment, serialNumber} from '../database/columns';

export const contributions = pgTable(
  'contributions',
  {
    serial: serialNumber().primaryKey(),
    userId: ownerId(),
    kind: text().$type<ContributionKind>().notNull(),
    retryKey: text(),
    outcome: json().notNull(),
    createdAt: moment().notNull(),
  },
  row => [
    index('contributions_by_user').on(row.userId, row.kind, row.createdAt),
  ],
);
