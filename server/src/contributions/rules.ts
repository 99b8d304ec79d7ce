import {type ContributionKind, DAILY_LIMITS, DAY_MS} from '@hitoiki/domain';

import {lockUser} from '../accounts/lockUser';
import type {Context} from '../context';
import {Refusal} from '../refusal';
import {waitForRoom} from '../rollingLimit';
import type {FeatureStores} from '../stores';
import type {Contribution} from './store';

export interface Sender {
  userId: string;
  retryKey: string | null;
}

export function requireRoomToday(
  kind: ContributionKind,
  lastDay: Contribution[],
  now: number,
) {
  const limit = DAILY_LIMITS[kind];
  const retryAfterMs = waitForRoom(lastDay, limit, now - DAY_MS);
  if (retryAfterMs > 0) {
    const message = `The limit is ${limit} ${kind}s in 24 hours.`;
    throw new Refusal('dailyLimit', message, {retryAfterMs});
  }
}

interface Submission<Outcome> {
  kind: ContributionKind;
  /** Finds the same thing made earlier, which then is the answer. */
  findEqual?: (tx: FeatureStores) => Promise<Outcome | undefined>;
  make: (tx: FeatureStores, now: number) => Promise<Outcome>;
}

/** Makes something once, however often it is sent, within the daily limit. */
export function contribute<Outcome>(
  {stores, clock}: Context,
  {userId, retryKey}: Sender,
  {kind, findEqual, make}: Submission<Outcome>,
): Promise<Outcome> {
  return stores.transaction(async tx => {
    await lockUser(tx, userId);
    const now = clock.now();
    const lastDay = await tx.contributions.since<Outcome>(
      {userId, kind},
      now - DAY_MS,
    );

    const retried = lastDay.find(
      sent => retryKey && sent.retryKey === retryKey,
    );
    const earlier = retried?.outcome ?? (await findEqual?.(tx));
    if (earlier) return earlier;

    requireRoomToday(kind, lastDay, now);
    const outcome = await make(tx, now);
    await tx.contributions.insert({
      userId,
      kind,
      retryKey,
      outcome,
      createdAt: now,
    });
    return outcome;
  });
}
