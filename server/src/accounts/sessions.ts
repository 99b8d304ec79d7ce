import {hash, randomBytes} from 'node:crypto';

import {DAY_MS, MINUTE_MS} from '@hitoiki/domain';

import type {Caller, Context} from '../context';
import type {FeatureStores} from '../stores';

export const SESSION_LIFE_MS = 180 * DAY_MS;

/** A burst of requests counts as one use, which saves a write on each. */
const ONE_USE_MS = MINUTE_MS;

export const digest = (secret: string) => hash('sha256', secret);

export async function openSession(
  stores: FeatureStores,
  userId: string,
  now: number,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await stores.sessions.insert({
    tokenHash: digest(token),
    userId,
    lastUsedAt: now,
  });
  return token;
}

export async function identify(
  {stores, clock}: Context,
  token: string,
): Promise<Caller | undefined> {
  if (!token) return undefined;
  const tokenHash = digest(token);
  const holder = await stores.sessions.findHolder(tokenHash);
  if (!holder) return undefined;

  const now = clock.now();
  const idleMs = now - holder.lastUsedAt;
  if (idleMs >= SESSION_LIFE_MS) return undefined;
  if (idleMs >= ONE_USE_MS) await stores.sessions.markUsed(tokenHash, now);
  return holder;
}

export function signOut({stores}: Context, token: string): Promise<void> {
  return stores.sessions.remove(digest(token));
}
