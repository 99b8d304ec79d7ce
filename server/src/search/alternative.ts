import {ALTERNATIVE_RADIUS_M, isRecommended, type Spot} from '@hitoiki/domain';

import type {Context} from '../context';
import {parseListing} from '../spots/listing';
import {readListings} from '../spots/read';
import {circle} from './circles';

/** The nearest recommended spot within walking distance of a doubtful one. */
export async function findAlternative(
  context: Context,
  doubtful: Spot,
): Promise<Spot | null> {
  const {stores, clock} = context;
  const nearby = {...circle(doubtful, ALTERNATIVE_RADIUS_M), now: clock.now()};

  // One of the first few nearly always will do.
  for (let limit = 5; ; limit *= 10) {
    const {count, listings} = await stores.search.maybeVerified({
      ...nearby,
      limit,
    });
    const spots = (await readListings(context, listings)).map(parseListing);
    const alternative = spots.find(isRecommended);
    if (alternative || count < limit) return alternative ?? null;
  }
}
