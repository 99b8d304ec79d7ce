import {idSchema, type User, type UserChanges} from '@hitoiki/domain';

import type {Context} from '../context';
import {found, Refusal} from '../refusal';
import {removeVotesBy} from '../votes/rules';
import {lockUser} from './lockUser';
import {mailboxOf, ownProfile} from './record';

export async function readProfile(
  {stores}: Context,
  userId: string,
): Promise<User> {
  return ownProfile(found(await stores.users.find(userId), 'account'));
}

export async function updateProfile(
  context: Context,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  await context.stores.users.update(userId, {
    ...changes,
    ...(changes.displayName && {hasChosenName: true}),
  });
  return readProfile(context, userId);
}

export function deleteAccount({stores, clock}: Context, userId: string) {
  return stores.transaction(async tx => {
    await lockUser(tx, userId);
    // Removing the user also writes to their posts, and all spots must be
    // locked in one go to keep the order.
    await tx.spots.lock([
      ...(await tx.spots.idsCreatedBy(userId)),
      ...(await tx.votes.spotIdsVotedBy(userId)),
    ]);
    await removeVotesBy(tx, userId, clock.now());
    await tx.users.remove(userId);
  });
}

async function findAccount({stores}: Context, emailOrId: string) {
  const user = idSchema.validate(emailOrId).error
    ? await stores.users.findByMailbox(mailboxOf(emailOrId))
    : await stores.users.find(emailOrId);
  if (!user) {
    throw new Refusal(
      'notFound',
      `There is no account for ${emailOrId}. Its first sign-in makes one.`,
    );
  }
  return user;
}

export async function setModerator(
  context: Context,
  email: string,
  isModerator: boolean,
) {
  const {id} = await findAccount(context, email);
  await context.stores.users.update(id, {isModerator});
}

export async function setSuspended(
  context: Context,
  emailOrId: string,
  isSuspended: boolean,
) {
  const {id} = await findAccount(context, emailOrId);
  await context.stores.transaction(async tx => {
    await tx.users.update(id, {isSuspended});
    if (!isSuspended) return;
    await removeVotesBy(tx, id, context.clock.now());
    await tx.sessions.removeAllOf(id);
  });
}
