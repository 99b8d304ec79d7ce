import type {
  Contribution,
  Contributor,
} from '../../server/src/contributions/store';
import type {FeatureStores} from '../../server/src/stores';
import type {Tables} from './tables';

export function accountStores(tables: Tables) {
  const {users, sessions, codes, contributions, favourites} = tables;
  return {
    users: {
      insert: async records => users.insert(...records),
      find: async id => users.where({id})[0],
      findByMailbox: async mailbox => users.where({mailbox})[0],
      lock: async id => users.where({id})[0],
      update: async (id, changes) => users.update({id}, changes),
      async remove(userId) {
        users.remove({id: userId});
        for (const owned of [sessions, contributions, favourites]) {
          owned.remove({userId});
        }
        for (const written of [
          tables.comments,
          tables.reports,
          tables.suggestions,
        ]) {
          written.update({userId}, {userId: null});
        }
        tables.spots.update({createdBy: userId}, {createdBy: null});
      },
    },
    sessions: {
      insert: async session => sessions.insert(session),
      async findHolder(tokenHash) {
        const [session] = sessions.where({tokenHash});
        const [user] = users.where({id: session?.userId});
        return session && user && {...user, lastUsedAt: session.lastUsedAt};
      },
      markUsed: async (tokenHash, lastUsedAt) =>
        sessions.update({tokenHash}, {lastUsedAt}),
      remove: async tokenHash => sessions.remove({tokenHash}),
      removeAllOf: async userId => sessions.remove({userId}),
      removeUnusedSince: async time =>
        sessions.remove(session => session.lastUsedAt <= time),
    },
    codes: {
      lock: async () => {},
      insert: async code => codes.insert(code),
      since: async (time, field, value) =>
        codes.where(code => code[field] === value && code.createdAt > time),
      async spendTries(mailbox, tries) {
        for (const {codeHash, triesLeft} of codes.where({mailbox})) {
          codes.update({codeHash}, {triesLeft: triesLeft - tries});
        }
      },
      removeUpTo: async time => codes.remove(code => code.createdAt <= time),
    },
    contributions: {
      insert: async contribution => contributions.insert(contribution),
      since: async <Outcome>(contributor: Contributor, time: number) =>
        contributions
          .where(contributor)
          .filter(row => row.createdAt > time) as Contribution<Outcome>[],
      removeUpTo: async time =>
        contributions.remove(row => row.createdAt <= time),
    },
    favourites: {
      insert: async favourite => favourites.insert(favourite),
      of: async userId =>
        favourites
          .where({userId})
          .map(({spotId}) => ({
            spotId,
            isHidden:
              tables.spots.where({id: spotId, hiddenBy: null}).length === 0,
          }))
          .reverse(),
      remove: async key => favourites.remove(key),
    },
  } satisfies Partial<FeatureStores>;
}
