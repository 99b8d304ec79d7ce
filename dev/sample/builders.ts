import {randomUUID} from 'node:crypto';

import {
  DAY_MS,
  DEFAULT_CENTRE,
  type SpotChanges,
  type SpotFields,
  type VoteValue,
} from '@hitoiki/domain';

import {newUserRecord} from '../../server/src/accounts/record';
import type {UserRecord} from '../../server/src/accounts/store';
import type {Context} from '../../server/src/context';
import {newRemark, newSpotRecord} from '../../server/src/spots/record';
import {recount} from '../../server/src/votes/recount';

/** For each value, how many days ago each vote was cast. */
export type VoteAges = Partial<Record<VoteValue, number[]>>;

export const PLAIN_SPOT: SpotFields = {
  name: 'Plaza Smoking Area',
  type: 'public',
  ...DEFAULT_CENTRE,
  address: '3-38 Shinjuku',
  hoursText: '',
  entranceNote: '',
  condition: 'unknown',
  conditionNote: '',
  tags: [],
};

/** Puts things straight into the stores, for sample data and for tests. */
export function buildersFor({stores, clock}: Context) {
  const voters: UserRecord[] = [];
  const daysAgo = (days: number) => Math.round(clock.now() - days * DAY_MS);

  async function addUser(details: Partial<UserRecord> = {}) {
    const email = details.email ?? `${randomUUID()}@example.test`;
    const user = {...newUserRecord(email, clock.now()), ...details};
    await stores.users.insert([user]);
    return user;
  }

  async function addSpots(details: (SpotChanges & {source?: string})[]) {
    const records = details.map(({source = null, ...fields}) =>
      newSpotRecord({...PLAIN_SPOT, ...fields}, {source}, clock.now()),
    );
    await stores.spots.insert(records);
    return records;
  }

  async function addSpot(
    details: SpotChanges & {source?: string} = {},
    ages: VoteAges = {},
  ) {
    const spot = (await addSpots([details]))[0]!;
    const votes = Object.entries(ages).flatMap(([value, days]) =>
      days.map(age => ({value: value as VoteValue, castAt: daysAgo(age)})),
    );
    for (const [i, vote] of votes.entries()) {
      const voter = (voters[i] ??= await addUser());
      await stores.votes.save({...vote, spotId: spot.id, userId: voter.id});
    }
    await recount(stores, [spot], clock.now());
    return spot;
  }

  async function addComment(
    spotId: string,
    userId: string,
    text: string,
    age = 0,
  ) {
    const comment = {...newRemark(spotId, userId, daysAgo(age)), text};
    await stores.comments.insert({...comment, hidden: false});
    return comment;
  }

  return {addUser, addSpots, addSpot, addComment};
}
