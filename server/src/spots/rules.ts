import {
  DIRECT_EDIT_MS,
  editedSpotSchema,
  fieldsOf,
  type Spot,
  type SpotChanges,
  type SpotFields,
} from '@hitoiki/domain';

import {lockUser} from '../accounts/lockUser';
import type {Context} from '../context';
import {contribute, type Sender} from '../contributions/rules';
import {Refusal, validated} from '../refusal';
import {lockVisibleSpot, readListings} from './read';
import {indexed, newSpotRecord, publicSpot} from './record';
import type {SpotRecord} from './store';

export function postSpot(
  context: Context,
  sender: Sender,
  fields: SpotFields,
): Promise<Spot> {
  return contribute(context, sender, {
    kind: 'spot',
    async make(tx, now) {
      const spot = newSpotRecord(fields, {createdBy: sender.userId}, now);
      await tx.spots.insert([spot]);
      return publicSpot(spot);
    },
  });
}

/** When the user's right to edit the spot ends, if they have it now. */
export function directEditEnd(spot: SpotRecord, userId: string, now: number) {
  const end = spot.createdAt + DIRECT_EDIT_MS;
  return spot.createdBy === userId && now < end ? end : undefined;
}

/** The spot after the changes, or a refusal if they break a rule. */
export function afterChanges(
  spot: SpotRecord,
  changes: SpotChanges,
  now: number,
): SpotRecord {
  const fields = validated(editedSpotSchema(spot), {
    ...fieldsOf(spot),
    ...changes,
  });
  return {...spot, ...indexed(fields), updatedAt: now};
}

export function editOwnSpot(
  {stores, clock}: Context,
  {userId, spotId}: {userId: string; spotId: string},
  changes: SpotChanges,
): Promise<void> {
  return stores.transaction(async tx => {
    await lockUser(tx, userId);
    const spot = await lockVisibleSpot(tx, spotId);
    const now = clock.now();
    if (!directEditEnd(spot, userId, now)) {
      throw new Refusal(
        'editWindowClosed',
        'Only its creator can edit a spot, for 24 hours. Send a suggestion.',
      );
    }
    await tx.spots.update(afterChanges(spot, changes, now));
  });
}

export async function listOwnSpots(context: Context, userId: string) {
  const {stores, clock} = context;
  const ids = await stores.spots.idsCreatedBy(userId);
  const listings = await stores.spots.listings(ids, clock.now());
  return {spots: await readListings(context, listings)};
}
