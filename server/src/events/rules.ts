import {DAY_MS, type UsageEvent} from '@hitoiki/domain';

import type {Context} from '../context';

export const EVENT_LIFE_MS = 90 * DAY_MS;

/** Nothing about the sender is kept, signed in or not. */
export async function recordEvents(
  {stores, clock}: Context,
  events: UsageEvent[],
): Promise<void> {
  if (events.length === 0) return;
  const receivedAt = clock.now();
  await stores.events.insert(events.map(event => ({...event, receivedAt})));
}
