import {
  DIRECT_EDIT_MS,
  editedSpotSchema,
  fieldsOf,
  type Spot,
  type SpotChanges,
  type SpotFields,
  type SpotList,
} from '@hitoiki/domain';

import {lockUser} from '../accounts/lockUser';
import type {Context} from '../context';
import {contribute, type Sender} from '../contributions/rules';
import {Refusal, validated} from '../refusal';
import {listSpots, lockVisibleSpot} from './read';
import {indexed, newSpotRecord, publicSpot} from './record';
import type {IndexedFields, SpotRecord} from './store';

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

/** The spot's fields after the changes, or a refusal if they break a rule. */
export function afterChanges(
  spot: SpotFields,
  changes: SpotChanges,
): IndexedFields {
  const merged = {...fieldsOf(spot), ...changes};
  return indexed(validated(editedSpotSchema(spot), merged));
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
    await tx.spots.saveFields(spotId, afterChanges(spot, changes), now);
  });
}

export async function listOwnSpots(
  context: Context,
  userId: string,
): Promise<SpotList> {
  const ids = await context.stores.spots.idsCreatedBy(userId);
  return {spots: await listSpots(context, ids)};
}
