import {DAY_MS, MINUTE_MS, toIsoTime} from '@hitoiki/domain';

import {SESSION_LIFE_MS} from '../accounts/sessions';
import {CODE_LIMIT_WINDOW_MS} from '../accounts/signIn';
import type {Context} from '../context';
import {EVENT_LIFE_MS} from '../events/rules';
import {recount} from '../votes/recount';

const BATCH_SIZE = 500;

/** How long a run has before another process takes it to have died. */
const CLAIM_MS = 15 * MINUTE_MS;

function recountBatch({stores, clock}: Context): Promise<number> {
  return stores.transaction(async tx => {
    const ids = await tx.spots.idsDueForRecount(clock.now(), BATCH_SIZE);
    await recount(tx, await tx.spots.lock(ids), clock.now());
    return ids.length;
  });
}

/** Stores the counts that expiry has changed, and says for how many spots. */
export async function runDailyJob(context: Context): Promise<number> {
  const {stores, clock} = context;
  const now = clock.now();

  let recounted = 0;
  let batchSize: number;
  do {
    batchSize = await recountBatch(context);
    recounted += batchSize;
  } while (batchSize === BATCH_SIZE);

  await stores.codes.removeUpTo(now - CODE_LIMIT_WINDOW_MS);
  await stores.contributions.removeUpTo(now - DAY_MS);
  await stores.events.removeUpTo(now - EVENT_LIFE_MS);
  await stores.sessions.removeUnusedSince(now - SESSION_LIFE_MS);
  await stores.dailyJob.recordRun({lastRanAt: now, dueAt: now + DAY_MS});
  return recounted;
}

export async function runDailyJobIfDue(
  context: Context,
): Promise<number | undefined> {
  const now = context.clock.now();
  const isOurs = await context.stores.dailyJob.claim(now, now + CLAIM_MS);
  return isOurs ? runDailyJob(context) : undefined;
}

export async function readHealth({stores}: Context) {
  const ranAt = await stores.dailyJob.lastRanAt();
  return {status: 'ok', dailyJobRanAt: ranAt ? toIsoTime(ranAt) : null};
}
