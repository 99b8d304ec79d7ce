import {index, pgTable, text} from 'drizzle-orm/pg-core';

import type {EventName} from '@hitoiki/domain';

import {isoMoment, moment, serialNumber} from '../database/columns';

export const events = pgTable(
  'events',
  {
    serial: serialNumber().primaryKey(),
    name: text().$type<EventName>().notNull(),
    at: isoMoment().notNull(),
    receivedAt: moment().notNull(),
  },
  event => [index('events_by_arrival').on(event.receivedAt)],
);
