import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import {MAX_LENGTH} from '@hitoiki/domain';

import {isoMoment, lengthBetween, moment} from '../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    email: text().notNull(),
    mailbox: text().notNull().unique(),
    displayName: text().notNull(),
    hasChosenName: boolean().notNull(),
    isModerator: boolean().notNull(),
    isSuspended: boolean().notNull(),
    analyticsConsent: boolean().notNull(),
    ageNoticeAccepted: boolean().notNull(),
    sessionsCount: integer().notNull(),
    reviewPromptedAt: isoMoment(),
    createdAt: moment().notNull(),
  },
  user => [
    check(
      'users_display_name_length',
      lengthBetween(user.displayName, 1, MAX_LENGTH.displayName),
    ),
  ],
);

/** A column for rows that go when their user's account is deleted. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'});

/** A column for rows that outlive their user's account. */
export const authorId = () =>
  uuid().references(() => users.id, {onDelete: 'set null'});

export const authorColumns = {id: users.id, displayName: users.displayName};

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: ownerId(),
    lastUsedAt: moment().notNull(),
  },
  session => [index('sessions_by_user').on(session.userId)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    mailbox: text().notNull(),
    sentTo: text().notNull(),
    codeHash: text().notNull(),
    networkHash: text().notNull(),
    triesLeft: integer().notNull(),
    createdAt: moment().notNull(),
  },
  code => [
    index('sign_in_codes_by_mailbox').on(code.mailbox),
    index('sign_in_codes_by_network').on(code.networkHash),
  ],
);
