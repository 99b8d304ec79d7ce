import type {CastVote} from '@hitoiki/domain';

import {listingOf} from '../../server/src/spots/listing';
import {isVisible} from '../../server/src/spots/record';
import type {SpotRecord} from '../../server/src/spots/store';
import type {FeatureStores} from '../../server/src/stores';
import {isDue} from '../../server/src/votes/judge';
import type {Tables} from './tables';

export function storedListing(spot: SpotRecord, now: number) {
  return {json: Buffer.from(listingOf(spot)), isDue: isDue(spot, now)};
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
      listings: async (ids, now) =>
        ids
          .flatMap(id => spots.where({id, hiddenBy: null}))
          .map(spot => storedListing(spot, now)),
      update: async spot => spots.update({id: spot.id}, spot),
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
