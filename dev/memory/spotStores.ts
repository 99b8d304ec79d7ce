import {
  type CastVote,
  isInside,
  matchesFilters,
  matchesWords,
  metresBetween,
  nearestFirst,
} from '@hitoiki/domain';

import type {SpotQuery} from '../../server/src/search/store';
import {isVisible} from '../../server/src/spots/record';
import type {SpotRecord} from '../../server/src/spots/store';
import type {FeatureStores} from '../../server/src/stores';
import {isDue} from '../../server/src/votes/judge';
import type {Tables} from './tables';

function answers(spot: SpotRecord, query: SpotQuery): boolean {
  const {centre, cells, radiusM, bounds, filters, words, mayBeVerifiedAt} =
    query;
  return (
    isVisible(spot) &&
    (!radiusM || metresBetween(centre, spot) <= radiusM) &&
    (!bounds || isInside(spot, bounds)) &&
    (!cells || cells.some(cell => spot.geohash.startsWith(cell))) &&
    (!filters || matchesFilters(spot, filters)) &&
    (!words || matchesWords(spot, words)) &&
    (!mayBeVerifiedAt ||
      spot.status === 'verified' ||
      isDue(spot, mayBeVerifiedAt))
  );
}

export function spotStores({spots, votes}: Tables) {
  const find = async (ids: string[]) => spots.where(({id}) => ids.includes(id));
  return {
    spots: {
      insert: async records => spots.insert(...records),
      find,
      lock: find,
      hidden: async page => spots.page(spot => !isVisible(spot), page),
      idsCreatedBy: async createdBy =>
        spots
          .where({createdBy})
          .map(spot => spot.id)
          .reverse(),
      idsDueForRecount: async (now, limit) =>
        spots.page(spot => isDue(spot, now), {limit}).map(spot => spot.id),
      saveFields: async (id, fields, updatedAt) =>
        spots.update({id}, {...fields, updatedAt}),
      saveHiddenBy: async (id, hiddenBy, updatedAt) =>
        spots.update({id}, {hiddenBy, updatedAt}),
      async saveJudgements(judgements) {
        for (const judged of judgements) spots.update({id: judged.id}, judged);
      },
    },
    search: {
      async nearest(query) {
        const matches = spots
          .where(spot => answers(spot, query))
          .sort((a, b) => (a.id < b.id ? -1 : 1));
        return nearestFirst(matches, query.centre)
          .slice(0, query.limit)
          .map(spot => ({id: spot.id, revision: JSON.stringify(spot)}));
      },
    },
    votes: {
      find: async key => votes.where(key)[0],
      async castAfter(spotIds, time) {
        const cast = new Map<string, CastVote[]>(spotIds.map(id => [id, []]));
        for (const vote of votes.where(({castAt}) => castAt > time)) {
          cast.get(vote.spotId)?.push(vote);
        }
        return cast;
      },
      async save(vote) {
        votes.remove(
          old => old.spotId === vote.spotId && old.userId === vote.userId,
        );
        votes.insert(vote);
      },
      async remove(key) {
        const hadVote = votes.where(key).length > 0;
        votes.remove(key);
        return hadVote;
      },
      spotIdsVotedBy: async userId =>
        votes.where({userId}).map(vote => vote.spotId),
      removeAllBy: async userId => votes.remove({userId}),
    },
  } satisfies Partial<FeatureStores>;
}
