import {ALTERNATIVE_RADIUS_M, isRecommended, type Spot} from '@hitoiki/domain';

import type {Context} from '../context';
import {readSpots} from '../spots/read';
import {publicSpot} from '../spots/record';
import {circle} from './circles';

const BATCH_SIZE = 10;

/** The nearest recommended spot within walking distance of a doubtful one. */
export async function findAlternative(
  context: Context,
  doubtful: Spot,
): Promise<Spot | null> {
  const hits = await context.stores.search.nearest({
    ...circle(doubtful, ALTERNATIVE_RADIUS_M),
    mayBeVerifiedAt: context.clock.now(),
  });
  const ids = hits.map(hit => hit.id);
  while (ids.length > 0) {
    const batch = await readSpots(context, ids.splice(0, BATCH_SIZE));
    const alternative = batch.find(isRecommended);
    if (alternative) return publicSpot(alternative);
  }
  return null;
}
