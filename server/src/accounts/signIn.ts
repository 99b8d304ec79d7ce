import {randomInt} from 'node:crypto';

import {
  HOUR_MS,
  SIGN_IN_CODE_DIGITS,
  SIGN_IN_CODE_LIFE_MS,
  type SignInReply,
} from '@hitoiki/domain';

import type {Context} from '../context';
import {Refusal} from '../refusal';
import {waitForRoom} from '../rollingLimit';
import type {FeatureStores} from '../stores';
import {codeMail} from './codeMail';
import type {Mailer} from './mailer';
import {mailboxOf, newUserRecord, ownProfile} from './record';
import {digest, openSession} from './sessions';
import type {CodeRequester, UserRecord} from './store';

export const CODE_LIMIT_WINDOW_MS = HOUR_MS;
const CODE_LIMITS = {mailboxFromNetwork: 5, mailbox: 30, network: 60};
const TRIES_PER_CODE = 5;

async function requireRoomForCode(
  {codes}: FeatureStores,
  {mailbox, networkHash}: CodeRequester,
  now: number,
) {
  const start = now - CODE_LIMIT_WINDOW_MS;
  const toMailbox = await codes.since(start, 'mailbox', mailbox);
  const fromNetwork = await codes.since(start, 'networkHash', networkHash);
  const both = fromNetwork.filter(code => code.mailbox === mailbox);
  const retryAfterMs = Math.max(
    waitForRoom(both, CODE_LIMITS.mailboxFromNetwork, start),
    waitForRoom(toMailbox, CODE_LIMITS.mailbox, start),
    waitForRoom(fromNetwork, CODE_LIMITS.network, start),
  );
  if (retryAfterMs > 0) {
    throw new Refusal('tooManyRequests', 'Too many codes.', {retryAfterMs});
  }
}

export async function mailCode(
  {stores, clock}: Context,
  mailer: Mailer,
  {email, networkAddress}: {email: string; networkAddress: string},
): Promise<void> {
  const requester = {
    mailbox: mailboxOf(email),
    networkHash: digest(networkAddress),
  };
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(
    SIGN_IN_CODE_DIGITS,
    '0',
  );

  const to = await stores.transaction(async tx => {
    await tx.codes.lock(requester.networkHash);
    await tx.codes.lock(requester.mailbox);
    const now = clock.now();
    await requireRoomForCode(tx, requester, now);

    const user = await tx.users.findByMailbox(requester.mailbox);
    const sentTo = user?.email ?? email;
    await tx.codes.insert({
      ...requester,
      sentTo,
      codeHash: digest(code),
      triesLeft: TRIES_PER_CODE,
      createdAt: now,
    });
    return sentTo;
  });

  await mailer.send(codeMail(to, code)).catch((cause: unknown) => {
    throw new Refusal('mailUnavailable', 'The mail was not sent.', {cause});
  });
}

async function findOrCreateUser(
  tx: FeatureStores,
  email: string,
  now: number,
): Promise<UserRecord> {
  const known = await tx.users.findByMailbox(mailboxOf(email));
  if (known) return known;
  const user = newUserRecord(email, now);
  await tx.users.insert([user]);
  return user;
}

/** Any live code of the mailbox will do, since mail can arrive out of order. */
export async function signIn(
  {stores, clock}: Context,
  {email, code}: {email: string; code: string},
): Promise<SignInReply> {
  const mailbox = mailboxOf(email);
  const reply = await stores.transaction(async tx => {
    await tx.codes.lock(mailbox);
    const now = clock.now();
    const start = now - SIGN_IN_CODE_LIFE_MS;
    const match = (await tx.codes.since(start, 'mailbox', mailbox)).find(
      live => live.triesLeft > 0 && live.codeHash === digest(code),
    );
    await tx.codes.spendTries(mailbox, match ? TRIES_PER_CODE : 1);
    // Refusing in here would roll the spent try back.
    if (!match) return undefined;

    const user = await findOrCreateUser(tx, match.sentTo, now);
    const standing = await tx.users.lock(user.id);
    if (!standing) return undefined;
    if (standing.isSuspended) {
      throw new Refusal('suspended', 'This account is suspended.');
    }
    return {token: await openSession(tx, user.id, now), user: ownProfile(user)};
  });

  if (!reply) throw new Refusal('wrongCode', 'The code is wrong or expired.');
  return reply;
}
