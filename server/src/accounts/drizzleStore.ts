import {and, eq, gt, lte, sql} from 'drizzle-orm';

import type {Database} from '../database/connection';
import type {CodeStore, SessionStore, UserStore} from './store';
import {sessions, signInCodes, users} from './tables';

export function drizzleUserStore(db: Database): UserStore {
  const lock = db
    .select({isSuspended: users.isSuspended})
    .from(users)
    .where(eq(users.id, sql.placeholder('id')))
    .for('no key update')
    .prepare('lock_user');

  return {
    async insert(records) {
      await db.insert(users).values(records);
    },
    find: async id =>
      (await db.select().from(users).where(eq(users.id, id)))[0],
    findByMailbox: async mailbox =>
      (await db.select().from(users).where(eq(users.mailbox, mailbox)))[0],
    lock: async id => (await lock.execute({id}))[0],
    async update(id, changes) {
      await db.update(users).set(changes).where(eq(users.id, id));
    },
    async remove(id) {
      await db.delete(users).where(eq(users.id, id));
    },
  };
}

export function drizzleSessionStore(db: Database): SessionStore {
  const findHolder = db
    .select({
      id: users.id,
      isModerator: users.isModerator,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session_holder');

  return {
    async insert(session) {
      await db.insert(sessions).values(session);
    },
    findHolder: async tokenHash => (await findHolder.execute({tokenHash}))[0],
    async markUsed(tokenHash, now) {
      await db
        .update(sessions)
        .set({lastUsedAt: now})
        .where(eq(sessions.tokenHash, tokenHash));
    },
    async remove(tokenHash) {
      await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
    async removeAllOf(userId) {
      await db.delete(sessions).where(eq(sessions.userId, userId));
    },
    async removeUnusedSince(time) {
      await db.delete(sessions).where(lte(sessions.lastUsedAt, time));
    },
  };
}

export function drizzleCodeStore(db: Database): CodeStore {
  return {
    async lock(name) {
      await db.execute(
        sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
      );
    },
    async insert(code) {
      await db.insert(signInCodes).values(code);
    },
    since: (time, field, value) =>
      db
        .select()
        .from(signInCodes)
        .where(
          and(eq(signInCodes[field], value), gt(signInCodes.createdAt, time)),
        )
        .orderBy(signInCodes.createdAt),
    async spendTries(mailbox, tries) {
      await db
        .update(signInCodes)
        .set({triesLeft: sql`${signInCodes.triesLeft} - ${tries}`})
        .where(
          and(eq(signInCodes.mailbox, mailbox), gt(signInCodes.triesLeft, 0)),
        );
    },
    async removeUpTo(time) {
      await db.delete(signInCodes).where(lte(signInCodes.createdAt, time));
    },
  };
}
